export type InTurn = <T>(key: string, work: () => Promise<T>) => Promise<T>;

/** Runs at most `slots` pieces of work at a time for each key, in order of arrival. */
export function limitConcurrency(slots: number): InTurn {
  const lines = new Map<string, { running: number; waiting: (() => void)[] }>();

  return async (key, work) => {
    const line = lines.get(key) ?? { running: 0, waiting: [] };
    lines.set(key, line);
    if (line.running < slots) line.running += 1;
    else await new Promise<void>((admit) => line.waiting.push(admit));
    try {
      return await work();
    } finally {
      const admitNext = line.waiting.shift();
      if (admitNext) admitNext();
      else line.running -= 1;
      if (line.running === 0) lines.delete(key);
    }
  };
}
