import { DAY_MS, perQuadrant, type Task } from '@fourmost/core';
import { startTestServer, type TestServer } from '../../test/support';
import { TEST_LOGINS, type LoginName } from '../logins';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await server.seedTestLogins();
});
afterAll(() => server.close());

async function signIn(name: LoginName) {
  const { body } = await server.request('POST', '/auth/login', { body: TEST_LOGINS[name] });
  const tasks: Task[] = (await server.request('GET', '/tasks', body.data)).body.data;
  return { ...body.data, tasks };
}

test.each(['pro', 'free'] as const)('the %s login has work to do and to review', async (name) => {
  const { user, tasks } = await signIn(name);
  const open: Task[] = tasks.filter((task: Task) => task.status === 'OPEN');
  const isOlder = (task: Task) =>
    Date.parse(task.lastReviewedAt ?? task.createdAt) < Date.now() - 7 * DAY_MS;

  expect(user.isPro).toBe(name === 'pro');
  expect(perQuadrant((place) => open.filter((task) => task.quadrant === place).length)).toEqual({
    DO_NOW: 4,
    PLAN: 7,
    DELEGATE: 3,
    LATER: 24,
  });
  expect(open.filter((task) => task.important && isOlder(task))).toHaveLength(6);
});

test('seeding again leaves what was done with a login', async () => {
  const { token, tasks } = await signIn('empty');
  expect(tasks).toEqual([]);
  await server.request('POST', '/tasks', { token, body: { title: 'Mine' } });
  await server.seedTestLogins();
  expect((await signIn('empty')).tasks).toMatchObject([{ title: 'Mine' }]);
});
