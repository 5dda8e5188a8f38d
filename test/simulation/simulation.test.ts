import { startTestServer } from '../support';
import type { Delivery } from './Auditor';
import { inMemory, onPostgres } from './backends';
import { simulate } from './Simulation';

jest.setTimeout(180_000);

const seeds = (from: number, count: number) =>
  Array.from({ length: count }, (_, index) => from + index);

const kindOf = ({ error, seen, actionId, entity }: Delivery) =>
  error?.code ?? (seen === null ? 'restore' : actionId ? `${entity} in an action` : 'plain');

test.each([1, 51, 101, 151])(
  '50 seeds from %i hold every invariant on the API fake',
  async (from) => {
    const kinds = new Set<string>();
    for (const seed of seeds(from, 50)) {
      for (const edit of await simulate(seed, inMemory)) kinds.add(kindOf(edit));
    }
    // Runs that never met these would prove little.
    expect([...kinds]).toEqual(
      expect.arrayContaining([
        'QUADRANT_FULL',
        'NOT_FOUND',
        'restore',
        'suggestion in an action',
        'step in an action',
      ]),
    );
  },
);

test('10 seeds hold every invariant on PostgreSQL', async () => {
  let runTime = Date.now;
  const server = await startTestServer({ now: () => runTime() });
  try {
    for (const seed of seeds(201, 10)) {
      const edits = await simulate(seed, (now) => {
        runTime = now;
        return onPostgres(server);
      });
      expect(edits.length).toBeGreaterThan(20);
    }
  } finally {
    await server.close();
  }
});
