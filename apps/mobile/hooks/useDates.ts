import { useMemo } from 'react';
import { dateTexts } from '../locales/dateTexts';
import { useAppSelector } from './useStore';
import { useTranslation } from './useTranslation';

export const useToday = () => useAppSelector((state) => state.device.today);

/** Dates in the user's language. The component draws again at midnight. */
export function useDates() {
  const { t } = useTranslation();
  const today = useToday();
  return useMemo(() => dateTexts(t, today), [t, today]);
}
