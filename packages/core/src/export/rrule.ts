import { repeatRule, type RepeatRule } from '../schemas/records';

const FREQUENCIES = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY' };
const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** A repeat as an iCalendar rule. The `X-` parts hold what iCalendar has no word for. */
export function writeRrule(rule: RepeatRule) {
  const parts = {
    FREQ: FREQUENCIES[rule.unit],
    INTERVAL: rule.interval,
    BYDAY: rule.unit === 'week' && rule.weekdays.map((weekday) => WEEKDAYS[weekday - 1]).join(),
    BYMONTHDAY: rule.monthDay,
    'X-FROM': rule.from === 'completion' && 'COMPLETION',
    'X-WAIT': rule.waitInLater && 'LATER',
  };
  return Object.entries(parts)
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join(';');
}

/** Null for a rule that a repeat cannot follow exactly, such as "second Tuesday" or one that ends. */
export function readRrule(text: string): RepeatRule | null {
  const pairs = text
    .toUpperCase()
    .replace(/^RRULE:|;$/g, '')
    .split(';');
  const parts: Partial<Record<string, string>> = Object.fromEntries(
    pairs.map((pair) => pair.split('=')),
  );
  const {
    FREQ,
    INTERVAL = 1,
    BYDAY,
    BYMONTHDAY,
    BYMONTH,
    WKST,
    'X-FROM': from,
    'X-WAIT': wait,
    ...unknown
  } = parts;
  const skipsMonths = BYMONTH && (FREQ !== 'YEARLY' || BYMONTH.includes(','));
  if (Object.keys(unknown).length > 0 || skipsMonths || (BYDAY && FREQ !== 'WEEKLY')) return null;

  const lastDay = BYMONTHDAY === '-1' ? 31 : null;
  const rule = repeatRule.safeParse({
    unit: Object.entries(FREQUENCIES).find(([, name]) => name === FREQ)?.[0],
    interval: Number(INTERVAL),
    weekdays: BYDAY?.split(',').map((name) => WEEKDAYS.indexOf(name) + 1) ?? [],
    monthDay: BYMONTHDAY ? (lastDay ?? Number(BYMONTHDAY)) : null,
    from: from ? 'completion' : 'due',
    waitInLater: !!wait,
  });
  return rule.data ?? null;
}
