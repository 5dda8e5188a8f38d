import { addDays, mondayOf, sameValue, type RepeatRule } from '@fourmost/core';
import { useDates } from '../../hooks/useDates';
import { useTranslation } from '../../hooks/useTranslation';

export const WORKDAYS = [1, 2, 3, 4, 5];

export const isOnWorkdays = ({ unit, interval, weekdays }: RepeatRule) =>
  unit === 'week' && interval === 1 && sameValue(weekdays, WORKDAYS);

export function useRepeatText() {
  const { t } = useTranslation();
  const dates = useDates();
  const weekdayName = (weekday: number) =>
    dates.weekday(addDays(mondayOf(dates.today), weekday - 1));
  const intervalText = ({ unit, interval }: RepeatRule) =>
    t(`daily.repeat.every.${unit}`, { count: interval });

  return {
    weekdayName,
    intervalText,
    /** "Every 2 weeks: Mon, Thu" */
    repeatText(rule: RepeatRule | null) {
      if (!rule) return t('daily.repeat.never');
      if (isOnWorkdays(rule)) return t('daily.repeat.workdays');
      return [intervalText(rule), rule.weekdays.map(weekdayName).join(', ')]
        .filter(Boolean)
        .join(': ');
    },
  };
}
