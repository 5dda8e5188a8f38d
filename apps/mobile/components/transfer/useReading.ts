import {
  inSlices,
  readSource,
  type DateOrder,
  type Reading,
  type Source,
} from '@fourmost/core/import';
import { useEffect, useState } from 'react';

/** Reads without holding up the screen. After a correction the last reading stays until the next. */
export function useReading(source: Source, dateOrder?: DateOrder) {
  const [last, setLast] = useState<{ source: Source; dateOrder?: DateOrder; reading: Reading }>();

  useEffect(() => {
    const job = new AbortController();
    inSlices(readSource(source, { now: Date.now(), dateOrder }), job.signal).then(
      (reading) => reading && setLast({ source, dateOrder, reading }),
      // Only what React itself calls can reach the error boundary.
      (thrown: unknown) =>
        setLast(() => {
          throw thrown;
        }),
    );
    return () => job.abort();
  }, [source, dateOrder]);

  const isCurrent = last?.source === source && last.dateOrder === dateOrder;
  return { reading: last?.reading, isCurrent };
}
