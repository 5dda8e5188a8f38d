const clocks = new Map<string | undefined, Intl.DateTimeFormat | null>();

function clockIn(timeZone: string | undefined) {
  const digits = '2-digit';
  try {
    // Swedish writes dates as ISO 8601 does.
    return new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
}

/** "2027-01-15 14:30" in `timeZone`, or on this device without one. Null if the zone is unknown. */
export function wallClock(instant: string, timeZone?: string) {
  if (!clocks.has(timeZone)) clocks.set(timeZone, clockIn(timeZone));
  return clocks.get(timeZone)?.format(new Date(instant)) ?? null;
}
