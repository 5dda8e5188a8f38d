import {
  getCalendarPermissions,
  requestCalendarPermissions,
  type PermissionResponse,
} from 'expo-calendar';
import type { CalendarAccess } from './inbox';

function accessOf({ granted, canAskAgain }: PermissionResponse): CalendarAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const access = async () => accessOf(await getCalendarPermissions());

export const askAccess = async () => accessOf(await requestCalendarPermissions());
