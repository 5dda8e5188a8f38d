import { openTasks } from '../../../../test/support/openTasks';
import { addDays } from '../time/days';
import { planReminders, type ReminderChoices, type ReminderTexts } from '.';

const texts: ReminderTexts = {
  quadrant: (quadrant) => quadrant.toLowerCase(),
  dueCount: (count) => `${count} due`,
  dueIn: (quadrant) => `Due in ${quadrant}`,
  more: (count) => `${count} more`,
  review: { title: 'Review', body: '' },
};

const local = (moment: string) => new Date(moment).getTime();
const due = (dueDate: string) => ({ dueDate });

const daily = (from: string, length: number) =>
  Array.from({ length }, (_, index) => due(addDays(from, index)));

const plan = (
  tasks: Parameters<typeof openTasks>[0],
  choices: Partial<ReminderChoices> = {},
  now = '2027-01-07T12:00',
) =>
  planReminders(
    openTasks(tasks),
    {
      dueReminders: true,
      reviewReminder: false,
      reminderHour: 9,
      lockScreenTitles: true,
      ...choices,
    },
    local(now),
    texts,
  );

test('a lone task is named on its day and opened by a tap', () => {
  expect(plan({ PLAN: [due('2027-01-15'), {}] })).toEqual([
    {
      id: 'due-2027-01-15',
      at: local('2027-01-15T09:00'),
      title: 'PLAN-1',
      body: 'Due in plan',
      path: 'tasks/PLAN-1',
    },
  ]);
  expect(plan({ PLAN: [due('2027-01-15')] }, { dueReminders: false })).toEqual([]);
});

test('a day with many tasks gets one reminder, which names them only when asked to', () => {
  const tasks = { DO_NOW: [due('2027-01-15')], LATER: Array(5).fill(due('2027-01-15')) };
  expect(plan(tasks)).toMatchObject([
    { title: '6 due', body: 'DO_NOW-1\nLATER-1\nLATER-2\nLATER-3\n2 more', path: 'due' },
  ]);
  expect(plan(tasks, { lockScreenTitles: false })).toMatchObject([
    { title: '6 due', body: 'do_now · later' },
  ]);
});

test('today counts only while its hour is still to come', () => {
  const tasks = { PLAN: [due('2027-01-06'), due('2027-01-07')] };
  expect(plan(tasks, { reminderHour: 12 })).toEqual([]);
  expect(plan(tasks, { reminderHour: 13 })).toMatchObject([{ at: local('2027-01-07T13:00') }]);
});

test('asks for a review on the Mondays by which a task will be older', () => {
  const mondays = (createdAt: string, now?: string) =>
    plan({ PLAN: [{ createdAt }] }, { reviewReminder: true }, now).map(({ id }) => id.slice(-5));
  expect(mondays('2027-01-06T12:00:00Z')).toEqual(['01-18', '01-25', '02-01']);
  expect(mondays('2026-12-01T12:00:00Z', '2027-01-11T08:59')[0]).toBe('01-11');
  expect(mondays('2026-12-01T12:00:00Z', '2027-01-11T09:00')[0]).toBe('01-18');
  expect(plan({}, { reviewReminder: true })).toEqual([]);
});

test('keeps to the soonest 64, the reviews among them', () => {
  const reminders = plan(
    {
      PLAN: [{ createdAt: '2026-12-01T12:00:00Z' }],
      LATER: [
        ...daily('2028-01-01', 70).map((task) => ({ ...task, waitingFor: 'PLAN' as const })),
        { waitingFor: 'PLAN' },
        ...daily('2027-01-08', 500),
      ],
    },
    { reviewReminder: true },
  );
  expect(reminders).toHaveLength(64);
  expect(reminders.filter(({ path }) => path === 'review')).toHaveLength(4);
  expect([reminders[0]?.id, reminders[63]?.id]).toEqual(['due-2027-01-08', 'due-2027-03-08']);
});
