import { vocabulary } from '../cells/words';

// Headers as spreadsheets, Outlook and Google write them in our five languages, the surest first.

const TASK = `task, task name, task title, to do, action item, card name, tehtävä, tehtävän nimi, uppgift,
  att göra, Aufgabe, Aufgabenname, tarea, nombre de la tarea`;
/** These also stand as a title above a table. */
const TASK_LIST = `tasks, to dos, to do list, tehtävät, tehtävälista, uppgifter, Aufgaben, Aufgabenliste,
  tareas, pendientes`;
const NAME = 'name, nimi, namn, nombre';
const DESCRIPTION = `description, task description, card description, kuvaus, tehtävän kuvaus, beskrivning,
  Beschreibung, Aufgabenbeschreibung, descripción`;
const DATE = 'date, when, päivä, päivämäärä, pvm, milloin, datum, när, wann, fecha, cuándo';
const FINISH_DATE = `completion date, valmistumispäivä, valmistumispäivämäärä, Abschlussdatum,
  fecha de finalización`;
const CATEGORIES = 'categories, luokat, kategorier, Kategorien, categorías';
const CONTACT = `contact, contact name, contact person, yhteyshenkilö, kontakt, kontaktperson,
  Ansprechpartner, contacto, persona de contacto`;
const NOTES = `notes, note, muistiinpanot, huomautukset, lisätiedot, anteckningar, Notizen, Notiz, notas, nota,
  ${DESCRIPTION}, details, comments, comment, kommentit, kommentti,
  kommentar, kommentarer, Bemerkung, Bemerkungen, comentarios, observaciones`;

const TASK_HEADERS = {
  title: `${TASK},
    title, subject, otsikko, aihe, titel, rubrik, ämne, Betreff, título, asunto, ${NAME},
    ${TASK_LIST}, summary, content, action, activity, what, item, toimenpide, mitä, asia, aktivitet,
    åtgärd, vad, Tätigkeit, Maßnahme, was, Thema, actividad, acción, qué`,
  notes: `${NOTES}, tags, labels, tunnisteet, taggar, etiketter, Schlagwörter, etiquetas`,
  dueDate: `due date, due, due on, due at, due by, deadline, määräpäivä, eräpäivä, määräaika, takaraja,
    förfallodatum, förfallodag, förfaller, senast, fällig am, fällig, Fälligkeit, Fälligkeitsdatum,
    Frist, Termin, fecha de vencimiento, vencimiento, fecha límite, fecha de entrega, vence, plazo,
    target date, end date, finish date, by when, DL, mihin mennessä, klart senast, slutdatum, bis wann,
    bis, zu erledigen bis, Enddatum, para cuándo, fecha de fin, fecha fin, ${DATE}`,
  important: `important, tärkeä, viktig, viktigt, wichtig, importante, priority, importance, prio,
    prioriteetti, tärkeys, prioritet, Priorität, Wichtigkeit, prioridad, importancia, starred`,
  urgent: `urgent, urgency, kiireellinen, kiireellisyys, brådskande, dringend, Dringlichkeit, urgente, urgencia`,
  status: `status, state, tila, estado, done, completed, is completed, complete, % complete, valmis,
    tehty, klar, klart, slutförd, erledigt, hecho, hecha, completada, completado, progress, due complete,
    archived, % done, % valmiina, % färdigt, % klart, % erledigt, % completado`,
  project: `project, project name, projects, projekti, projekt, proyecto, board name, list, list name,
    lista, Liste, bucket name, category, luokka, kategoria, kategori, Kategorie, categoría, ${CATEGORIES}`,
  delegateTo: `delegate to, delegated to, assigned to, assignee, responsible, owner, vastuuhenkilö,
    delegoitu, ansvarig, tilldelad, zuständig, verantwortlich, zugewiesen an, responsable, asignado a,
    who, kuka, vastuu, tekijä, vem, wer, quién`,
  contact: CONTACT,
  repeat: `repeat, repeats, recurrence, toisto, toistuvuus, upprepning, upprepa, Wiederholung, repetición, repetir`,
  steps: `steps, subtasks, checklist, checklist items, vaiheet, alitehtävät, steg, deluppgifter, Schritte,
    Unteraufgaben, pasos, subtareas`,
  parent: `parent task, parent, päätehtävä, överordnad uppgift, übergeordnete Aufgabe, tarea principal`,
  quadrant: 'quadrant, lohko, ruta, cuadrante',
  waitingFor: 'waiting for',
  createdAt: `created at, created, created on, created time, created date, date created, luotu, skapad,
    erstellt, erstellt am, creada, fecha de creación`,
  completedAt: `completed at, date completed, completed on, completed date, slutförd den, slutfört den,
    erledigt am, ${FINISH_DATE}`,
  lastReviewedAt: 'last reviewed at',
  sourceRef: 'source ref',
};

const CONTACT_HEADERS = {
  name: `full name, display name, koko nimi, nombre completo, ${NAME}, ${CONTACT}`,
  firstName: 'first name, given name, first, etunimi, förnamn, Vorname, nombre de pila',
  middleName: `middle name, additional name, toinen nimi, mellannamn, weitere Vornamen, segundo nombre`,
  lastName: `last name, family name, surname, last, sukunimi, efternamn, Nachname, Familienname,
    apellidos, apellido, primer apellido, segundo apellido`,
  company: `company, company name, organization name, organization, organisation, yritys, organisaatio,
    företag, Firma, Unternehmen, empresa, compañía, organización, customer, client, asiakas, kund,
    Kunde, cliente, customer name, client name, account name, yrityksen nimi, företagsnamn, Firmenname`,
  email: `email, email address, email value, primary email, work email, mail, sähköposti,
    sähköpostiosoite, e-post, e-postadress, mejl, E-Mail-Adresse, correo, correo electrónico,
    dirección de correo electrónico, dirección del correo electrónico, secondary email`,
  phone: `mobile phone, mobile, mobile number, cell, cell phone, matkapuhelin, mobiltelefon, mobil,
    mobilnummer, Handy, teléfono móvil, móvil, celular, phone, phone number, phone value, telephone,
    tel, phone no, tel no, telephone number, primary phone, puhelin, puhelinnumero, puh, puh nro, telefon,
    telefonnummer, tel nr, tfn, teléfono, número de teléfono, tfno, tlf,
    business phone, work phone, työpuhelin, telefon arbete, arbetstelefon, Telefon geschäftlich,
    teléfono del trabajo, home phone, kotipuhelin, telefon hem, hemtelefon, Telefon privat,
    teléfono particular, company main phone, Telefon Firma, other phone, muu puhelin, annan telefon,
    weiteres Telefon, otro teléfono`,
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
export const hintOf = vocabulary({
  task: TASK,
  description: DESCRIPTION,
  anyDate: DATE,
  finishDate: FINISH_DATE,
  categories: CATEGORIES,
});
