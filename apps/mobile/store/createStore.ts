import type { KeyValueStore } from '@fourmost/sync';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { Services } from '../services/createServices';
import { restoreAccount } from './account';
import { completePurchases } from './middleware/completePurchases';
import { dropRefusedApprovals } from './middleware/dropRefusedApprovals';
import { keepReminders } from './middleware/keepReminders';
import { keepWidgets } from './middleware/keepWidgets';
import { syncWhenBack } from './middleware/syncWhenBack';
import { rootReducer, type RootState } from './rootReducer';
import type { AppDispatch, Listen, Runtime } from './thunk';

/** Work that follows the state whichever screen is open. */
const LISTENERS: ((listen: Listen) => void)[] = [
  syncWhenBack,
  completePurchases,
  dropRefusedApprovals,
  keepWidgets,
  keepReminders,
];

const keepingPreferences = (storage: KeyValueStore) =>
  persistReducer<RootState>(
    {
      key: 'preferences',
      version: 1,
      whitelist: ['preferences'],
      // A preference added in a later release starts at its default.
      stateReconciler: autoMergeLevel2,
      timeout: 0,
      storage: {
        getItem: async (key: string) => (await storage.getMany([key]))[0],
        setItem: (key: string, value: string) => storage.setMany([[key, value]]),
        removeItem: (key: string) => storage.removeMany([key]),
      },
    },
    rootReducer,
  );

export function createStore(services: Services) {
  const runtime: Runtime = { services, account: null };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Runtime>({ extra: runtime });
  for (const start of LISTENERS) start(listeners.startListening);

  const store = configureStore({
    reducer: keepingPreferences(services.storage),
    middleware: (defaults) =>
      // The development checks walk every record on every action.
      defaults({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  persistStore(store, null, () => void store.dispatch(restoreAccount()));
  return store;
}
