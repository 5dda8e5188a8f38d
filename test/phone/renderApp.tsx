import { randomUUID } from 'node:crypto';
import { ENTITIES, Refusal, type Intent, type Locale, type SignedIn } from '@fourmost/core';
import { act, configure, render, screen } from '@testing-library/react-native';
import { App } from '../../apps/mobile/App';
import { Unreachable, type Api } from '../../apps/mobile/services/api/api';
import { savedSignIn } from '../../apps/mobile/services/auth/savedSignIn';
import { createServices, type Services } from '../../apps/mobile/services/createServices';
import { FakePush } from '../../dev/mobile/FakePush';
import { FakeApi } from '../fakes/api';
import { MemoryStorage } from '../fakes/device/MemoryStorage';
import { storedPreferences } from '../support/storedPreferences';
import { setLaunchLink } from './links';

const SERVER_URL = 'https://fourmost.test';
export const LOGIN = { email: 'aino@example.com', password: 'correct horse battery' };

// A screen's module is compiled when a test first opens it.
configure({ asyncUtilTimeout: 60_000 });

/** A phone with the in-memory API behind it. Its storage outlives `launch`, as a real one's does. */
export async function createPhone({
  pro = false,
  locale = 'en' as Locale,
  intents = [] as Intent[],
  signedIn = true,
  preferences = {},
} = {}) {
  const server = new FakeApi();
  await server.request('POST', '/auth/link', { body: LOGIN });
  const body = { ...LOGIN, locale, code: server.lastCode(LOGIN.email) };
  const account: SignedIn = (await server.request('POST', '/auth/verify', { body })).body.data;
  if (pro) server.setProUntil(account.user.id, '2999-01-01T00:00:00.000Z');
  for (const { entity, id, fields } of intents) {
    await server.request('POST', `/${ENTITIES[entity].plural}`, {
      token: account.token,
      body: { id, ...fields },
    });
  }

  let isOnline = true;
  let reportOnline: (online: boolean) => void;
  let bearer: { token?: string; onRejected?(): void } = {};
  const api: Api = {
    serverUrl: SERVER_URL,
    authorize: (token, onRejected) => void (bearer = { token: token ?? undefined, onRejected }),
    async request({ method = 'GET', url, data }) {
      if (!isOnline) throw new Unreachable();
      const { body: reply } = await server.request(method, url!, {
        token: bearer.token,
        body: data,
      });
      if (reply.error?.code === 'UNAUTHENTICATED') bearer.onRejected?.();
      if (!reply.success) throw new Refusal(reply.error.code, reply.error.details);
      return reply.data;
    },
  };
  const services: Services = {
    ...createServices(SERVER_URL, api),
    liveUpdates: { listen: () => () => {} },
    network: {
      watch(listener) {
        (reportOnline = listener)(isOnline);
        return () => {};
      },
    },
    push: new FakePush(),
    widgets: null,
    secrets: new MemoryStorage(),
    storage: new MemoryStorage(new Map([storedPreferences({ locale, ...preferences })])),
    newId: randomUUID,
  };
  if (signedIn) await savedSignIn(services.secrets).write(account);
  // Expiring the token stops the engine's timers, which would keep Jest from ending.
  running.push(() => bearer.onRejected?.());

  return {
    server,
    account,
    services,
    setOnline: (online: boolean) => act(async () => reportOnline?.((isOnline = online))),
    /** What the server holds, such as `onServer('/tasks')`. */
    onServer: async (path: string) => (await server.request('GET', path, account)).body.data,
    /** Starts the app, from `link` if one is given. */
    async launch(link: string | null = null) {
      setLaunchLink(link);
      render(<App services={services} />);
      await screen.findAllByRole('heading');
    },
  };
}

const running: (() => void)[] = [];
afterEach(() => act(async () => running.splice(0).forEach((stop) => stop())));

export async function renderApp({
  link,
  services,
  ...options
}: Parameters<typeof createPhone>[0] & { link?: string; services?: Partial<Services> } = {}) {
  const phone = await createPhone(options);
  Object.assign(phone.services, services);
  await phone.launch(link);
  return phone;
}
