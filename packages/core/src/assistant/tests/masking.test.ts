import fc from 'fast-check';
import { createMask } from '../masking';

test.each([
  '+358 40 123 4567',
  '040 123 4567',
  '0401234567',
  '040\u00A0123\u00A04567',
  '(415) 555-0134',
  '415.555.0134',
  '555-0134',
  '+46 (0)70-123 45 67',
  '08–12 34 56',
  '030 / 1234 5678',
  '06.12.34.56.78',
  '+34 612 34 56 78',
  '0171 2019-2020',
  'åsa@example.se',
  "o'brien+crm@mail.example.co.uk",
  'jörg@müller.de',
  'anna(at)example.fi',
  'anna at example dot com',
])('%s goes out as a placeholder and comes back', (secret) => {
  const mask = createMask();
  const hidden = mask.hide(`Reach her on ${secret}, or tel:${secret}.`);
  expect(hidden).toMatch(/^Reach her on (\[(phone|email) 1\]), or tel:\1\.$/);
  expect(mask.reveal(hidden)).toBe(`Reach her on ${secret}, or tel:${secret}.`);
});

test.each([
  '2027-01-15',
  '15.1.2027',
  '01/15/2027',
  '12 500 €',
  '1 250 000 €',
  '$1.250.000',
  'invoice 1042',
  '2027-01-15 14:30',
  '2027-01-15, 15.1.2027, 12 500 €, invoice 1042',
  '2027-01-15 15.1.2027 12 500 € invoice 1042',
  '15.1.2027-20.1.2027',
  'klo 14.30–15.30',
  '15.10.–20.10.',
  'budget 2026-2027',
  'version 2.3, room 1204, ask @mikko',
])('%s goes out unchanged', (text) => {
  expect(createMask().hide(text)).toBe(text);
});

test.each([
  ['15.1.2027 040 123 4567', '15.1.2027 [phone 1]'],
  ['040 123 4567 2027-01-15', '[phone 1] 2027-01-15'],
  ['040 123 4567 14:30', '[phone 1] 14:30'],
  ['040 123 456 €', '[phone 1] €'],
  ['500 € 612 345 678', '500 € [phone 1]'],
  ['040 123 4567\n050 765 4321', '[phone 1]\n[phone 2]'],
])('a number beside other figures is still masked: %j', (text, hidden) => {
  expect(createMask().hide(text)).toBe(hidden);
});

test('any text comes back as it was', () => {
  const piece = fc.constantFrom(...'0123456789 +-().@a€[]', '[phone 1]', 'a@b.fi', '1.1.2027');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 60, size: 'max' }), (text) => {
      const mask = createMask();
      expect(mask.reveal(mask.hide(text))).toBe(text);
    }),
  );
});
