/** Returns a function that runs at most `slots` pieces of work at a time, in order of arrival. */
export function limitConcurrency(slots: number) {
  const waiting: (() => void)[] = [];
  let free = slots;

  return async <T>(work: () => Promise<T>) => {
    if (free > 0) free -= 1;
    else await new Promise<void>((admit) => waiting.push(admit));
    try {
      return await work();
    } finally {
      const admitNext = waiting.shift();
      if (admitNext) admitNext();
      else free += 1;
    }
  };
}
