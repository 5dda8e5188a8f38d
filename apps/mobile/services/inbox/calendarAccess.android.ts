import { PermissionsAndroid } from 'react-native';
import type { CalendarAccess } from './inbox';

// expo-calendar would ask to write too, which the app does not declare, and so never be granted.
const READ = 'android.permission.READ_CALENDAR';

const ANSWERS = { granted: 'granted', denied: 'askable', never_ask_again: 'blocked' } as const;

export const access = async (): Promise<CalendarAccess> =>
  (await PermissionsAndroid.check(READ)) ? 'granted' : 'askable';

export const askAccess = async (): Promise<CalendarAccess> =>
  ANSWERS[await PermissionsAndroid.request(READ)];
