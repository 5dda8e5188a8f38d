import { selectorByName } from '../../apps/mobile/store/selectors/byName';

const named = (...names: string[]) => names.map((name) => ({ id: name, name }));
const people = named('Öberg', 'Zoe', 'anna', 'Ñu', 'Åsa', 'Nuria', 'Otto');
const select = selectorByName<(typeof people)[number]>((state: any) => state.people);
const order = (state: any, locale: any) =>
  select(state, locale)
    .map(({ name }) => name)
    .join(' ');

test.each([
  ['sv', 'anna Ñu Nuria Otto Zoe Åsa Öberg'],
  ['de', 'anna Åsa Ñu Nuria Öberg Otto Zoe'],
  ['es', 'anna Åsa Nuria Ñu Öberg Otto Zoe'],
])('names follow the %s alphabet', (locale, names) => {
  expect(order({ people }, locale)).toBe(names);
});

test('a list stays in order as names come and go', () => {
  order({ people }, 'fi');
  const changed = [...people.slice(4), ...named('Äijä', 'Q10', 'Q9')];
  expect(order({ people: changed }, 'fi')).toBe('Nuria Otto Q9 Q10 Åsa Äijä');
});
