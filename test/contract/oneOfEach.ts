import { creating, deriveId, type ItemEntity } from '@fourmost/core';

export const idOf = (entity: ItemEntity) => deriveId('one of each', entity);

const AWKWARD = `Hämäläinen's "100%" \\u0000 \\ :userId $1 ? <b> 👩🏽‍💻`;

/** One item of every entity, with every field and link set. */
export const ONE_OF_EACH = [
  creating('project', idOf('project'), { name: AWKWARD, status: 'CLOSED' }),
  creating('contact', idOf('contact'), {
    name: 'Lena Berg',
    company: 'null',
    email: 'åsa@example.se',
    phone: '+46 70 174 06 05',
  }),
  creating('task', idOf('task'), {
    title: '🙂'.repeat(200),
    notes: `# Notes\n\n\t${AWKWARD}\n`,
    important: false,
    urgent: false,
    status: 'DONE',
    completedAt: '2027-01-07T23:59:59.999Z',
    dueDate: '2027-01-15',
    delegateTo: 'Mikko',
    projectId: idOf('project'),
    contactId: idOf('contact'),
    sourceRef: 'https://mail.example/?id=1',
    lastReviewedAt: '1000-01-01T00:00:00.000Z',
    waitingFor: 'PLAN',
    repeat: {
      unit: 'week',
      interval: 2,
      weekdays: [1, 5],
      monthDay: null,
      from: 'due',
      waitInLater: true,
    },
  }),
  creating('step', idOf('step'), { taskId: idOf('task'), title: 'First', done: true, position: 3 }),
  creating('note', idOf('note'), {
    projectId: idOf('project'),
    body: '',
    conflictOf: idOf('task'),
  }),
  creating('activity', idOf('activity'), {
    contactId: idOf('contact'),
    kind: 'CALL',
    summary: AWKWARD,
    occurredAt: '9999-12-31T23:59:59.999Z',
  }),
  creating('suggestion', idOf('suggestion'), {
    origin: 'VOICE',
    action: 'RESCHEDULE',
    taskId: idOf('task'),
    payload: { dueDate: null, reason: AWKWARD },
    state: 'FAILED',
    failure: { code: 'QUADRANT_FULL', full: { quadrant: 'PLAN', count: 10, limit: 10 } },
  }),
];
