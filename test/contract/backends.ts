import { randomUUID } from 'node:crypto';
import type { Edit, SyncReply, SyncRequest, User } from '@fourmost/core';
import { FakeApi } from '../fakes/api';
import { startTestServer } from '../support';
import { syncBody } from '../support/edits';
import { requester } from '../support/http';

interface Backend {
  request: ReturnType<typeof requester>;
  lastCode(email: string): string;
  signUp(): Promise<{ token: string; user: User }>;
  setProUntil(user: User, until: Date): unknown;
  close(): unknown;
}

export const newEmail = () => `${randomUUID()}@example.com`;

export async function signInByCode(
  backend: Backend,
  body: { email: string; [k: string]: unknown },
) {
  await backend.request('POST', '/auth/link', { body });
  const code = backend.lastCode(body.email);
  return (await backend.request('POST', '/auth/verify', { body: { ...body, code } })).body.data;
}

async function realServer(): Promise<Backend> {
  const server = await startTestServer();
  return {
    ...server,
    lastCode: (email) => server.lastMailTo(email).code,
    signUp: () => server.createAccount(),
    setProUntil: (user, until) => server.setProUntil({ user }, until),
  };
}

async function fakeServer(): Promise<Backend> {
  const api = new FakeApi();
  const { url, close } = await api.listen();
  const backend: Backend = {
    request: requester(url),
    lastCode: (email) => api.lastCode(email)!,
    signUp: () => signInByCode(backend, { email: newEmail() }),
    setProUntil: (user, until) => api.setProUntil(user.id, until.toISOString()),
    close,
  };
  return backend;
}

/** Runs the same tests against the real server and against the in-memory fake. */
export function onBothBackends(define: (backend: Backend) => void) {
  describe.each([
    ['the server', realServer],
    ['the fake', fakeServer],
  ])('%s', (_name, start) => {
    const backend = {} as Backend;
    beforeAll(async () => void Object.assign(backend, await start()));
    afterAll(async () => void (await backend.close()));
    define(backend);
  });
}

export async function newUser(backend: Backend, { pro = false } = {}) {
  const { token, user } = await backend.signUp();
  if (pro) await backend.setProUntil(user, new Date('2100-01-01'));
  const call = (method: string, path: string, body?: unknown) =>
    backend.request(method, path, { token, body });

  /** The `data` of a call that must succeed. */
  async function ok(method: string, path: string, body?: unknown) {
    const reply = await call(method, path, body);
    expect(reply.body.error).toBeUndefined();
    return reply.body.data;
  }

  function newDevice() {
    const state = { deviceId: randomUUID(), cursor: null as string | null };
    return async (edits: Edit[] = [], overrides: Partial<SyncRequest> = {}): Promise<SyncReply> => {
      const reply = await ok('POST', '/sync', syncBody(user, { ...state, edits, ...overrides }));
      state.cursor = reply.cursor;
      return reply;
    };
  }

  return { token, user, call, ok, newDevice };
}

export const refusal = (status: number, code: string, details?: object) => ({
  status,
  body: { success: false, error: { code, ...(details && { details }) } },
});
