import type { KeyValueStore } from '@fourmost/sync';
import { randomUUID } from 'expo-crypto';
import { createApi, type Api } from './api/api';
import { createAuth, type Auth, type Login } from './auth/auth';
import { haptics, type Haptics } from './haptics/haptics';
import { createLiveUpdates, type LiveUpdates } from './liveUpdates/liveUpdates';
import { network, type Network } from './network/network';
import { createSecretStore } from './secrets/secretStore';
import { deviceStore } from './storage/deviceStore';

/** Everything outside the app. An entry builds these and hands them in. */
export interface Services {
  api: Api;
  auth: Auth;
  haptics: Haptics;
  liveUpdates: LiveUpdates;
  network: Network;
  /** Tokens and keys. A user's are cleared at sign-out and when the server answers 401. */
  secrets: KeyValueStore;
  /** Everything else that the device keeps. A user's is cleared at sign-out. */
  storage: KeyValueStore;
  newId(): string;
  /** Accounts that Sign-in offers in one tap. */
  offeredLogins: readonly Login[];
}

export function createServices(serverUrl: string): Services {
  const api = createApi(serverUrl);
  return {
    api,
    auth: createAuth(api),
    haptics,
    liveUpdates: createLiveUpdates(serverUrl),
    network,
    secrets: createSecretStore(deviceStore),
    storage: deviceStore,
    newId: randomUUID,
    offeredLogins: [],
  };
}
