import { importing, open } from './importing';

test.each([
  'What;Who;Deadline;Prio;Done?\nCall;Ann;15 Jan;High 🔥;✔️',
  'Mitä;Kuka;Milloin;Tärkeys;Tehty\nCall;Ann;15.1;1 - Korkea;K',
  'Vad;Vem;Klart senast;Prio;Klart\nCall;Ann;15/1;Hög;Ja',
  'Was;Wer;Bis wann;Prio;% erledigt\nCall;Ann;15.01.;A;1,000',
  'Qué;Quién;Para cuándo;Prioridad;¿Hecho?\nCall;Ann;15-ene;Alta;Sí',
  'Item;Description;Owner;Due;Prio;Status;Done\n1;Call;Ann;46402;!;Deferred;x',
])('%j', (file) => {
  expect(importing(file).tasks).toMatchObject([
    {
      title: 'Call',
      delegateTo: 'Ann',
      dueDate: '2027-01-15',
      important: true,
      status: 'DONE',
      notes: null,
    },
  ]);
});

test.each(['50% done', '1/2 done', 'Not done', '0,500'])('%s leaves a task open', (status) => {
  expect(importing(`Task;Status\nCall;${status}`).tasks).toMatchObject([{ status: 'OPEN' }]);
});

test('a completion date is the deadline in a sheet that has no other', () => {
  expect(importing('Tarea;Fecha de finalización\nOferta;25/01/2027').tasks).toMatchObject([
    { status: 'OPEN', dueDate: '2027-01-25' },
  ]);
});

test("the first of Outlook's categories is the project", () => {
  expect(importing('Subject,Categories\nCall,Sales;Key accounts').tasks).toMatchObject([
    { project: 'Sales', notes: 'Categories: Sales;Key accounts' },
  ]);
});

test('a typed list needs only the word that it is one, and loses its bullets', () => {
  const list = '- Buy milk\n- [x] Call Ann, then Bob';
  expect(open(list).isSure).toBe(false);
  expect(importing(list).tasks).toMatchObject([
    { title: 'Buy milk', status: 'OPEN' },
    { title: 'Call Ann, then Bob', status: 'DONE' },
  ]);
});

test('a contact keeps both surnames, and gets no number that the spreadsheet rounded', () => {
  const { contacts, skipped } = importing(
    'Nombre;Apellido 1;Apellido 2;Tfno.;Email\nJosé;Núñez;Gil;3,46001E+11;j@example.es g@example.es',
  );
  expect(contacts).toMatchObject([{ name: 'José Núñez Gil', email: 'j@example.es', phone: null }]);
  expect(skipped).toEqual(['phone: 3,46001E+11']);
});
