import Papa from 'papaparse';
import { creating, deriveId, updating } from '../..';
import { newTask } from '../../edits/tests/account';
import { writeBackup, writeContactsCsv, writeTasksCsv } from '../../export';
import { dataOf, importing, newAccount } from './importing';

const repeat = {
  unit: 'week',
  interval: 2,
  weekdays: [1, 4],
  monthDay: null,
  from: 'completion',
  waitInLater: true,
};
const AWKWARD = [
  '=1+1',
  '+358 40',
  '-2',
  '@sum(A1)',
  "'=quoted",
  "'tis",
  'Say "hi", then; go',
  '-',
  'None',
  '😀 åäö',
];

/** Holds every kind of record, and has Do Now at 3/2. */
function fullAccount(locale = 'fi') {
  const project = creating('project', deriveId('project'), { name: '=Fair' });
  const contact = creating('contact', deriveId('contact'), {
    name: '@Åsa',
    company: 'A, B',
    email: 'a@example.se',
    phone: '+46 70 1',
  });
  const task = newTask('PLAN', {
    notes: '- one\n=two',
    dueDate: '2027-01-08',
    delegateTo: 'Mikko',
    repeat,
    projectId: project.id,
    contactId: contact.id,
    sourceRef: 'mail:1',
    lastReviewedAt: '2027-01-02T10:00:00.000Z',
  });
  const note = creating('note', deriveId('note'), { body: '# Plan', projectId: project.id });
  const account = newAccount([
    project,
    creating('project', deriveId('empty'), { name: 'Empty', status: 'CLOSED' }),
    contact,
    task,
    ...[1, 2, 3].map(() => newTask('DO_NOW')),
    newTask('LATER', {
      title: 'Waiting',
      waitingFor: 'DO_NOW',
      repeat: { ...repeat, unit: 'month', weekdays: [], monthDay: 31 },
    }),
    newTask('DO_NOW', { title: 'Done', status: 'DONE', completedAt: '2026-11-02T10:00:00.000Z' }),
    ...AWKWARD.map((title) => newTask('LATER', { title, notes: title, status: 'ARCHIVED' })),
    creating('step', deriveId(1), { taskId: task.id, title: '[x] literal', position: 0 }),
    creating('step', deriveId(2), { taskId: task.id, title: 'Second', done: true, position: 1 }),
    note,
    creating('note', deriveId('copy'), {
      body: 'Older',
      conflictOf: note.id,
      createdAt: '2020-01-01T00:00:00Z',
    }),
    creating('activity', deriveId('call'), {
      contactId: contact.id,
      kind: 'CALL',
      summary: 'Hello',
      occurredAt: '2027-01-01T09:00:00Z',
    }),
    creating('suggestion', deriveId('voice'), {
      origin: 'VOICE',
      action: 'CREATE',
      payload: { title: 'Spoken' },
      state: 'APPROVED',
      taskId: task.id,
    }),
  ]);
  account.apply([updating('user', account.id, { doNowLimit: 2, locale })]);
  return account;
}

const backupOf = (account) => writeBackup(dataOf(account), new Date(0));
const contentOf = (account) =>
  JSON.parse(backupOf(account), (key, value) => (key === 'updatedAt' ? undefined : value));

describe('a backup', () => {
  const original = fullAccount();

  test('restores whole into an empty account, with Do Now over its limit as it was', () => {
    const { account, plan } = importing(backupOf(original));
    expect(plan.added).toEqual({
      project: 2,
      contact: 1,
      task: 16,
      step: 2,
      note: 2,
      activity: 1,
      suggestion: 1,
    });
    expect(contentOf(account)).toEqual(contentOf(original));
    expect(importing(backupOf(original), { account }).plan.intents).toEqual([]);
  });

  test('restores the free part without Pro, and the rest with its links once Pro is back', () => {
    const account = newAccount([], { isPro: false });
    expect(importing(backupOf(original), { account }).skipped).toEqual([
      'needsPro: @Åsa',
      'needsPro: Hello',
      'needsPro: Spoken',
    ]);
    dataOf(account).user.isPro = true;
    importing(backupOf(original), { account });
    expect(contentOf(account)).toEqual(contentOf(original));
  });

  test('leaves the settings of an account in use, and keeps to its limit', () => {
    const account = newAccount([newTask('DO_NOW', { title: 'Mine' })], { doNowLimit: 3 });
    const { plan, data } = importing(backupOf(original), { account });
    expect(plan).toMatchObject({ open: { DO_NOW: 2 }, waiting: 1 });
    expect(data.user).toMatchObject({ locale: 'en', doNowLimit: 3 });
  });

  test('loses only the record that is damaged', () => {
    const { plan, skipped } = importing(backupOf(original).replace('"ACTIVE"', '"?"'));
    expect([plan.added.task, plan.added.note, skipped]).toEqual([16, 2, ['unreadable: =Fair']]);
  });
});

describe.each(['en', 'de'])('CSV in %s', (locale) => {
  const original = fullAccount(locale);
  const filesOf = (account) =>
    [writeContactsCsv, writeTasksCsv].map((write) => write(dataOf(account)));
  const rowsOf = (account) =>
    filesOf(account).flatMap((file) => Papa.parse<string[]>(file.trim()).data.sort());

  test('has no cell that runs as a formula', () => {
    const cells = rowsOf(original).flat();
    expect(cells).toEqual(expect.arrayContaining(["'=1+1", "'- one\n=two", "'+46 70 1"]));
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });

  test('imports back unchanged', () => {
    const account = newAccount([], { locale });
    expect(filesOf(original).flatMap((file) => importing(file, { account }).skipped)).toEqual([]);
    expect(rowsOf(account)).toEqual(rowsOf(original));
  });

  test('adds nothing to the account that it came from', () => {
    expect(
      filesOf(original).flatMap((file) => importing(file, { account: original }).plan.intents),
    ).toEqual([]);
  });
});
