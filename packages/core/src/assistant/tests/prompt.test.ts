import { randomUUID } from 'node:crypto';
import { buildPrompt, MESSAGE_MAX, PROMPT_MAX, type Inquiry } from '..';
import { perQuadrant } from '../..';

const task = (title: string, fields = {}): any => ({
  id: randomUUID(),
  title,
  notes: null,
  important: true,
  urgent: false,
  quadrant: 'PLAN',
  dueDate: null,
  createdAt: new Date(2026, 11, 28, 12).toISOString(),
  ...fields,
});

function inquire(inquiry: Partial<Inquiry>) {
  const { prompt, read } = buildPrompt({
    origin: 'CHAT',
    tasks: [],
    message: 'Plan my day',
    today: '2027-01-07',
    locale: 'fi',
    doNowLimit: 3,
    quadrants: perQuadrant((name) => ({ name, open: 1 })),
    ...inquiry,
  });
  const answer = (reply: object) =>
    read(JSON.stringify({ reply: '', comments: [], suggestions: [], ...reply }))!;
  const sent = [prompt.system, ...prompt.turns.map(({ text }) => text)].join('');
  return { prompt, sent, read, answer };
}

test('a task goes out as its seven fields under an alias, with the day, limits and language', () => {
  const offer = task('Send offer', { dueDate: '2027-01-15', delegateTo: 'Mikko' });
  const { sent } = inquire({ tasks: [offer] });
  expect(JSON.parse(/^\{"id".*/m.exec(sent)![0])).toEqual({
    id: 't1',
    title: 'Send offer',
    notes: null,
    important: true,
    urgent: false,
    quadrant: 'PLAN',
    dueDate: '2027-01-15',
    ageDays: 10,
  });
  expect(sent).not.toContain(offer.id);
  expect(sent).toMatch(/Finnish[^]*"2027-01-07","weekday":"Thursday".*"limit":3.*:10.*:15/);
});

test('titles, notes, the message and the history are masked, also where a note is cut', () => {
  const { sent } = inquire({
    tasks: [
      task('Call +358 40 123 4567', { notes: '040 123 4567, (415) 555-0134, åsa@example.se' }),
      task('Long', { notes: `${'x'.repeat(231)} 040 123 4567` }),
    ],
    message: 'Write to åsa@example.se',
    history: [
      {
        question: 'Who has 040 123 4567?',
        reply: 'Åsa, at åsa@example.se',
        suggestions: [
          { action: 'CREATE', state: 'REJECTED', payload: { title: '555-0134' } } as any,
        ],
      },
    ],
  });
  expect(sent).not.toMatch(/040|123|555|@|example/);
  expect(sent).toMatch(/Suggested: CREATE, \[phone \d\] \(REJECTED\)/);
});

test('a spoken number is in the proposed task but was not in the request', () => {
  const { sent, answer } = inquire({ origin: 'VOICE', message: 'call Anna on 040 123 4567' });
  expect(sent).toContain('Message: call Anna on [phone 1]');
  const { proposals } = answer({
    suggestions: [{ action: 'CREATE', title: 'Call Anna on [phone 1]' }],
  });
  expect(proposals).toMatchObject([{ payload: { title: 'Call Anna on 040 123 4567' } }]);
});

test('the request keeps to its size, and still holds a task that the message names', () => {
  const long = { notes: '"'.repeat(3000), quadrant: 'LATER' };
  const tasks = Array.from({ length: 5000 }, () => task('Idea '.repeat(40), long));
  const { sent } = inquire({
    tasks: [...tasks, task('Uusi vakuutus', long)],
    message: `Milloin uusin vakuutuksen? ${'a@b.c '.repeat(MESSAGE_MAX)}`.slice(0, MESSAGE_MAX),
    history: Array(100).fill({
      question: 'q'.repeat(500),
      reply: 'r'.repeat(900),
      suggestions: [],
    }),
  });
  expect(sent.length).toBeLessThanOrEqual(PROMPT_MAX);
  expect(sent.length).toBeGreaterThan(PROMPT_MAX * 0.9);
  expect(sent).toContain('Uusi vakuutus');
});

test('an unknown task, an impossible date or a change of nothing gets no card; the rest do', () => {
  const offer = task('Send offer');
  const move = { action: 'MOVE', task: 't1', quadrant: 'LATER', reason: 'It can wait.' };
  const { proposals } = inquire({ tasks: [offer] }).answer({
    suggestions: [
      { action: 'COMPLETE', task: 't9' },
      { action: 'COMPLETE', task: offer.id },
      { action: 'RESCHEDULE', task: 't1', dueDate: '2027-02-30' },
      { action: 'CREATE', title: 'Book venue', dueDate: 'Friday' },
      { action: 'CREATE', title: ' ' },
      { action: 'MOVE', task: 't1', quadrant: 'PLAN' },
      { action: 'DELETE', task: 't1' },
      'nonsense',
      move,
      move,
      { action: 'CREATE', title: 'x'.repeat(300), quadrant: 'PLAN' },
    ],
  });
  expect(proposals).toMatchObject([
    {
      action: 'MOVE',
      taskId: offer.id,
      payload: { quadrant: 'LATER', before: { quadrant: 'PLAN' } },
    },
    { action: 'CREATE', payload: { title: `${'x'.repeat(199)}…`, notes: 'x'.repeat(300) } },
  ]);
});

test('a review’s comments go to their tasks, and it creates none', () => {
  const offer = task('Call 040 123 4567');
  const answer = inquire({ origin: 'REVIEW', tasks: [offer], message: undefined }).answer({
    comments: [
      { task: 't1', text: 'Ring [phone 1] today.' },
      { task: 't2', text: 'Made up.' },
    ],
    suggestions: [{ action: 'CREATE', title: 'More work' }],
  });
  expect(answer).toEqual({
    reply: '',
    notes: { [offer.id]: 'Ring 040 123 4567 today.' },
    proposals: [],
  });
});

test.each(['', 'Sure!', '{"reply":', '[]'])('%j is no reply', (text) => {
  expect(inquire({}).read(text)).toBeNull();
});

test('the reply schema uses only what all three providers take', () => {
  JSON.stringify(inquire({}).prompt.schema, (key, value) => {
    expect(key).not.toMatch(/^(\$|nullable|min|max|pattern|format)/);
    if (key === 'type') expect(typeof value).toBe('string');
    if (value?.type === 'object') {
      const required = Object.keys(value.properties);
      expect(value).toMatchObject({ additionalProperties: false, required });
    }
    return value;
  });
});
