import type { Push } from './contract';

/** Loaded on first use, which keeps expo-notifications out of the app's start. */
const load = async () => (await import('./localNotifications')).localNotifications;

export const push: Push | null = {
  register: async () => (await load()).register(),
  isAllowed: async () => (await load()).isAllowed(),
  schedule: async (reminders) => (await load()).schedule(reminders),
  clear: async () => (await load()).clear(),
  onMessage(listener) {
    const listening = load().then((loaded) => loaded.onMessage(listener));
    return () => void listening.then((stop) => stop());
  },
};
