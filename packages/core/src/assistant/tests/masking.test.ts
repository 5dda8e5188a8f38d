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
  '09 4711',
  '020 202',
  '(09) 4711',
  '(030) - 123456',
  '+49 (0) 89 / 12 34 56 - 78',
  '08/12 34 56',
  '0480-123 45',
  '91 123 45 67',
  '612.345.678',
  '1-800-555-0134',
  '040\u2011123\u200B4567',
  '070−123 45 67',
  '040, 123, 4567',
  'nolla neljä nolla yksi kaksi kolme neljä viisi',
  'seis uno dos, tres cuatro cinco, seis siete tres',
  'five five five, twelve thirty-four',
  'Four one five. Five five five. Twelve thirty-four',
  'five five five – twelve thirty-four',
  'triple five, one two three four',
  'five five five, two thousand',
  'noll åtta, tjugoett, trettioen, arton, nitton',
  'nolla neljä nolla, yks kaks kolme, neljä viis kuus seiska',
  'eight hundred, eighteen sixty-two',
  'nolla neljäkymmentä, kaksitoista kolmekymmentäneljä viisi',
  'noll sjuttio, tolv trettiofyra femtiosex',
  'null dreißig, einundzwanzig dreizehn siebenundsechzig',
  'seiscientos doce, treinta y cuatro, veintiséis, diecisiete',
  'matti.meikäläinen(a)yritys.fi',
  'anna @ example.fi',
  'anna [at] example [dot] com',
  'jörg (at) müller (punkt) de',
  'anna.berg at example.com',
  'anna at gmail.com',
  'matti piste virtanen ät yritys piste fi',
  'åsa snabel-a exempel.se',
  'ana punto garcía arroba correo punto es',
  'anna@gmail',
  'anna@gmail,com',
  'anna\\_berg@example.se',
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
  '15-01-2027',
  '15. 1. 2027',
  '2027.01.15',
  '07.01.27',
  '07.01.27 - 20.01.27',
  '07.01.27 14:30',
  '15-20.1.2027',
  '15/10-20/10',
  '15/1 14.30',
  '15 januari 2027 14.30',
  'Jan 15 2027 9.00-10.30',
  '01/2027–03/2027',
  '20270115',
  '05.2027',
  '08.00-16',
  '2027-01-15T14:30:00+02:00',
  '1500-2000 €',
  '10 000–15 000 kr',
  '1 250 000:-',
  '1 250 000 euron kauppa',
  '1.250.000,50 EUR',
  'presupuesto 2.500.000',
  'invoice 10420077',
  'invoice #0001042',
  'lasku 2027-0042',
  'viitenumero 1234567890123',
  'Fakturanr. 4410023',
  'Rechnungs-Nr. 2027/00123',
  'RE-2027-00123',
  'factura n.º 612345678',
  'Buy tickets at vr.fi',
  'Lunch @ 12.30, 2@3.50',
  'one or two, three at most',
  'two hundred and fifty-five chairs by twenty twenty-seven',
  'due March twenty-five, twenty twenty-seven',
  'between ten thirty and eleven fifteen',
  'between two hundred and fifty and three hundred euros',
  'den femte maj tjugohundratjugosju',
  'entre ciento cincuenta y doscientos euros',
  'neunzehnhundertneunundneunzig',
  'two thousand five hundred euros',
])('%s goes out unchanged', (text) => {
  expect(createMask().hide(text)).toBe(text);
});

test.each([
  ['15.1.2027 040 123 4567', '15.1.2027 [phone 1]'],
  ['040 123 4567 2027-01-15', '[phone 1] 2027-01-15'],
  ['040 123 4567 14:30', '[phone 1] 14:30'],
  ['040 123 456 €', '[phone 1] €'],
  ['500 € 612 345 678', '500 € [phone 1]'],
  ['612 345 678 €20', '[phone 1] €20'],
  ['$50 415 555 0134', '$50 [phone 1]'],
  ['4567890 e informa', '[phone 1] e informa'],
  ['5550134 $50', '[phone 1] $50'],
  ['klo 14.30 040 123 4567', 'klo 14.30 [phone 1]'],
  ['040 123 4567, 050 765 4321', '[phone 1], [phone 2]'],
  ['Tel. 45 67 89', 'Tel. [phone 1]'],
  ['ask about the invoice 0401234567', 'ask about the invoice [phone 1]'],
  ['pizza order 555-0134', 'pizza order [phone 1]'],
  ['factura 612345678', 'factura [phone 1]'],
  ['email anna at example.com', 'email [email 1]'],
  ['040 123 4567\n050 765 4321', '[phone 1]\n[phone 2]'],
])('only the private part is masked: %j', (text, hidden) => {
  expect(createMask().hide(text)).toBe(hidden);
});

test.each([
  '0## ### ####',
  '0#-### ## ##',
  '0### / ## ## ##',
  '0##/#######-##',
  '+## ## #### ####',
  '(2##) ###-####',
  '2##.###.####',
  '2#########',
  '6## ## ## ##',
  '9#.###.##.##',
])('a number shaped %s is masked whatever its digits', (shape) => {
  const digits = fc.infiniteStream(fc.constantFrom(...'00112239'));
  const around = fc.constantFrom(
    '',
    'invoice',
    '15.1.2027',
    '14:30',
    '50 €',
    '$50',
    'kr',
    'e-post',
  );
  fc.assert(
    fc.property(digits, around, around, (stream, before, after) => {
      const number = shape.replace(/#/g, () => stream.next().value);
      expect(createMask().hide(`${before} ${number} ${after}`)).toContain(`${before} [phone 1]`);
    }),
    { numRuns: 2000, seed: 1 },
  );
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
