import { readTitle, withoutPhrases } from '..';
import { PHRASES } from './phrases';

const projects = [
  'Website redesign',
  'Home',
  'Home office',
  'Kesämökki',
  'Q1 sales',
  'Q1 hiring',
  '12 Main Street',
  'Friday club',
  'Audit (2027)',
].map((name) => ({ id: name, name }));

function read(text, locale = 'en', today = '2027-01-07') {
  const phrases = readTitle(text, { locale, today, projects });
  const title = withoutPhrases(text, phrases);
  return Object.assign({ title }, ...phrases.map(({ fields }) => fields));
}

describe.each(Object.entries(PHRASES))('in %s', (locale, lines) => {
  test.each(lines.trim().split(/\n\s*/))('%s', (line) => {
    const [marked, due, rule] = line.split(' | ');
    const { title, dueDate, repeat } = read(marked.replace(/[[\]]/g, ''), locale);

    expect({
      title,
      dueDate,
      rule: repeat && `${repeat.interval} ${repeat.unit} ${repeat.weekdays.join('')}`.trim(),
    }).toEqual({
      title: marked.replace(/ ?\[.*?\]/g, '').trim(),
      dueDate: due?.padStart(10, '2027-'),
      rule,
    });
  });
});

test.each([
  ['Fix the menu #Website redesign', 'Fix the menu', 'Website redesign'],
  ['Fix #website-redesign menu', 'Fix menu', 'Website redesign'],
  ['#website fix the menu', 'fix the menu', 'Website redesign'],
  ['Paint #home', 'Paint', 'Home'],
  ['Paint #homeoffice', 'Paint', 'Home office'],
  ['Paint #kesamokki', 'Paint', 'Kesämökki'],
  ['Book a room #Friday club', 'Book a room', 'Friday club'],
  ['Receipts #Audit (2027)', 'Receipts', 'Audit (2027)'],
])('%s names a project', (text, title, projectId) => {
  expect(read(text)).toEqual({ title, projectId });
});

test.each(['Plan #q1', 'Close #12', 'Learn C# home', 'Tag #web', 'See example.com/#home'])(
  '%s names no project for certain',
  (title) => expect(read(title)).toEqual({ title }),
);

test('a weekday still ends the title when only a project follows', () => {
  expect(read('Paint Monday #home')).toEqual({
    title: 'Paint',
    dueDate: '2027-01-11',
    projectId: 'Home',
  });
});

test.each([
  ['Tomorrow: call Ann', 'call Ann'],
  ['Call Ann - tomorrow', 'Call Ann'],
  ['Call Ann (tomorrow) about tax', 'Call Ann about tax'],
  ['Call Ann tomorrow, then Bob', 'Call Ann, then Bob'],
  ['tomorrow', 'tomorrow'],
  ['tomorrow #home', 'tomorrow #home'],
])('%s leaves the title %s', (text, title) => expect(read(text).title).toBe(title));

test('dates run over the end of a month and of a year', () => {
  expect(read('Pay in a month', 'en', '2027-01-31').dueDate).toBe('2027-02-28');
  expect(read('Pay by 5 Jan', 'en', '2027-12-20').dueDate).toBe('2028-01-05');
  expect(read('Pay next month', 'en', '2027-12-20').dueDate).toBe('2028-01-01');
});
