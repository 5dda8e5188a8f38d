import { dateOf, dayOf, daysBetween, type Day } from '@fourmost/core';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Dates as a person would say them `today`, in the language being shown. */
export function dateTexts(t: TFunction, today: Day) {
  const near = (day: Day) => {
    const name = NEAR_DAYS[daysBetween(today, day) + 1];
    return name && t(`common.dates.${name}`);
  };
  /** "Mon" */
  const weekday = (day: Day) => capitalized(format(dateOf(day), t('common.dates.weekdayPattern')));
  /** "15 Jan", with the year if it is another. */
  const date = (day: Day) => {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return format(
      dateOf(day),
      t(isThisYear ? 'common.dates.dayPattern' : 'common.dates.yearPattern'),
    );
  };
  /** "Thu 7 Jan" */
  const full = (day: Day) => `${weekday(day)} ${date(day)}`;
  /** "14:30" */
  const time = (instant: string) => format(new Date(instant), 'p');

  return {
    today,
    weekday,
    date,
    full,
    time,
    /** "January 2027" */
    month: (day: Day) => capitalized(format(dateOf(day), 'LLLL yyyy')),
    /** The shortest that is unmistakable: "Today", "Mon" within the coming week, "15 Jan". */
    short(day: Day) {
      const distance = daysBetween(today, day);
      return near(day) ?? (distance > 0 && distance < 7 ? weekday(day) : date(day));
    },
    /** "Tomorrow", "Fri 15 Jan" */
    long: (day: Day) => near(day) ?? full(day),
    /** "Yesterday 14:30", "5 Jan 09:12" */
    moment: (instant: string) => `${near(dayOf(instant)) ?? date(dayOf(instant))} ${time(instant)}`,
  };
}
