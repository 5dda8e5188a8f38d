import { RowIndex, updating, type Save } from '@fourmost/core';
import { settle, type TestDevice } from '../../../test/fakes/device';
import { World, newTasks, saveOf } from './world';

/** Counts work instead of timing it. Every row that the engine looks at passes a `RowIndex`. */
async function costOf(device: TestDevice, act: () => unknown) {
  const { get } = RowIndex.prototype;
  let lookups = 0;
  RowIndex.prototype.get = function (...key) {
    lookups += 1;
    return get.apply(this, key);
  };
  device.storage.bytesWritten = device.changesHeard = 0;
  await act();
  await settle();
  RowIndex.prototype.get = get;
  return { lookups, bytes: device.storage.bytesWritten, changes: device.changesHeard };
}

const renaming = (id: string, title = 'Renamed'): Save => saveOf(updating('task', id, { title }));

test('an edit and its reply cost the same among 100 tasks and among 10,000', async () => {
  const costs = [];
  for (const count of [100, 10_000]) {
    const open = newTasks(count / 5);
    const a = await new World().device([
      ...open,
      ...newTasks(count * 0.8, 'LATER', { status: 'DONE' }),
    ]);
    await a.start();
    await a.sync();
    const untouched = a.get(open[1].id);
    const cost = await costOf(a, () =>
      a.save(saveOf(updating('task', open[0].id, { status: 'DONE' }))),
    );
    expect(a.status.unsent).toBe(0);
    expect(cost.bytes).toBeLessThan(70_000);
    expect(cost.changes).toBe(1);
    expect(a.get(open[1].id)).toBe(untouched);
    costs.push(cost.lookups);
  }
  expect(costs[1]).toBe(costs[0]);
});

test('an edit and its reply cost the same behind 1,000 queued edits and behind 10,000', async () => {
  const costs = [];
  for (const count of [1000, 10_000]) {
    const tasks = newTasks(100);
    const [a] = await new World().offlinePair(...tasks);
    for (let index = 0; index < count; index++)
      a.save(renaming(tasks[index % 100].id, `Title ${index}`));
    await settle();
    const edit = await costOf(a, () => a.save(renaming(tasks[0].id)));
    expect(edit.bytes).toBeLessThan(400);
    const replay = await costOf(a, () => a.sync());
    expect(a.status.unsent).toBe(0);
    costs.push({ edit: edit.lookups, replay: replay.lookups / count });
  }
  expect(costs[1].edit).toBe(costs[0].edit);
  expect(costs[1].replay).toBeLessThanOrEqual(costs[0].replay);
});
