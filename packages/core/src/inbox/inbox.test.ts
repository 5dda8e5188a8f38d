import { taskFields } from '../schemas/records';
import { parseSource, sourceRefOf } from '../source';
import { eventsAfter, eventsOn, mergeEvents, mergeMail, taskFinder, taskFrom, weekOf } from '.';

const today = '2027-01-07';
const GOOGLE = { provider: 'GOOGLE', accountEmail: 'a+b@gmail.example' } as const;
const MICROSOFT = { provider: 'MICROSOFT', accountEmail: 'a@work.example' } as const;
const EVENT_PAGE = 'https://www.google.com/calendar/event?eid=abc';

const mail = (id: string, receivedAt = '2027-01-07T09:00:00.000Z') => ({
  id,
  isUnread: false,
  header: { subject: id, senderName: '', senderAddress: 'Lena@x.example', receivedAt, link: null },
});
const allDay = (title: string, start: string, end: string, link: string | null = null) =>
  ({ title, isAllDay: true, start: `2027-01-${start}`, end: `2027-01-${end}`, link }) as const;
const timed = (title: string, ...localTimes: [string, string]) => {
  const [start, end] = localTimes.map((time) => new Date(`2027-01-${time}`).toISOString());
  return { title, isAllDay: false, start, end, link: null } as const;
};
const merged = (...events: any[]) => mergeEvents([{ ...GOOGLE, events }]);
const titles = (events: { title: string }[]) => events.map(({ title }) => title);
const daysWith = (event: any) => weekOf(today).filter((day) => eventsOn(merged(event), day).length);

test('mail from all accounts is one list, newest first', () => {
  const list = mergeMail([
    {
      ...GOOGLE,
      mail: [mail('3', '2027-01-07T09:00:00.000Z'), mail('1', '2027-01-05T09:00:00.000Z')],
    },
    { ...MICROSOFT, mail: [mail('2', '2027-01-06T09:00:00.000Z')] },
  ]);
  expect(list.map(({ subject }) => subject)).toEqual(['3', '2', '1']);
});

test('a meeting in two accounts shows once, after the day’s all-day events', () => {
  const meeting = timed('Meeting', '07T00:30', '07T01:00');
  const events = mergeEvents([
    { ...GOOGLE, events: [timed('Lunch', '07T12:00', '07T13:00'), meeting] },
    { ...MICROSOFT, events: [meeting, allDay('Fair', '07', '08')] },
  ]);
  expect(titles(events)).toEqual(['Fair', 'Meeting', 'Lunch']);
});

test.each([
  [allDay('One day', '08', '09'), ['2027-01-08']],
  [allDay('Two days', '08', '10'), ['2027-01-08', '2027-01-09']],
  [timed('Until midnight', '08T22:00', '09T00:00'), ['2027-01-08']],
  [timed('Past midnight', '08T22:00', '09T01:00'), ['2027-01-08', '2027-01-09']],
  [timed('No length', '08T00:00', '08T00:00'), ['2027-01-08']],
])('event %# is on its own days only', (event, days) => {
  expect(daysWith(event)).toEqual(days);
});

test('next week’s events follow once this week has no more', () => {
  const events = merged(
    allDay('Sun', '10', '11'),
    allDay('Mon', '11', '12'),
    allDay('Far', '18', '19'),
  );
  expect(eventsAfter(events, today)).toMatchObject({
    week: 'thisWeek',
    events: [{ title: 'Sun' }],
  });
  expect(eventsAfter(events, '2027-01-10')).toMatchObject({
    week: 'nextWeek',
    events: [{ title: 'Mon' }],
  });
});

describe('making a task', () => {
  const [item] = mergeMail([{ ...GOOGLE, mail: [mail('Offer')] }]);
  const contacts = [
    { id: 'none', email: null },
    { id: 'lena', email: 'lena@x.example' },
  ];
  const surroundings = { name: 'Offer', today, contacts };

  test('a mail gives the title, the source and the sender’s contact', () => {
    const sourceRef = `mail:${item.id}:https://mail.google.com/mail/?authuser=a%2Bb%40gmail.example`;
    expect(taskFrom(item, surroundings)).toEqual({ title: 'Offer', contactId: 'lena', sourceRef });
  });

  test('a subject of 300 characters gives a valid title, and goes whole into the notes', () => {
    const name = 'Pitkä🎉'.repeat(50);
    const { title, notes } = taskFrom(item, { ...surroundings, name });
    expect(taskFields.shape.title.parse(title)).toMatch(/^Pitkä.*…$/);
    expect(notes).toBe(name);
  });

  test.each([
    [timed('Tomorrow', '08T23:30', '09T00:30'), '2027-01-08'],
    [allDay('Under way', '05', '09'), today],
    [allDay('Past', '05', '06'), '2027-01-05'],
  ])('event %# gives its day as the due date', (event, dueDate) => {
    expect(taskFrom(merged(event)[0], surroundings)).toMatchObject({ dueDate });
  });

  test('the task is found again after its event moves, and from a phone’s own calendar', () => {
    const [made, moved] = merged(
      allDay('Fair', '08', '09', EVENT_PAGE),
      allDay('Fair', '09', '10', EVENT_PAGE),
    );
    const [onPhone, sameDay] = merged(allDay('Fair', '08', '09'), allDay('Other', '08', '09'));
    const task = { sourceRef: sourceRefOf(made) };
    const find = taskFinder([{ sourceRef: null }, task]);
    expect([made, moved, onPhone, sameDay, item].map(find)).toEqual([
      task,
      task,
      task,
      undefined,
      undefined,
    ]);
    expect(taskFinder([{ sourceRef: sourceRefOf(onPhone) }])(sameDay)).toBeUndefined();
  });

  test.each([
    [GOOGLE, 'https://calendar.google.com/calendar/r/day/2027/1/8?authuser=a%2Bb%40gmail.example'],
    [MICROSOFT, 'https://outlook.office.com/calendar/view/day/2027/1/8'],
  ])('an event without a page of its provider links to its day', (account, url) => {
    const events = [allDay('Fair', '08', '09', 'https://elsewhere.example')];
    const source = parseSource(sourceRefOf(mergeEvents([{ ...account, events }])[0]));
    expect(source).toMatchObject({ kind: 'event', provider: account.provider, url });
  });
});
