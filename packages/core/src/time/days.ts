/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;

export const DAY_MS = 86_400_000;

const utcDay = (time: number): Day => new Date(time).toISOString().slice(0, 10);

/** The day on this device's calendar at `moment`. */
export function dayOf(moment: Date | number | string): Day {
  const date = new Date(moment);
  return utcDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Local noon of `day`, for pickers and formatters: some zones skip midnight, none skips noon. */
export const dateOf = (day: Day) => new Date(`${day}T12:00:00`);

// Day arithmetic runs in UTC, where every day has 24 hours.
export const addDays = (day: Day, count: number): Day => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay() || 7;

export const mondayOf = (day: Day): Day => addDays(day, 1 - weekdayOf(day));
