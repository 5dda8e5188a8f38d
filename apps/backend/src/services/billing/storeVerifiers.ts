import type { BillingSettings } from '../../config/billing.settings';
import { APP_STORE, appStoreVerifier } from './appStore.verifier';
import { PLAY, playVerifier } from './play.verifier';
import type { Verifiers } from './verifier';

/** A verifier for each store that the settings hold a key for. */
export function storeVerifiers(
  settings: BillingSettings,
  hosts = { apple: APP_STORE, google: PLAY },
) {
  const {
    STORE_APP_ID: appId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_PRIVATE_KEY: appleKey,
    PLAY_CLIENT_EMAIL: clientEmail,
    PLAY_PRIVATE_KEY: playKey,
  } = settings;
  const verifiers: Verifiers = {};
  if (issuerId && keyId && appleKey) {
    verifiers.apple = appStoreVerifier(
      { appId, issuerId, keyId, privateKey: appleKey },
      hosts.apple,
    );
  }
  if (clientEmail && playKey) {
    verifiers.google = playVerifier({ appId, clientEmail, privateKey: playKey }, hosts.google);
  }
  return verifiers;
}
