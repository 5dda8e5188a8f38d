/** The storage entry of a device with these preferences, past the introduction. */
export const storedPreferences = (preferences: object): [key: string, value: string] => [
  'persist:preferences',
  JSON.stringify({
    preferences: JSON.stringify({ onboarded: true, ...preferences }),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  }),
];
