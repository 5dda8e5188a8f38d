import { inSlices } from '..';

function* slowly(log: string[]) {
  for (const row of ['one', 'two']) {
    log.push(row);
    jest.setSystemTime(Date.now() + 100);
    yield;
  }
  return 'read';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { aborted: false, result: 'read', rows: ['one', 'two'] },
  { aborted: true, result: null, rows: ['one'] },
])('long work pauses, and goes on unless called off: %j', async ({ aborted, result, rows }) => {
  const [log, signal] = [[], { aborted: false }];
  const outcome = inSlices(slowly(log), signal);
  expect(log).toEqual(['one']);
  signal.aborted = aborted;
  await jest.runAllTimersAsync();
  expect([await outcome, log]).toEqual([result, rows]);
});
