import { dayOf } from '@fourmost/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { cameToForeground, connectionChanged, dayChanged } from '../store/slices/deviceSlice';
import { useServices } from './useServices';
import { useAppDispatch, useGetState } from './useStore';

/** Looking beats a timer set for midnight, which sleep and travel would put off. */
const DAY_CHECK_MS = 30_000;

/** Tells the store of the connection, the day and each return to the app. */
export function useDeviceEvents() {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const { network } = useServices();

  useEffect(
    () => network.watch((online) => dispatch(connectionChanged(online))),
    [dispatch, network],
  );

  useEffect(() => {
    const checkDay = () => {
      const today = dayOf(Date.now());
      if (today !== getState().device.today) dispatch(dayChanged(today));
    };
    const timer = setInterval(checkDay, DAY_CHECK_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      checkDay();
      dispatch(cameToForeground());
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch, getState]);
}
