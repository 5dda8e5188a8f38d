import { vocabulary } from '../cells/words';

// Headers as spreadsheets, Outlook and Google write them in our five languages, the surest first.

const TASK =
  'task, task name, task title, to do, action item, tehtävä, tehtävän nimi, uppgift, att göra, Aufgabe, Aufgabenname, tarea, nombre de la tarea';
const NAME = 'name, nimi, namn, nombre';
const DESCRIPTION = 'description, kuvaus, beskrivning, Beschreibung, descripción';
const DATE = 'date, when, päivä, päivämäärä, pvm, datum, när, wann, fecha, cuándo';
const CONTACT =
  'contact, contact name, yhteyshenkilö, kontakt, kontaktperson, Ansprechpartner, contacto';
const NOTES = `notes, note, muistiinpanot, huomautukset, lisätiedot, anteckningar, Notizen, Notiz, notas, nota,
  ${DESCRIPTION}, details, comments, comment, kommentit, kommentti,
  kommentar, kommentarer, Bemerkung, Bemerkungen, comentarios, observaciones`;

const TASK_HEADERS = {
  title: `${TASK},
    title, subject, otsikko, aihe, titel, rubrik, ämne, Betreff, título, asunto, ${NAME},
    summary, content, item, action, activity, what, toimenpide, aktivitet, Thema, actividad`,
  notes: `${NOTES}, tags, labels, tunnisteet, taggar, etiketter, Schlagwörter, etiquetas`,
  dueDate: `due date, due, due on, due at, due by, deadline, määräpäivä, eräpäivä, määräaika, takaraja,
    förfallodatum, förfallodag, förfaller, senast, fällig am, fällig, Fälligkeit, Fälligkeitsdatum,
    Frist, Termin, fecha de vencimiento, vencimiento, fecha límite, fecha de entrega, vence, plazo,
    target date, end date, slutdatum, ${DATE}`,
  important: `important, tärkeä, viktig, viktigt, wichtig, importante, priority, importance, prio,
    prioriteetti, tärkeys, prioritet, Priorität, Wichtigkeit, prioridad, importancia, starred`,
  urgent: `urgent, urgency, kiireellinen, kiireellisyys, brådskande, dringend, Dringlichkeit, urgente, urgencia`,
  status: `status, state, tila, estado, done, completed, is completed, complete, % complete, valmis,
    tehty, klar, slutförd, erledigt, hecho, hecha, completada, completado`,
  project: `project, project name, projects, list, list name, projekti, projekt, proyecto, lista, Liste,
    category, categories, luokka, luokat, kategoria, kategori, kategorier, Kategorie, Kategorien,
    categoría, categorías`,
  delegateTo: `delegate to, delegated to, assigned to, assignee, responsible, owner, vastuuhenkilö,
    delegoitu, ansvarig, tilldelad, zuständig, verantwortlich, zugewiesen an, responsable, asignado a`,
  contact: CONTACT,
  repeat: `repeat, repeats, recurrence, toisto, toistuvuus, upprepning, upprepa, Wiederholung, repetición, repetir`,
  steps: `steps, subtasks, checklist, vaiheet, alitehtävät, steg, deluppgifter, Schritte,
    Unteraufgaben, pasos, subtareas`,
  parent: `parent task, parent, päätehtävä, överordnad uppgift, übergeordnete Aufgabe, tarea principal`,
  quadrant: 'quadrant, lohko, ruta, cuadrante',
  waitingFor: 'waiting for',
  createdAt: `created at, created, created on, created time, date created, luotu, skapad, erstellt,
    erstellt am, creada, fecha de creación`,
  completedAt: `completed at, date completed, completed on, completed date, completion date,
    valmistumispäivä, slutförd den, slutfört den, erledigt am, fecha de finalización`,
  lastReviewedAt: 'last reviewed at',
  sourceRef: 'source ref',
};

const CONTACT_HEADERS = {
  name: `full name, display name, koko nimi, nombre completo, ${NAME}, ${CONTACT}`,
  firstName: 'first name, given name, first, etunimi, förnamn, Vorname, nombre de pila',
  middleName: `middle name, additional name, toinen nimi, mellannamn, weitere Vornamen, segundo nombre`,
  lastName: `last name, family name, surname, last, sukunimi, efternamn, Nachname, Familienname,
    apellidos, apellido`,
  company: `company, company name, organization name, organization, organisation, yritys, organisaatio,
    företag, Firma, Unternehmen, empresa, compañía, organización, customer, client, asiakas, kund,
    Kunde, cliente`,
  email: `email, email address, email value, primary email, work email, mail, sähköposti,
    sähköpostiosoite, e-post, e-postadress, mejl, E-Mail-Adresse, correo, correo electrónico,
    dirección de correo electrónico, dirección del correo electrónico, secondary email`,
  phone: `mobile phone, mobile, mobile number, cell, cell phone, matkapuhelin, mobiltelefon, mobil,
    mobilnummer, Handy, teléfono móvil, móvil, celular, phone, phone number, phone value, telephone,
    tel, primary phone, puhelin, puhelinnumero, puh, telefon, telefonnummer, teléfono,
    business phone, work phone, työpuhelin, telefon arbete, Telefon geschäftlich,
    teléfono del trabajo, home phone, kotipuhelin, telefon hem, Telefon privat,
    teléfono particular, other phone`,
  notes: NOTES,
};

export type TaskRole = keyof typeof TASK_HEADERS;
export type ContactRole = keyof typeof CONTACT_HEADERS;
export type Role = TaskRole | ContactRole;

export const SHEET_KINDS = ['tasks', 'contacts'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

/** What a column can be read as. */
export const ROLES = {
  tasks: Object.keys(TASK_HEADERS),
  contacts: Object.keys(CONTACT_HEADERS),
} as Record<SheetKind, Role[]>;

const LOOK_UPS = { tasks: vocabulary(TASK_HEADERS), contacts: vocabulary(CONTACT_HEADERS) };

/** Numbers and remarks do not count: "E-mail 2 Address", "Due (dd/mm)". */
export const roleOf = (kind: SheetKind, header: string) =>
  LOOK_UPS[kind](header.replace(/\d|\([^()]*\)$/g, ''));

/** Headers that say more, or less, about a sheet than their role does. */
export const hintOf = vocabulary({ task: TASK, description: DESCRIPTION, anyDate: DATE });
