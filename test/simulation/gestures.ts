import {
  QUADRANTS,
  SEEN_NOTHING,
  addDays,
  creating,
  deleting,
  deriveId,
  flagsOf,
  updating,
  type Intent,
  type ItemEntity,
  type Records,
  type Save,
  type Task,
} from '@fourmost/core';
import {
  archiving,
  completing,
  moving,
  redirectedToLater,
  reopening,
  swapping,
} from '@fourmost/core/tasks';
import type { Dice } from './Dice';
import { textIn, type Person } from './Person';

type Gesture = (person: Person, dice: Dice) => Save | Intent | false | void;

const DAILY = {
  unit: 'day' as const,
  interval: 1,
  weekdays: [],
  monthDay: null,
  from: 'due' as const,
  waitInLater: false,
};

const someDay = (dice: Dice) => addDays('2027-01-07', dice.below(300));
const isOpen = (task: Task) => task.status === 'OPEN';

/** Picks from the same few rows on every device, so that their edits collide. */
function pick<E extends ItemEntity>(
  { device }: Person,
  dice: Dice,
  entity: E,
  fits = (_: Records[E]) => true,
) {
  const rows = device
    .all(entity)
    .filter(fits)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  return dice.pick(dice.pick([rows, rows.slice(0, 2), rows.slice(-2)])) as Records[E] | undefined;
}

const linkTo = (person: Person, dice: Dice, entity: ItemEntity) =>
  pick(person, dice, entity)?.id ?? null;

const on =
  <E extends ItemEntity>(
    entity: E,
    act: (record: Records[E], dice: Dice, person: Person) => ReturnType<Gesture>,
    fits?: (record: Records[E]) => boolean,
  ): Gesture =>
  (person, dice) => {
    const record = pick(person, dice, entity, fits);
    return record && act(record, dice, person);
  };

/** Now and then long enough to outgrow a bucket of the cache. */
function type(person: Person, dice: Dice, id: string) {
  const body = `${dice.text()}\n${dice.chance(0.05) ? 'x'.repeat(17_000) : ''}`;
  person.typed.add(`${id} ${textIn({ body })}`);
  return body;
}

const writing = (record: { id: string }, text: string) =>
  'body' in record
    ? updating('note', record.id, { body: text })
    : updating('task', record.id, { notes: text });

const complete = (task: Task, dice: Dice, { device }: Person) =>
  completing(
    task,
    device.all('step').filter(({ taskId }) => taskId === task.id),
    someDay(dice),
  );

/** What a person can do, each with how often. */
export const GESTURES = {
  addTask: [
    9,
    (person, dice) => {
      const id = dice.id();
      return creating('task', id, {
        title: dice.text(),
        ...flagsOf(dice.pick(['DO_NOW', ...QUADRANTS])),
        notes: dice.chance(0.3) ? type(person, dice, id) : null,
        repeat: dice.chance(0.3) ? DAILY : null,
        projectId: dice.chance(0.4) ? linkTo(person, dice, 'project') : null,
        contactId: dice.chance(0.2) ? linkTo(person, dice, 'contact') : null,
      });
    },
  ],
  rename: [8, on('task', ({ id }, dice) => updating('task', id, { title: dice.text() }))],
  reschedule: [2, on('task', ({ id }, dice) => updating('task', id, { dueDate: someDay(dice) }))],
  move: [5, on('task', (task, dice) => moving(task, dice.pick(QUADRANTS)), isOpen)],
  swap: [
    2,
    on(
      'task',
      (task, dice, person) => {
        const leaving = pick(
          person,
          dice,
          'task',
          (other) => isOpen(other) && other.quadrant === 'DO_NOW',
        );
        return leaving && leaving !== task && swapping(task, leaving, 'DO_NOW');
      },
      isOpen,
    ),
  ],
  complete: [3, on('task', complete, isOpen)],
  completeRepeat: [4, on('task', complete, (task) => isOpen(task) && task.repeat !== null)],
  archive: [1, on('task', archiving, isOpen)],
  openLogbook: [2, ({ device }) => void device.engine.loadHistory()],
  reopen: [2, on('task', reopening, (task) => !isOpen(task))],
  addStep: [
    3,
    on('task', ({ id }, dice) => creating('step', dice.id(), { taskId: id, title: dice.text() })),
  ],
  tickStep: [3, on('step', ({ id, done }) => updating('step', id, { done: !done }))],
  addProject: [2, (_, dice) => creating('project', dice.id(), { name: dice.text() })],
  addContact: [1, (_, dice) => creating('contact', dice.id(), { name: dice.text() })],
  logActivity: [
    1,
    on('contact', ({ id, createdAt }, dice) =>
      creating('activity', dice.id(), {
        contactId: id,
        kind: 'CALL',
        summary: dice.text(),
        occurredAt: createdAt,
      }),
    ),
  ],
  delete: [
    6,
    (person, dice) => {
      const entity = dice.pick(['task', 'task', 'step', 'note', 'project', 'contact'] as const);
      return on(entity, ({ id }) => deleting(entity, id))(person, dice);
    },
  ],
  setLimit: [
    1,
    ({ device }, dice) => updating('user', device.user.id, { doNowLimit: 1 + dice.below(3) }),
  ],
  undo: [8, (person) => person.undo ?? false],

  addNote: [
    2,
    (person, dice) => {
      const id = dice.id();
      return creating('note', id, {
        body: type(person, dice, id),
        projectId: linkTo(person, dice, 'project'),
      });
    },
  ],
  openForm: [
    7,
    (person, dice) => {
      const record = pick(
        person,
        dice,
        dice.pick(['task', 'note'] as const),
        (item: any) => !item.conflictOf,
      );
      person.form = record ? { record, seen: person.device.engine.seen() } : null;
    },
  ],
  saveForm: [
    14,
    (person, dice) => {
      if (!person.form) return;
      const { record, seen } = person.form;
      const intent = writing(record, type(person, dice, record.id));
      const flags = intent.entity === 'task' && dice.chance(0.2) && flagsOf('DO_NOW');
      person.save(
        { intents: [{ ...intent, fields: { ...intent.fields, ...flags } }] },
        seen,
        record,
      );
    },
  ],
  useOtherVersion: [
    2,
    on(
      'note',
      (copy, _, person) => {
        const item = person.device.get(copy.conflictOf!);
        if (item)
          person.save(
            { intents: [writing(item, copy.body), deleting('note', copy.id)] },
            SEEN_NOTHING,
          );
      },
      (note) => note.conflictOf !== null,
    ),
  ],

  suggest: [
    4,
    (person, dice) => {
      const action = dice.pick(['CREATE', 'MOVE', 'COMPLETE'] as const);
      const taskId = action === 'CREATE' ? null : linkTo(person, dice, 'task');
      const payload = { title: dice.text(), quadrant: dice.pick(['DO_NOW', 'PLAN'] as const) };
      return creating('suggestion', dice.id(), { origin: 'CHAT', action, taskId, payload });
    },
  ],
  approve: [
    5,
    on(
      'suggestion',
      ({ id, action, taskId, payload }, dice, person) => {
        const task = person.device.get(taskId!);
        if (action !== 'CREATE' && !task) return false;
        const created = creating('task', deriveId('suggested', id), {
          title: payload.title,
          ...flagsOf(payload.quadrant!),
        });
        const effect =
          task &&
          (action === 'MOVE' ? moving(task, payload.quadrant!) : complete(task, dice, person));
        const approval = updating('suggestion', id, { state: 'APPROVED', failure: null });
        return { isAction: true, intents: [approval, ...(effect?.intents ?? [created])] };
      },
      ({ state }) => state === 'PROPOSED',
    ),
  ],

  decideOnFailure: [
    5,
    (person, dice) => {
      const failure = dice.pick(person.device.status.failures);
      if (!failure) return;
      const full = failure.error.details?.full;
      if (dice.chance(0.25)) person.discard(failure);
      else
        person.retry(
          failure,
          full && dice.chance(0.7) ? redirectedToLater(failure, full.quadrant) : failure,
        );
    },
  ],
} satisfies Record<string, [number, Gesture]>;

type GestureName = keyof typeof GESTURES;

/** A run dwells on one of these. Spread evenly over all gestures, edits would seldom collide. */
export const THEMES: GestureName[][] = [
  ['openForm', 'saveForm', 'saveForm', 'useOtherVersion'],
  ['openForm', 'saveForm', 'saveForm', 'move', 'undo', 'decideOnFailure'],
  ['addTask', 'move', 'swap', 'addStep', 'reopen', 'decideOnFailure'],
  ['completeRepeat', 'suggest', 'approve', 'addStep', 'undo'],
  ['rename', 'rename', 'complete', 'delete', 'undo'],
];

export function perform(name: GestureName, person: Person, dice: Dice) {
  const done = (GESTURES[name][1] as Gesture)(person, dice);
  if (done) person.save('intents' in done ? done : { intents: [done] });
}
