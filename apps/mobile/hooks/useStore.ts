import { useDispatch, useSelector, useStore } from 'react-redux';
import type { RootState } from '../store/rootReducer';
import type { AppDispatch } from '../store/thunk';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Reads the state inside an event handler, without drawing again when it changes. */
export const useGetState = () => useStore<RootState>().getState;
