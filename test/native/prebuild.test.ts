import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES, QUADRANTS } from '@fourmost/core';
import { prebuild } from './prebuild';

const APP_GROUP = 'group.app.fourmost';
const MAIN = 'android/app/src/main';

let built: Awaited<ReturnType<typeof prebuild>>;
beforeAll(async () => {
  built = await prebuild({
    EXPO_PUBLIC_API_URL: 'https://fourmost.example',
    APPLE_TEAM_ID: 'ABCDE12345',
  });
}, 300_000);
afterAll(() => built?.remove());

const read = (file: string) => readFileSync(join(built.app, file), 'utf8');
const found = (file: string, pattern: RegExp) =>
  [...read(file).matchAll(pattern)].map(([, capture]) => capture);

describe('the iOS project', () => {
  test('embeds the widgets, for every iOS version that the app runs on', () => {
    const project = 'ios/Fourmost.xcodeproj/project.pbxproj';
    expect(read(project)).toContain('widgets.appex in Embed Foundation Extensions');
    expect(read(project)).toContain('PRODUCT_BUNDLE_IDENTIFIER = app.fourmost.widgets;');
    expect(read(project)).toContain('DEVELOPMENT_TEAM = ABCDE12345;');
    expect(new Set(found(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g)).size).toBe(1);
  });

  test('shares one app group with the widgets, which have their colours', () => {
    expect(read('ios/Fourmost/Fourmost.entitlements')).toContain(APP_GROUP);
    expect(read('ios/.targets/widgets/generated.entitlements')).toContain(APP_GROUP);
    expect(read('targets/widgets/Snapshot.swift')).toContain(`suiteName: "${APP_GROUP}"`);
    for (const color of [...QUADRANTS, 'muted', '$accent', '$widgetBackground']) {
      expect(read(`targets/widgets/Assets.xcassets/${color}.colorset/Contents.json`)).toContain(
        'dark',
      );
    }
  });

  test('opens its own links and the sign-in mail’s', () => {
    expect(read('ios/Fourmost/Info.plist')).toContain('<string>fourmost</string>');
    expect(read('ios/Fourmost/Fourmost.entitlements')).toContain('applinks:fourmost.example');
  });

  test('asks only for what it uses', () => {
    // The development launcher takes the local network out of a release when that is built.
    expect(found('ios/Fourmost/Info.plist', /<key>NS(\w+)UsageDescription/g)).toEqual([
      'CalendarsFullAccess',
      'Calendars',
      'LocalNetwork',
      'Microphone',
    ]);
    expect(read('ios/Fourmost/Info.plist')).not.toContain('UIBackgroundModes');
    expect(read('ios/Fourmost/Fourmost.entitlements')).not.toContain('aps-environment');
  });

  test('has every text that the widgets name', () => {
    const named = readdirSync(join(built.app, 'targets/widgets'))
      .filter((file) => file.endsWith('.swift'))
      .flatMap((file) => found(`targets/widgets/${file}`, /Text\("(.+?)"\)/g));
    const { strings } = JSON.parse(read('targets/widgets/Localizable.xcstrings'));
    expect(new Set(Object.keys(strings))).toEqual(new Set(named));
    expect(Object.keys(strings.matrix_name.localizations)).toEqual(LOCALES);
  });
});

describe('the Android project', () => {
  const manifest = `${MAIN}/AndroidManifest.xml`;

  test('has three widgets, and keeps those with titles off the lock screen', () => {
    const categories = found(manifest, /<receiver android:name="\.widget\.(\w+)"/g).map((name) => [
      name,
      ...found(`${MAIN}/res/xml/widgetprovider_${name!.toLowerCase()}.xml`, /Category="(.+?)"/g),
    ]);
    expect(categories).toEqual([
      ['Matrix', 'home_screen|not_keyguard'],
      ['Tasks', 'home_screen|not_keyguard'],
      ['LockScreen', 'home_screen|keyguard'],
    ]);
  });

  test('opens its own links and the sign-in mail’s', () => {
    expect(read(manifest)).toContain('<data android:scheme="fourmost"/>');
    expect(read(manifest)).toContain('android:host="fourmost.example" android:path="/sign-in"');
  });

  test('asks only for what it uses', () => {
    expect(
      found(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?! tools:node)/g),
    ).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'READ_CALENDAR', 'RECORD_AUDIO', 'VIBRATE']);
  });

  test('has an adaptive icon and room for a large account', () => {
    const layers = found(
      `${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`,
      /<(\w+) android:drawable/g,
    );
    expect(layers).toEqual(['background', 'foreground', 'monochrome']);
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
  });
});

test.each([
  'ios/Fourmost/Supporting/*.lproj/InfoPlist.strings',
  `${MAIN}/res/values-b+*/strings.xml`,
])('%s is translated into every language', (files) => {
  const texts = LOCALES.map((locale) => read(files.replace('*', locale)));
  expect(new Set(texts).size).toBe(LOCALES.length);
});
