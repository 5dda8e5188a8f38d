import { Refusal } from '@fourmost/core';
import type { AiKey } from '../../services/ai/aiClient';
import { savedKeyRing, type KeyRing } from '../../services/ai/keyRing';
import { PROVIDER_IDS, PROVIDERS, type Provider } from '../../services/ai/providers';
import { setupChanged, type AiSetup } from '../slices/assistantSlice';
import type { AppThunk, Runtime } from '../thunk';

export function userIdOf({ account }: Runtime) {
  if (!account) throw new Refusal('UNAUTHENTICATED');
  return account.userId;
}

const keyRingOf = (runtime: Runtime) => savedKeyRing(runtime.services.secrets, userIdOf(runtime));

const readRing = async (runtime: Runtime): Promise<KeyRing> =>
  (await keyRingOf(runtime).read()) ?? { provider: null, keys: {} };

const setupOf = ({ provider, keys }: KeyRing): AiSetup => ({
  provider,
  models: Object.fromEntries(PROVIDER_IDS.map((id) => [id, keys[id]?.model])),
});

export const loadSetup = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  dispatch(setupChanged(setupOf(await readRing(runtime))));
};

/** Read for each call and then let go. By default the key of the chosen provider. */
export const readKey =
  (wanted?: Provider): AppThunk<Promise<AiKey>> =>
  async (_dispatch, _getState, runtime) => {
    const ring = await readRing(runtime);
    const provider = wanted ?? ring.provider;
    const key = provider && ring.keys[provider];
    if (!key) throw new Refusal('NOT_FOUND');
    return { provider, model: key.model, secret: key.secret };
  };

const changeRing =
  (change: (ring: KeyRing) => KeyRing): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const ring = change(await readRing(runtime));
    await keyRingOf(runtime).write(ring);
    dispatch(setupChanged(setupOf(ring)));
  };

/** For a key whose provider the user has agreed to send to. */
export const saveKey = (provider: Provider, secret: string) =>
  changeRing(({ keys }) => {
    const [model] = PROVIDERS[provider].preferredModels;
    const key = { model, consentedAt: new Date().toISOString(), ...keys[provider], secret };
    return { provider, keys: { ...keys, [provider]: key } };
  });

export const chooseProvider = (provider: Provider) =>
  changeRing((ring) => (ring.keys[provider] ? { ...ring, provider } : ring));

export const chooseModel = (provider: Provider, model: string) =>
  changeRing((ring) => {
    const key = ring.keys[provider];
    return key ? { ...ring, keys: { ...ring.keys, [provider]: { ...key, model } } } : ring;
  });

export const removeKey = (provider: Provider) =>
  changeRing((ring) => {
    const keys = { ...ring.keys };
    delete keys[provider];
    return {
      keys,
      provider: [ring.provider, ...PROVIDER_IDS].find((id) => id && keys[id]) ?? null,
    };
  });

/** The chosen provider if it takes audio, or else another one with a key that does. */
export const transcriberOf = ({ provider, models }: AiSetup) =>
  [provider, ...PROVIDER_IDS].find((id) => id && models[id] && PROVIDERS[id].transcribes) ?? null;
