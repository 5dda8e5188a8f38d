import { indexedDbStore } from './indexedDbStore';

/** AsyncStorage would use localStorage here, which ends at 5 MB. */
export const deviceStore = indexedDbStore('fourmost');
