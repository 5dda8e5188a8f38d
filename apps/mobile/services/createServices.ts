import type { KeyValueStore } from '@fourmost/sync';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import { storeBilling } from '../modules/store-billing';
import { createApi, type Api } from './api/api';
import { createAuth, type Auth, type Login } from './auth/auth';
import type { Billing } from './billing/billing';
import { createBilling } from './billing/createBilling';
import { haptics, type Haptics } from './haptics/haptics';
import { createInbox, type Inbox } from './inbox/inbox';
import { createLiveUpdates, type LiveUpdates } from './liveUpdates/liveUpdates';
import { network, type Network } from './network/network';
import { createSecretStore } from './secrets/secretStore';
import { deviceStore } from './storage/deviceStore';
import { createTabLock, type TabLock } from './tabLock/tabLock';

/** Everything outside the app. An entry builds these and hands them in. */
export interface Services {
  api: Api;
  auth: Auth;
  billing: Billing;
  haptics: Haptics;
  inbox: Inbox;
  liveUpdates: LiveUpdates;
  network: Network;
  /** Tokens and keys. A user's are cleared at sign-out and when the server answers 401. */
  secrets: KeyValueStore;
  /** Everything else that the device keeps. A user's is cleared at sign-out. */
  storage: KeyValueStore;
  tabLock: TabLock;
  newId(): string;
  /** Accounts that Sign-in offers in one tap. */
  offeredLogins: readonly Login[];
}

export function createServices(serverUrl: string, api = createApi(serverUrl)): Services {
  return {
    api,
    auth: createAuth(api),
    billing: createBilling(api, storeBilling, openURL),
    haptics,
    inbox: createInbox(api),
    liveUpdates: createLiveUpdates(serverUrl),
    network,
    secrets: createSecretStore(deviceStore),
    storage: deviceStore,
    tabLock: createTabLock(),
    newId: randomUUID,
    offeredLogins: [],
  };
}
