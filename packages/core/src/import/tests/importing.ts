import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { atOnce, checkFile, openFile, planImport, readSource } from '..';
import { ITEM_ENTITIES } from '../..';
import { Account, NOON } from '../../edits/tests/account';

export const fixture = (name: string) => readFileSync(join(__dirname, 'fixtures', name), 'utf8');

export const newAccount = (intents = [], user = {}) =>
  new Account(intents, { locale: 'en', doNowLimit: 5, ...user });

export function dataOf(account: Account): any {
  const all = (entity) =>
    account.rows.rows.filter((row) => row.entity === entity && row.record).map((row) => row.record);
  return {
    user: all('user')[0],
    ...Object.fromEntries(ITEM_ENTITIES.map((entity) => [entity, all(entity)])),
  };
}

export function open(content: string | Buffer, name = 'file.csv'): any {
  const bytes = Buffer.from(content);
  checkFile({ name, size: bytes.length });
  return openFile(name, bytes);
}

/** Takes a file the whole way into an account, and fails if the shared rules refuse any of it. */
export function importing(
  content: string,
  { name, account = newAccount(), layout, ...options }: any = {},
) {
  const source = open(content, name);
  const reading = atOnce(
    readSource({ ...source, layout: layout ?? source.layout }, { now: NOON, ...options }),
  );
  const plan = planImport(reading, dataOf(account));
  expect(account.apply(plan.intents).filter((code) => code !== 'ok')).toEqual([]);

  const data = dataOf(account);
  const tasks = data.task.map((task) => ({
    ...task,
    project: data.project.find(({ id }) => id === task.projectId)?.name,
    steps: data.step
      .filter(({ taskId }) => taskId === task.id)
      .map(({ title, done }) => (done ? `✓ ${title}` : title)),
  }));
  const skipped = plan.skipped.map(({ reason, text }) => `${reason}: ${text}`);
  return {
    account,
    data,
    plan,
    tasks,
    skipped,
    contacts: data.contact,
    question: reading.dateQuestion,
  };
}
