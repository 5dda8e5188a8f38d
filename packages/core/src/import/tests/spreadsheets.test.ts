import fc from 'fast-check';
import Papa from 'papaparse';
import { withRole } from '..';
import { fixture, importing, open } from './importing';

const clean = fixture('tasks.csv');
const [header, ...rows] = Papa.parse<string[]>(clean.trim()).data;
const saved = (options, top = header) => Papa.unparse([top, ...rows], options);
const dueDates = (cells: string[], options?) => {
  const file = Papa.unparse([['Task', 'Due'], ...cells.map((cell) => ['Call', cell])]);
  const { tasks, question } = importing(file, options);
  return { days: tasks.map(({ dueDate }) => dueDate), question, tasks };
};

test('high priority is important, due within two days is urgent, and lists are projects', () => {
  const { tasks, skipped } = importing(clean);
  expect(tasks).toMatchObject([
    {
      title: 'Send the offer',
      quadrant: 'DO_NOW',
      project: 'Sales',
      notes: 'Ask Hämäläinen, then Åsa',
    },
    { title: 'Renew insurance', quadrant: 'PLAN', project: 'Office' },
    { title: 'Order badges', quadrant: 'DELEGATE', project: 'Sales' },
    { status: 'DONE', quadrant: 'LATER', notes: 'First line\nSecond line' },
  ]);
  expect(skipped).toEqual(['field: Estimate']);
});

test.each(
  Object.entries({
    semicolons: saved({ delimiter: ';' }),
    tabs: saved({ delimiter: '\t' }),
    'a space after each comma': saved({ delimiter: ', ' }),
    'a byte-order mark': `\uFEFF${clean}`,
    'Windows line ends': clean.replaceAll('\n', '\r\n'),
    'old Mac line ends': clean.replaceAll('\n', '\r'),
    'blank rows': `\n${clean.replace('\nRenew', '\n\n,,,,,,\nRenew')}\n\n`,
    'a title above the header': `To do\nAino, Mikko, and Åsa\n\n${saved({ delimiter: ';' })}`,
    "Excel's separator line": `sep=;\n${saved({ delimiter: ';' })}`,
    'a code fence': `\`\`\`csv\n${clean}\`\`\``,
    'a row of totals': `${clean}Total,,,,,,7`,
    'the header repeated': clean.replace('Renew', `${header}\nRenew`),
    'decomposed letters': clean.normalize('NFD'),
    capitals: saved({}, [
      'TASK',
      'due_date',
      ' PRIORITY ',
      'status',
      'PROJECT',
      'notes',
      '',
    ]).replaceAll('High', 'HIGH'),
    Finnish: saved({}, [
      'Aihe',
      'Määräpäivä',
      'Tärkeys',
      'Tila',
      'Projekti',
      'Kuvaus',
      '',
    ]).replaceAll('High', 'Suuri'),
    Swedish: saved({}, [
      'Ämne',
      'Förfallodatum',
      'Prioritet',
      'Status',
      'Lista',
      'Anteckningar',
      '',
    ]).replaceAll('High', 'Hög'),
    German: saved({}, [
      'Betreff',
      'Fällig am',
      'Priorität',
      'Status',
      'Kategorien',
      'Notizen',
      '',
    ]).replace('Completed', 'Erledigt'),
    Spanish: saved({}, [
      'Asunto',
      'Fecha de vencimiento',
      'Prioridad',
      'Estado',
      'Proyecto',
      'Notas',
      '',
    ]).replaceAll('High', 'Alta'),
  }),
)('%s: the same as the clean file', (_, file) => {
  expect(importing(file).plan.intents).toEqual(importing(clean).plan.intents);
});

describe('dates', () => {
  test.each([
    '2027/1/15',
    '20270115',
    '2027-01-15T00:00:00Z',
    '2027-01-15 14:30',
    '15.1.2027',
    '15. 1. 2027',
    '15.01.27',
    '15-01-2027',
    '15/1/2027',
    '1/15/27',
    '1/15/2027 12:00:00 AM',
    '15.1.2027 klo 14.30',
    '15-Jan-27',
    'Friday, January 15th, 2027',
    'Freitag, 15.01.27',
    '15. tammikuuta 2027',
    '15 de enero de 2027',
    '46402',
    '15.1.',
    'Jan 15',
    '15/1',
    '15-ene',
  ])('%s', (cell) =>
    expect(dueDates([cell])).toMatchObject({ days: ['2027-01-15'], question: undefined }),
  );

  test('one date that fits only one order settles the rest', () => {
    expect(dueDates(['3/4/2027', '3/15/2027'])).toMatchObject({
      days: ['2027-03-04', '2027-03-15'],
      question: undefined,
    });
    expect(dueDates(['3/4/2027', '15/3/2027']).days[0]).toBe('2027-04-03');
  });

  test('without one, or with both kinds, it asks', () => {
    const question = { row: 2, text: '3/4/2027', dayFirst: '2027-04-03', monthFirst: '2027-03-04' };
    expect(dueDates(['3/4/2027', '5/5/2027']).question).toEqual(question);
    expect(dueDates(['3/4/2027', '3/15/2027', '15/3/2027']).question).toEqual(question);
    expect(dueDates(['3/4/2027'], { dateOrder: 'monthFirst' }).days).toEqual(['2027-03-04']);
  });

  test.each(['31.2.2027', 'soon', '27-01-15', '0000-01-01', '15-17 Jan'])(
    '%s stays in the notes',
    (cell) => {
      expect(dueDates([cell]).tasks).toMatchObject([{ dueDate: null, notes: `Due: ${cell}` }]);
    },
  );

  test.each(['None', '1/1/4501', '-'])('%s is no date', (cell) => {
    expect(dueDates([cell]).tasks).toMatchObject([{ dueDate: null, notes: null }]);
  });
});

test('a long title spills into the notes', () => {
  const long = 'word '.repeat(60).trim();
  const [{ title, notes }] = importing(`Title,Notes\n${long},More`).tasks;
  expect([title.length, notes]).toEqual([200, `${long}\n\nMore`]);
});

test('what is not imported is listed with its row', () => {
  expect(importing('Title,Status\n\n,Done\nCall,Parked,stray').plan.skipped).toEqual([
    { row: 4, reason: 'extraCells', text: 'stray' },
    { row: 3, reason: 'noTitle', text: 'Done' },
    { row: 4, reason: 'value', text: 'Status: Parked' },
  ]);
});

test('a row that names a parent is its step', () => {
  const { tasks } = importing('Name,Parent task,Completed At\nLaunch,,\nTest,Launch,2027-01-02');
  expect(tasks).toMatchObject([{ title: 'Launch', steps: ['✓ Test'] }]);
});

test('a list of one column keeps its commas, and words that could be headers', () => {
  expect(importing('Title\nCall Ann, then Bob\nPhone, email\nEmail').tasks).toMatchObject([
    { title: 'Call Ann, then Bob' },
    { title: 'Phone, email' },
    { title: 'Email' },
  ]);
});

test('columns that cannot be guessed can be named, with or without a header', () => {
  const file = 'Call Ann;15.1.2027\nEmail;16.1.2027';
  const { layout, isSure } = open(file);
  const named = withRole(withRole(withRole(layout, 1, 'title'), 0, 'title'), 1, 'dueDate');
  expect(isSure).toBe(false);
  expect(importing(file, { layout: named }).tasks).toMatchObject([
    { title: 'Email', dueDate: '2027-01-16' },
  ]);
  expect(importing(file, { layout: { ...named, hasHeader: false } }).tasks).toHaveLength(2);
});

test.each([
  'Name,Price,Stock\nBolt,2,40',
  'Date,Description,Amount\n2027-01-02,Rent,-900',
  'Dear Ann,\nthank you.',
  'Reach us by post, email, or in person, any day\nWe answer soon, as a rule\nGoodbye',
])('%j is not taken for tasks', (file) => expect(open(file).isSure).toBe(false));

test.each([
  ['encoding', 'a.csv', Buffer.from(clean, 'latin1')],
  ['encoding', 'a.csv', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
  ['encoding', 'a.csv', Buffer.from('Task\nCall', 'utf16le')],
  ['tooLarge', 'a.csv', Buffer.alloc(20 * 2 ** 20 + 1)],
  ['tooManyRows', 'a.csv', `Task\n${'Call\n'.repeat(50_001)}`],
  ['empty', 'a.csv', ''],
  ['empty', 'a.csv', 'Task,Due\n'],
  ['openQuote', 'a.csv', 'Task,Notes\nCall,"never closed\nWrite,'],
  ['workbook', 'a.xlsx', 'PK'],
  ['archive', 'a.zip', 'PK'],
  ['unrelated', 'a.pdf', '%PDF'],
  ['unrelated', 'a.json', '{"name":"x"}'],
  ['unrelated', 'a.csv', '<!doctype html>\n<title>Task</title>'],
  ['damagedBackup', 'a.json', '{"format":"fourmost-backup","version":1,"tasks":[{'],
  ['newerBackup', 'a.json', '{"format":"fourmost-backup","version":2}'],
])('refused as %s: %s', (reason, name, content) => {
  expect(() => open(content, name)).toThrow(reason);
});

test.each([
  'Title,Notes,Due,Priority,Status,Project,Assignee,Steps,Repeat,Created,Waiting for',
  'Name,Company,Email,Phone,Notes',
  'TYPE,CONTENT,PRIORITY,INDENT,DATE',
  'List Name,Title,Content,Is Check list,Due Date,Timezone,Repeat,Status,taskId,parentId',
])('whatever stands under %s, the shared rules accept the result', (top) => {
  const names = top.split(',');
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      'task',
      'note',
      '2',
      '😀'.repeat(250),
      '2027-01-15T10:00:00+0000',
      'FREQ=DAILY;INTERVAL=0',
      '[x] ',
      '▫',
      "'-",
      '99/99/99',
    ),
  );
  const row = fc.array(cell, { minLength: names.length, maxLength: names.length });
  const table = fc.array(row, { minLength: 3 });
  fc.assert(
    fc.property(table, (cells) => void importing(Papa.unparse([names, ...cells]))),
    { numRuns: 30 },
  );
});
