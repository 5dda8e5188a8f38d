import fc from 'fast-check';
import { createMatcher, matchContacts, rangesIn, snippetOf, termsOf } from '.';
import { fold } from './fold';

const matchTexts = createMatcher<[string, string?]>((texts) => texts);
const search = (query: string, ...records: [string, string?][]) =>
  matchTexts(records)(termsOf(query)).map(([title]) => title);
const marked = (text: string, query: string) =>
  rangesIn(text, termsOf(query)).map((range) => text.slice(...range));

test.each([
  ['hämäläinen', 'Mikko Hämäläinen', ['Hämäläinen']],
  ['hamalainen', 'Mikko Hämäläinen', ['Hämäläinen']],
  ['HÄMÄLÄINEN,  mikko ', 'Mikko Hamalainen', ['Mikko', 'Hamalainen']],
  ['jose', 'José Núñez'.normalize('NFD'), ['José'.normalize('NFD')]],
  ['strasse 5', 'Große Straße 5', ['Straße', '5']],
  ['gros', 'Große', ['Groß']],
  ['soren lodz', '🎉 Søren in Łódź', ['Søren', 'Łódź']],
  ['istanbul', 'İstanbul trip', ['İstanbul']],
  ["year's", 'Last year’s receipts', ['year’s']],
  ['c++ (v2', 'Learn C++ (v2)', ['C++', '(v2']],
  ['ana nan', 'Banana', ['anan']],
  ['会議', '明日の会議', ['会議']],
])('%j finds %j and marks what matched', (query, title, marks) => {
  expect(search(query, ['Other'], [title])).toEqual([title]);
  expect(marked(title, query)).toEqual(marks);
});

test('every word must be there, in any field, and none is a pattern', () => {
  expect(search('offer lena', ['Offer', 'For Lena'], ['Offer', 'For Jonas'])).toHaveLength(1);
  expect(search('.*', ['Offer'])).toEqual([]);
});

test('word starts come first, then other titles, then other fields', () => {
  const found = search('art', ['Notes', 'art'], ['Start'], ['Buy art'], ['Artist']);
  expect(found).toEqual(['Buy art', 'Artist', 'Start', 'Notes']);
});

test('what one key leaves out, taking the key back finds again', () => {
  const find = matchTexts([['cart'], ['car park'], ['cat']]);
  const typed = ['ca', 'car', 'car p', 'car', 'cart', 'cat', 'c'];
  expect(typed.map((query) => find(termsOf(query)).length)).toEqual([3, 2, 1, 2, 1, 1, 3]);
});

test('a phone number is found with or without its spaces', () => {
  const find = matchContacts([{ name: 'Aino', phone: '+358 40 123 4567' } as any]);
  for (const query of ['123 4567', '401234567', '+358401234567', '040 123']) {
    expect(find(termsOf(query))).toHaveLength(1);
  }
});

test('a record is folded once, however its list changes', () => {
  const textsOf = jest.fn(({ name }) => [name] as const);
  const match = createMatcher(textsOf);
  const [first, second] = [{ name: 'a' }, { name: 'b' }];
  match([first])(['a']);
  match([second, first])(['b']);
  expect(textsOf).toHaveBeenCalledTimes(2);
});

test('a snippet starts at a word shortly before the match', () => {
  const text = `${'Große Straße. '.repeat(5000)}The\nbudget is set. ${'More. '.repeat(50)}`;
  expect(snippetOf(text, ['budget'])).toMatch(/^…Große Straße\. The budget is set\..{60,}…$/);
  expect(snippetOf(text, ['missing'])).toBeNull();
});

test('in any text, a word that is found is marked', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'grapheme' }), (lead, query) => {
      const marks = marked(lead + query, query).map(fold);
      for (const term of termsOf(query)) expect(marks.join(' ')).toContain(term);
    }),
    { seed: 1, numRuns: 300 },
  );
});
