import {
  providerReasonOf,
  providerRefusal,
  type Grant,
  type ProviderTokens,
} from '@fourmost/core/mailbox';
import type { KeyValueStore } from '@fourmost/sync';
import type { Connection } from './connection';
import type { Relay } from './relay';

const MARGIN_SECONDS = 60;

const accessOf = ({ accessToken, expiresInSeconds }: ProviderTokens) => ({
  accessToken,
  goodUntil: Date.now() + (expiresInSeconds - MARGIN_SECONDS) * 1000,
});
type Access = Promise<ReturnType<typeof accessOf>>;

/** Refresh tokens are kept in the secret store, and access tokens only in memory. */
export class Tokens {
  private readonly access = new Map<string, Access>();

  constructor(
    private readonly relay: Relay,
    private readonly secrets: KeyValueStore,
  ) {}

  async keep(id: string, grant: Grant) {
    await this.secrets.setMany([[id, grant.refreshToken]]);
    this.access.set(id, Promise.resolve(accessOf(grant)));
  }

  /** Resolves with the refresh token that it held. */
  async forget(id: string) {
    this.access.delete(id);
    const refreshToken = await this.refreshTokenOf(id);
    await this.secrets.removeMany([id]);
    return refreshToken;
  }

  /** Makes `call` with an access token, which is renewed once if it has lapsed or is refused. */
  async withAccess<T>(connection: Connection, call: (accessToken: string) => Promise<T>) {
    const first = this.current(connection);
    const { accessToken, goodUntil } = await first;
    try {
      if (Date.now() < goodUntil) return await call(accessToken);
    } catch (thrown) {
      if (providerReasonOf(thrown) !== 'tokenRejected') throw thrown;
    }
    this.drop(connection.id, first);
    return call((await this.current(connection)).accessToken);
  }

  /** Calls that need a new token at the same time share one refresh. */
  private current(connection: Connection) {
    const held = this.access.get(connection.id);
    if (held) return held;
    const renewal = this.renew(connection);
    this.access.set(connection.id, renewal);
    renewal.catch(() => this.drop(connection.id, renewal));
    return renewal;
  }

  private drop(id: string, spent: Access) {
    if (this.access.get(id) === spent) this.access.delete(id);
  }

  private async renew({ id, provider }: Connection) {
    const refreshToken = await this.refreshTokenOf(id);
    if (!refreshToken) throw providerRefusal('grantEnded');
    const renewed = await this.relay.refresh({ provider, refreshToken });
    // Meanwhile the account may have been disconnected, or connected anew.
    if (renewed.refreshToken && (await this.refreshTokenOf(id)) === refreshToken) {
      await this.secrets.setMany([[id, renewed.refreshToken]]);
    }
    return accessOf(renewed);
  }

  private async refreshTokenOf(id: string) {
    return (await this.secrets.getMany([id]))[0];
  }
}
