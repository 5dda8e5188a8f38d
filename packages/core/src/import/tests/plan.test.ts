import { DAY_MS, creating, deriveId } from '../..';
import { NOON, change, newTask, remove } from '../../edits/tests/account';
import { fixture, importing, newAccount } from './importing';

test('the soonest due take the free places, and the rest wait in Later', () => {
  const account = newAccount(Array.from({ length: 9 }, () => newTask('PLAN')));
  const { plan, tasks } = importing(
    'Task,Priority,Due\nUndated,High,\nLate,High,2027-05-01\nSoon,High,2027-02-01',
    { account },
  );
  expect(plan).toMatchObject({ open: { PLAN: 1, LATER: 2 }, waiting: 2 });
  expect(tasks.slice(9)).toMatchObject([
    { title: 'Undated', quadrant: 'LATER', waitingFor: 'PLAN' },
    { title: 'Late', quadrant: 'LATER', waitingFor: 'PLAN' },
    { title: 'Soon', quadrant: 'PLAN' },
  ]);
});

describe.each(['Office move.csv', 'ticktick.csv', 'tasks.csv', 'contacts.csv', 'cards.vcf'])(
  '%s',
  (name) => {
    test('adds nothing the second time, months later and after edits', () => {
      const { account, plan } = importing(fixture(name), { name });
      account.apply(
        plan.intents.map((intent) => change(intent, { title: 'Edited', name: 'Edited' })),
      );
      const again = importing(fixture(name), {
        name: name.replace('.', ' (1).'),
        account,
        now: NOON + 200 * DAY_MS,
      });
      expect(again.plan.intents).toEqual([]);
    });

    test('arrives whole again after Undo', () => {
      const { account, plan, data } = importing(fixture(name), { name });
      account.apply(plan.intents.map(remove).reverse());
      expect(importing(fixture(name), { name, account }).data).toEqual(data);
    });
  },
);

test('identical rows are separate tasks, and a longer file adds only its new rows', () => {
  const { account, tasks } = importing('Task\nCall\nCall');
  expect(tasks).toHaveLength(2);
  const { plan, skipped } = importing('Task\nWrite\nCall\nCall\nCall', { account });
  expect([plan.added.task, skipped]).toEqual([2, ['present: Call', 'present: Call']]);
});

test('a list joins the project of its name, and a finished namesake hides no open task', () => {
  const sales = creating('project', deriveId('sales'), { name: 'SALES' });
  const account = newAccount([
    sales,
    newTask('LATER', { title: 'Call', projectId: sales.id, status: 'DONE' }),
  ]);
  const { plan, tasks } = importing('Task,List\nCall,Sales', { account });
  expect(plan.added).toMatchObject({ task: 1, project: 0 });
  expect(tasks[1].projectId).toBe(sales.id);
});

test('contacts need Pro', () => {
  const { plan, skipped } = importing(fixture('contacts.csv'), {
    account: newAccount([], { isPro: false }),
  });
  expect(plan.intents).toEqual([]);
  expect(skipped).toContain('needsPro: José Núñez');
});
