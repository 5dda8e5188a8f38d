import { indexedDbStore } from '../storage/indexedDbStore';

/** A browser has no keychain. The server's content policy keeps foreign scripts away from this. */
export const createSecretStore = () => indexedDbStore('fourmost-secrets');
