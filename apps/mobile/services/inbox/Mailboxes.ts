import { compareText, deriveId } from '@fourmost/core';
import type { ExchangeRequest } from '@fourmost/core/mailbox';
import type { KeyValueStore } from '@fourmost/sync';
import { scope, userScope } from '../storage/scope';
import { storedValue } from '../storage/storedValue';
import { NOTHING_FETCHED, storedConnection, type Connection } from './connection';
import { fetchItems } from './fetchItems';
import type { Inbox } from './inbox';
import { Tokens } from './Tokens';

interface MailboxesOptions {
  services: { inbox: Inbox; secrets: KeyValueStore; storage: KeyValueStore };
  userId: string;
  /** Once this is false, a fetch that is still under way leaves nothing on the device. */
  isSignedIn(): boolean;
  onChange?(connections: Connection[]): void;
}

/** One user's connected accounts on this device, and the last that was fetched from each. */
export class Mailboxes {
  private readonly connections = new Map<string, Connection>();
  private readonly fetches = new WeakMap<Connection, Promise<void>>();
  private readonly inbox: Inbox;
  private readonly storage: KeyValueStore;
  private readonly tokens: Tokens;

  private constructor(private readonly options: MailboxesOptions) {
    const { inbox, secrets, storage } = options.services;
    this.inbox = inbox;
    this.storage = this.ownPartOf(storage);
    this.tokens = new Tokens(inbox.relay, this.ownPartOf(secrets));
  }

  static async open(options: MailboxesOptions) {
    const mailboxes = new Mailboxes(options);
    for (const id of await mailboxes.storage.keys()) {
      const connection = await mailboxes.stored(id).read();
      if (connection) mailboxes.connections.set(id, connection);
    }
    mailboxes.report();
    return mailboxes;
  }

  /** Connects the account that gave its consent. One that was connected before is replaced. */
  async add(consent: ExchangeRequest) {
    const grant = await this.inbox.relay.exchange(consent);
    const { provider, accountEmail, scopes } = grant;
    const account = { id: deriveId(provider, accountEmail), provider, accountEmail, scopes };
    const connection: Connection = { ...account, ...NOTHING_FETCHED, state: 'CONNECTED' };
    await this.tokens.keep(account.id, grant);
    await this.save(connection);
    return connection;
  }

  /** Fetches each account whose items are at least `maxAgeMs` old. None waits for another. */
  async refresh(maxAgeMs = 0) {
    const isDue = ({ state, pausedUntil, fetchedAt, problem }: Connection) =>
      state === 'CONNECTED' &&
      pausedUntil <= Date.now() &&
      (!fetchedAt || !!problem || Math.abs(Date.now() - Date.parse(fetchedAt)) >= maxAgeMs);
    const fetches = [...this.connections.values()].filter(isDue).map((connection) => {
      const fetching = this.fetches.get(connection) ?? this.fetch(connection);
      this.fetches.set(connection, fetching);
      return fetching;
    });
    await Promise.allSettled(fetches);
  }

  /** Removes the token and the items, online or not. True if the provider ended the grant too. */
  async disconnect(connection: Connection) {
    const { id, provider } = connection;
    const revoked: Connection = { ...connection, ...NOTHING_FETCHED, state: 'REVOKED' };
    await this.save(revoked);
    const refreshToken = await this.tokens.forget(id);
    const isEnded =
      !refreshToken ||
      (await this.inbox.relay.revoke({ provider, refreshToken }).catch(() => false));
    if (this.connections.get(id) === revoked) {
      this.connections.delete(id);
      this.report();
      await this.stored(id).remove();
    }
    return isEnded;
  }

  private async fetch(connection: Connection) {
    const fetched = await fetchItems(connection, { ...this.inbox, tokens: this.tokens });
    // Disconnecting or reconnecting meanwhile outranks what was fetched.
    if (this.connections.get(connection.id) !== connection) return;
    const isExpired = fetched.state === 'EXPIRED';
    await Promise.all([this.save(fetched), isExpired && this.tokens.forget(connection.id)]);
  }

  private save(connection: Connection) {
    this.connections.set(connection.id, connection);
    this.report();
    return this.stored(connection.id).write(connection);
  }

  private report() {
    if (!this.options.isSignedIn()) return;
    const connections = [...this.connections.values()];
    this.options.onChange?.(
      connections.sort((a, b) => compareText(a.accountEmail, b.accountEmail)),
    );
  }

  private stored(id: string) {
    return storedValue(this.storage, id, storedConnection);
  }

  private ownPartOf(store: KeyValueStore): KeyValueStore {
    const part = scope(userScope(store, this.options.userId), 'inbox');
    return {
      ...part,
      setMany: async (entries) => (this.options.isSignedIn() ? part.setMany(entries) : undefined),
    };
  }
}
