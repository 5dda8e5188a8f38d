// Lets this file import TypeScript: the theme and the plugins.
import 'tsx/cjs';
import { BRAND, paletteOf } from '@fourmost/theme';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { NATIVE_TEXTS } from './plugins/nativeTexts';

const server = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
/** Only the sign-in mail's link is claimed: the rest of the server stays in the browser. */
const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];
const english = NATIVE_TEXTS.en.ios;

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  locales: NATIVE_TEXTS,
  ios: {
    ...config.ios,
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    ...config.android,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/sign-in' },
    })),
  },
  plugins: [
    // An earlier plugin has the later word, and this one undoes part of expo-notifications.
    './plugins/withoutRemotePush.ts',
    './plugins/withLargeStorage.ts',
    './plugins/withAndroidWidgets.ts',
    './plugins/withWidgetStrings.ts',
    '@bacons/apple-targets',
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      {
        microphonePermission: english.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-calendar',
      { calendarPermission: english.NSCalendarsUsageDescription, remindersPermission: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(NATIVE_TEXTS) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND.gradient[0] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: paletteOf('light').page,
        dark: { backgroundColor: paletteOf('dark').page },
      },
    ],
  ],
});
