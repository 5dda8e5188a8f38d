import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '../../apps/mobile/services/push/push';

const mockSystem = { pending: new Map<string, any>(), lastTap: null as unknown };

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync() {},
  getAllScheduledNotificationsAsync: () => [...mockSystem.pending.values()],
  scheduleNotificationAsync: jest.fn((one) => mockSystem.pending.set(one.identifier, one)),
  cancelScheduledNotificationAsync: (id: string) => mockSystem.pending.delete(id),
  cancelAllScheduledNotificationsAsync: () => mockSystem.pending.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => mockSystem.lastTap,
  clearLastNotificationResponse: () => (mockSystem.lastTap = null),
}));

const HOUR = 3_600_000;
const on = (day: number, changes = {}) => ({
  id: `day-${day}`,
  at: new Date(2031, 0, day, 9).getTime(),
  title: 'Send the offer',
  body: 'Due today',
  path: 'due',
  ...changes,
});

test('schedules at the local hour, and touches only the reminders that changed', async () => {
  await push!.schedule([on(15), on(16), on(17), on(18)]);
  expect(mockSystem.pending.get('day-15').trigger).toEqual(
    Platform.OS === 'ios'
      ? { type: 'calendar', year: 2031, month: 1, day: 15, hour: 9, minute: 0 }
      : { type: 'date', date: new Date(2031, 0, 15, 9), channelId: 'reminders' },
  );

  const schedule = jest.mocked(Notifications.scheduleNotificationAsync).mockClear();
  const afterTravel = on(17, { at: on(17).at + 10 * HOUR });
  await push!.schedule([on(15), on(16, { title: 'Renamed' }), afterTravel]);
  expect(schedule.mock.calls.map(([{ identifier }]) => identifier)).toEqual(['day-16', 'day-17']);
  expect([...mockSystem.pending.keys()]).toEqual(['day-15', 'day-16', 'day-17']);

  await push!.clear();
  expect(mockSystem.pending.size).toBe(0);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports the tap that started the app, once', async () => {
  mockSystem.lastTap = { notification: { request: { content: { data: { path: 'review' } } } } };
  const message = await new Promise((hear) => push!.onMessage(hear));
  expect(message).toEqual({ kind: 'opened', path: 'review' });
  expect(mockSystem.lastTap).toBeNull();
});
