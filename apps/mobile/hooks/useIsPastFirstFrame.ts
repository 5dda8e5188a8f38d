import { useDeferredValue } from 'react';

export const useIsPastFirstFrame = () => useDeferredValue(true, false);
