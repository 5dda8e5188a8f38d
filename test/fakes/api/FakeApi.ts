import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import {
  ENTITIES,
  ERRORS,
  ITEM_ENTITIES,
  MAX_REQUEST_BYTES,
  Refusal,
  type ApiReply,
} from '@fourmost/core';
import { parseItemId } from '@fourmost/core/protocol';
import type { FakeAccount, FakeOptions } from './FakeAccount';
import { FakeAuth, type Session } from './FakeAuth';

interface Call {
  session: Session;
  account: FakeAccount;
  body: unknown;
  query: unknown;
  id: string;
}
type Routes = Record<string, (call: Call) => unknown>;

const itemRoutes = ITEM_ENTITIES.map((entity): Routes => {
  const path = `/${ENTITIES[entity].plural}`;
  return {
    [`GET ${path}`]: ({ account, query }) => account.list(entity, query),
    [`GET ${path}/:id`]: ({ account, id }) => account.find(entity, id),
    [`POST ${path}`]: ({ account, body }) => account.write({ entity, op: 'create', body }),
    [`PATCH ${path}/:id`]: ({ account, id, body }) =>
      account.write({ entity, op: 'update', id, body }),
    [`DELETE ${path}/:id`]: ({ account, id }) => account.write({ entity, op: 'delete', id }),
  };
}).reduce((all, routes) => ({ ...all, ...routes }));

function parseBody(json: string) {
  if (Buffer.byteLength(json) > MAX_REQUEST_BYTES) throw new Refusal('TOO_LARGE');
  try {
    return json ? JSON.parse(json) : undefined;
  } catch {
    throw new Refusal('INVALID');
  }
}

/** The API's routes in memory, on the same rules as the server. */
export class FakeApi {
  private readonly auth: FakeAuth;

  private readonly openRoutes: Record<string, (body: unknown) => unknown> = {
    'POST /auth/link': (body) => this.auth.sendCode(body),
    'POST /auth/verify': (body) => this.auth.verify(body),
    'POST /auth/login': (body) => this.auth.logIn(body),
  };

  private readonly signedInRoutes: Routes = {
    ...itemRoutes,
    'POST /sync': ({ account, body }) => account.sync(body),
    'POST /auth/logout': ({ account, session }) => void this.auth.signOut(account, session.id),
    'GET /account': ({ account }) => account.user,
    'PATCH /account': ({ account, body }) =>
      account.write({ entity: 'user', op: 'update', id: account.id, body }),
    'DELETE /account': ({ account }) => this.auth.erase(account),
    'GET /account/devices': ({ session }) => this.auth.devicesBeside(session),
    'DELETE /account/devices/:id': ({ account, id }) => {
      if (this.auth.signOut(account, id) === 0) throw new Refusal('NOT_FOUND');
    },
  };

  constructor(options: FakeOptions = {}) {
    this.auth = new FakeAuth(options);
  }

  /** The code in the last mail to this address. */
  lastCode(email: string) {
    return this.auth.lastCode(email);
  }

  setProUntil(userId: string, until: string | null) {
    this.auth.accounts.find(({ id }) => id === userId)!.setProUntil(until);
  }

  /** `path` may leave out `/api`. */
  async request(
    method: string,
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ) {
    const { status, reply } = await this.answer(method, path, token, JSON.stringify(body) ?? '');
    return { status, body: JSON.parse(JSON.stringify(reply)) };
  }

  /** Serves the same on a free loopback port. */
  async listen() {
    const server = createServer(async (request, response) => {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const { status, reply } = await this.answer(
        request.method!,
        request.url!,
        token,
        await text(request),
      );
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      async close() {
        server.close().closeAllConnections();
        await once(server, 'close');
      },
    };
  }

  private async answer(
    method: string,
    path: string,
    token: string | undefined,
    json: string,
  ): Promise<{ status: number; reply: ApiReply<unknown> }> {
    const [pathname, search] = path.replace(/^\/api/, '').split('?');
    const route = `${method.toUpperCase()} ${pathname}`;
    try {
      const query = Object.fromEntries(new URLSearchParams(search));
      const data = (await this.dispatch(route, token, json, query)) ?? null;
      const isCreate = route.startsWith('POST') && route in itemRoutes;
      return { status: isCreate ? 201 : 200, reply: { success: true, data } };
    } catch (thrown) {
      if (!(thrown instanceof Refusal)) throw thrown;
      const { error } = thrown;
      return { status: ERRORS[error.code].status, reply: { success: false, error } };
    }
  }

  private dispatch(route: string, token: string | undefined, json: string, query: unknown) {
    if (route in this.openRoutes) return this.openRoutes[route](parseBody(json));
    const isExact = route in this.signedInRoutes;
    const handle = this.signedInRoutes[isExact ? route : route.replace(/[^/]+$/, ':id')];
    if (!handle) throw new Refusal('NOT_FOUND');
    const session = this.auth.sessionOf(token);
    const id = isExact ? '' : parseItemId(route.split('/').at(-1));
    return handle({ session, account: session.account, body: parseBody(json), query, id });
  }
}
