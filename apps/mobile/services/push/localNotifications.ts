import type { Reminder } from '@fourmost/core/reminders';
import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { Platform } from 'react-native';
import type { Push } from './contract';

const CHANNEL = 'reminders';
const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function nameChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18next.t('reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** iOS can follow the local clock across time zones. Android takes only an instant. */
function triggerAt(time: number): Notifications.NotificationTriggerInput {
  const date = new Date(time);
  if (Platform.OS === 'android') return { type: DATE, date, channelId: CHANNEL };
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: 0,
  };
}

const isFor = ({ identifier, content }: Notifications.NotificationRequest, reminder: Reminder) =>
  identifier === reminder.id &&
  content.title === reminder.title &&
  content.body === reminder.body &&
  content.data?.path === reminder.path &&
  content.data.at === reminder.at;

export const localNotifications: Push = {
  async register() {
    // Android asks only on behalf of an app that has a channel.
    await nameChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  onMessage(listener) {
    function reportTap(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener({ kind: 'opened', path });
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => listener({ kind: 'arrived' })),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async schedule(reminders) {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    const outdated = pending.filter((request) => !reminders.some((one) => isFor(request, one)));
    const missing = reminders.filter((one) => !pending.some((request) => isFor(request, one)));

    for (const { identifier } of outdated) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (missing.length > 0) await nameChannel();
    for (const { id, at, title, body, path } of missing) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { path, at } },
        trigger: triggerAt(at),
      });
    }
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
