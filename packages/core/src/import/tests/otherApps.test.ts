import { fixture, importing } from './importing';

describe('Todoist', () => {
  const read = () => importing(fixture('Office move.csv'), { name: 'Office move [2203].csv' });

  test('a file is a project, subtasks are steps, and comments are notes', () => {
    expect(read().tasks[0]).toMatchObject({
      title: 'Sign the lease',
      project: 'Office move',
      quadrant: 'DO_NOW',
      dueDate: '2027-01-08',
      steps: ['Read clause 4', 'Ask Päivi'],
      notes:
        'Two copies\n\nDraft attached lease.pdf https://example.com/lease\n\nAsk Päivi:\nShe is back on Monday',
    });
  });

  test('dates are read in their language, and stay in the notes when uncertain', () => {
    const { tasks, skipped } = read();
    expect(tasks.slice(1)).toMatchObject([
      {
        title: 'Order desks',
        notes: 'https://example.com/desks',
        dueDate: '2027-03-15',
        quadrant: 'PLAN',
        delegateTo: 'Mikko',
      },
      {
        dueDate: '2027-01-11',
        repeat: { unit: 'week', weekdays: [1] },
        notes: 'joka maanantai klo 9',
      },
      { important: false, repeat: { unit: 'month', interval: 2, from: 'completion' }, notes: null },
      { dueDate: null, notes: '20 Nov' },
      { dueDate: null, repeat: null, notes: 'every 3rd friday' },
    ]);
    expect(skipped).toEqual([
      'section: After the move',
      'time: joka maanantai klo 9',
      'date: 20 Nov',
      'date: every 3rd friday',
    ]);
  });
});

describe('TickTick', () => {
  const file = fixture('ticktick.csv');

  test('lists, children, checklists, zones, repeats and statuses', () => {
    expect(importing(file).tasks).toMatchObject([
      {
        project: 'Fair',
        quadrant: 'PLAN',
        dueDate: '2027-02-15',
        steps: ['Pay the deposit', '✓ Print badges'],
        notes: 'Hall B\n\nTags: sales\n\nPay the deposit:\n500 €',
        createdAt: '2026-12-01T08:00:00.000Z',
      },
      {
        project: 'Home',
        quadrant: 'LATER',
        dueDate: '2027-02-01',
        steps: ['Boots', '✓ Map'],
        notes: 'For the weekend\n\n2027-02-01 17:30',
        repeat: { unit: 'week', interval: 2, weekdays: [1, 5] },
      },
      {
        status: 'DONE',
        completedAt: '2026-12-08T18:00:00.000Z',
        repeat: null,
        notes: 'RRULE:FREQ=MONTHLY;BYDAY=2TU',
      },
      { status: 'ARCHIVED', dueDate: '2026-06-14', urgent: false },
    ]);
  });

  test("status 2 means what the file's own legend says", () => {
    expect(importing(file.replace('2 Completed', '2 Archived')).tasks[2].status).toBe('ARCHIVED');
  });

  test('a child whose parent is missing, or is itself, stays a task', () => {
    const { tasks } = importing(file.replace('"3","1"', '"3","99"').replace('"2","1"', '"2","2"'));
    expect(tasks.slice(4).map(({ title }) => title)).toEqual(['Pay the deposit', 'Print badges']);
  });
});

describe('contacts', () => {
  test('Outlook: the mobile number wins, and what has no field goes on the timeline', () => {
    const { contacts, data, skipped } = importing(fixture('contacts.csv'));
    expect(contacts).toMatchObject([
      {
        name: 'Päivi Hämäläinen',
        company: 'Kuusi Oy',
        email: 'paivi@example.com',
        phone: '+358 40 123 4567',
      },
      { name: 'José Núñez', email: null },
      { name: 'Nordlicht GmbH', email: 'info@example.de' },
    ]);
    expect(data.activity.map(({ summary }) => summary)).toEqual([
      'Met at the fair\nph@example.org\n09 123 456',
      'not an address',
    ]);
    expect(skipped).toEqual(['field: Birthday', 'email: not an address']);
  });

  test.each([
    'First Name,Last Name,Organization Name,E-mail 1 - Value,Phone 1 - Value',
    'Given Name,Family Name,Organization 1 - Name,E-mail 1 - Value,Phone 1 - Value',
    'Etunimi,Sukunimi,Yritys,Sähköpostiosoite,Matkapuhelin',
    'Förnamn,Efternamn,Företag,E-postadress,Mobiltelefon',
    'Vorname,Name,Firma,E-Mail-Adresse,Telefon geschäftlich',
    'Nombre,Apellidos,Organización,Dirección de correo electrónico,Teléfono móvil',
  ])('under %s', (header) => {
    expect(
      importing(`${header}\nJan,Jansen,Acme,jan@example.com ::: j@example.org,0123 ::: 0456`)
        .contacts,
    ).toMatchObject([
      { name: 'Jan Jansen', company: 'Acme', email: 'jan@example.com', phone: '0123' },
    ]);
  });

  test.each(['\n', '\r\n', '\r'])(
    'vCard 2.1, 3 and 4 in one file, with lines ending in %j',
    (end) => {
      const { contacts, skipped } = importing(fixture('cards.vcf').replaceAll('\n', end));
      expect(contacts).toMatchObject([
        { name: 'Åsa Ström', phone: '070 555 02' },
        { name: 'Jürgen Weiß', company: 'Weiß, Söhne & Co', email: 'juergen@example.de' },
        { name: 'Lucía Peña', phone: '+34-600-555-003' },
      ]);
      expect(skipped).toEqual(['field: BDAY']);
    },
  );

  test("Outlook's cards name a Windows character set", () => {
    const card =
      'BEGIN:VCARD\nVERSION:2.1\nFN;CHARSET=Windows-1252;QUOTED-PRINTABLE:P=E4ivi\nEND:VCARD';
    expect(importing(card).contacts).toMatchObject([{ name: 'Päivi' }]);
  });

  test('a repeated card is added once, and a damaged one does not cost the rest', () => {
    const card = 'BEGIN:VCARD\nVERSION:2.1\nFN:Ann\nORG;QUOTED-PRINTABLE:=FF\nEND:VCARD\n';
    const { contacts, skipped } = importing(`${card}${card}BEGIN:VCARD\nVERSION:3.0\nFN:Cut sh`);
    expect(contacts).toMatchObject([{ name: 'Ann', company: null }]);
    expect(new Set(skipped)).toEqual(
      new Set(['unreadable: ORG', 'unreadable: Cut sh', 'duplicate: Ann']),
    );
  });
});
