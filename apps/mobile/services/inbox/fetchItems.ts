import { addDays, dateOf, dayOf, mondayOf, Refusal } from '@fourmost/core';
import type { TimeSpan } from '@fourmost/core/mailbox';
import { NOTHING_FETCHED, type Connection } from './connection';
import type { Inbox } from './inbox';
import { problemOf } from './problems';
import type { Tokens } from './Tokens';

interface Sources extends Pick<Inbox, 'relay' | 'deviceCalendar'> {
  tokens: Tokens;
}

/** This week and the next, with a margin for all-day events of a calendar in another time zone. */
function fortnight(): TimeSpan {
  const monday = mondayOf(dayOf(Date.now()));
  const noonIn = (days: number) => dateOf(addDays(monday, days)).toISOString();
  return { from: noonIn(-1), to: noonIn(14) };
}

async function fetchMail(connection: Connection, { relay, tokens }: Sources) {
  const { provider, accountEmail, scopes } = connection;
  if (!scopes.includes('mail')) return [];
  const known = new Map(connection.mail.map(({ id, header }) => [id, header]));
  const listed = await tokens.withAccess(connection, (accessToken) =>
    relay.listMail({ provider, accessToken, accountEmail, knownIds: [...known.keys()] }),
  );
  return listed.flatMap(({ id, isUnread, header = known.get(id) }) =>
    header ? [{ id, isUnread, header }] : [],
  );
}

async function fetchEvents(connection: Connection, { relay, tokens, deviceCalendar }: Sources) {
  const { provider, accountEmail, scopes } = connection;
  if (!scopes.includes('calendar')) return [];
  const span = fortnight();
  const onDevice = await deviceCalendar?.eventsOf(accountEmail, span).catch(() => null);
  if (onDevice) return onDevice;
  return tokens.withAccess(connection, (accessToken) =>
    relay.listEvents({ provider, accessToken, ...span }),
  );
}

/** The connection after a fetch. Whichever of mail and events fails keeps what it had. */
export async function fetchItems(connection: Connection, sources: Sources): Promise<Connection> {
  const failures: unknown[] = [];
  const noteFailure = (thrown: unknown) => void failures.push(thrown);
  const [mail, events] = await Promise.all([
    fetchMail(connection, sources).catch(noteFailure),
    fetchEvents(connection, sources).catch(noteFailure),
  ]);

  const problems = failures.map(problemOf);
  // Revoked access looks just like expired access, so the items go in both cases.
  if (problems.includes('grantEnded')) {
    return { ...connection, ...NOTHING_FETCHED, state: 'EXPIRED' };
  }

  const waits = failures.map((thrown) =>
    thrown instanceof Refusal ? (thrown.error.details?.retryAfterSeconds ?? 0) : 0,
  );
  const waitMs = Math.max(0, ...waits) * 1000;
  const isStale =
    (!mail && connection.mail.length > 0) || (!events && connection.events.length > 0);
  return {
    ...connection,
    mail: mail ?? connection.mail,
    events: events ?? connection.events,
    fetchedAt:
      isStale || failures.length === connection.scopes.length
        ? connection.fetchedAt
        : new Date().toISOString(),
    problem: problems[0] ?? null,
    pausedUntil: waitMs && Date.now() + waitMs,
  };
}
