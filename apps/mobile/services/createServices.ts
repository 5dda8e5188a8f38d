import type { KeyValueStore } from '@fourmost/sync';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';
import { storeBilling } from '../modules/store-billing';
import { connectAi, type ConnectAi } from './ai/aiClient';
import { createApi, type Api } from './api/api';
import { createAuth, type Auth, type Login } from './auth/auth';
import type { Billing } from './billing/billing';
import { createBilling } from './billing/createBilling';
import type { Files } from './files/contract';
import { files } from './files/files';
import { haptics, type Haptics } from './haptics/haptics';
import { createInbox, type Inbox } from './inbox/inbox';
import { createLiveUpdates, type LiveUpdates } from './liveUpdates/liveUpdates';
import { network, type Network } from './network/network';
import type { Push } from './push/contract';
import { push } from './push/push';
import { loadMicrophone, type LoadMicrophone } from './recorder/recorder';
import { createSecretStore } from './secrets/secretStore';
import { deviceStore } from './storage/deviceStore';
import { createTabLock, type TabLock } from './tabLock/tabLock';
import type { Widgets } from './widgets/contract';
import { createWidgets } from './widgets/widgets';

/** Everything outside the app. An entry builds these and hands them in. */
export interface Services {
  api: Api;
  auth: Auth;
  billing: Billing;
  connectAi: ConnectAi;
  files: Files;
  haptics: Haptics;
  inbox: Inbox;
  liveUpdates: LiveUpdates;
  loadMicrophone: LoadMicrophone;
  network: Network;
  /** Null in a browser. */
  push: Push | null;
  /** Tokens and keys. A user's are cleared at sign-out and when the server answers 401. */
  secrets: KeyValueStore;
  /** Everything else that the device keeps. A user's is cleared at sign-out. */
  storage: KeyValueStore;
  tabLock: TabLock;
  /** Null in a browser. */
  widgets: Widgets | null;
  newId(): string;
  /** Accounts that Sign-in offers in one tap. */
  offeredLogins: readonly Login[];
}

export function createServices(serverUrl: string, api = createApi(serverUrl)): Services {
  return {
    api,
    auth: createAuth(api),
    billing: createBilling(api, storeBilling, openURL),
    connectAi,
    files,
    haptics,
    inbox: createInbox(api),
    liveUpdates: createLiveUpdates(serverUrl),
    loadMicrophone,
    network,
    push,
    secrets: createSecretStore(deviceStore),
    storage: deviceStore,
    tabLock: createTabLock(),
    widgets: createWidgets(deviceStore),
    newId: randomUUID,
    offeredLogins: [],
  };
}
