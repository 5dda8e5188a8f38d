import { EntityTypes, getCalendars, listEvents } from 'expo-calendar';
import { Platform } from 'react-native';
import { access, askAccess } from './calendarAccess';
import { calendarsOfAccount, shownEvents } from './deviceEvents';
import type { DeviceCalendar } from './inbox';

export const deviceCalendar: DeviceCalendar | null = {
  access,
  askAccess,
  async eventsOf(accountEmail, { from, to }) {
    if ((await access()) !== 'granted') return null;
    const calendars = calendarsOfAccount(await getCalendars(EntityTypes.EVENT), accountEmail);
    if (calendars.length === 0) return null;
    return shownEvents(await listEvents(calendars, new Date(from), new Date(to)), Platform.OS);
  },
};
