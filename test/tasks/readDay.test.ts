import { readDay } from '../../apps/mobile/components/common/day/readDay';

test.each([
  ['en', '15/01/2037', '2037-01-15'],
  ['en', ' 3/4/27 ', '2027-04-03'],
  ['en', 'March 3', '2027-03-03'],
  ['en', 'in 3 days', '2027-01-10'],
  ['fi', '15.3.', '2027-03-15'],
  ['fi', '6.1.', '2028-01-06'],
  ['fi', '6.1.2026', '2026-01-06'],
  ['sv', '2027-02-28', '2027-02-28'],
  ['de', 'Freitag', '2027-01-08'],
  ['de', '29.2.', '2028-02-29'],
  ['es', '15 de marzo', '2027-03-15'],
  ['en', '', undefined],
  ['en', '31/2', undefined],
  ['en', '1/13/2027', undefined],
  ['en', 'not tomorrow', undefined],
] as const)('in %s, "%s" is %s', (locale, typed, day) => {
  expect(readDay(typed, locale, '2027-01-07')).toBe(day);
});
