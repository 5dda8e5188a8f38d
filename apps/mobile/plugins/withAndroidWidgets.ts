import { join } from 'node:path';
import { fonts } from '@fourmost/theme';
import {
  AndroidConfig,
  withFinalizedMod,
  withPlugins,
  withStringsXml,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';
import { NATIVE_TEXTS } from './nativeTexts';

/** Android offers every widget on the lock screen unless it opts out, and these show titles. */
const HOME_ONLY = 'home_screen|not_keyguard';

const WIDGETS = [
  { name: 'Matrix', kind: 'matrix', columns: 4, rows: 3, category: HOME_ONLY },
  { name: 'Tasks', kind: 'tasks', columns: 4, rows: 2, category: HOME_ONLY },
  { name: 'LockScreen', kind: 'lockScreen', columns: 3, rows: 1, category: 'home_screen|keyguard' },
];

const libraryOptions = {
  fonts: [fonts.medium, fonts.semibold].map((font) =>
    require.resolve(`@expo-google-fonts/poppins/${font.replace('Poppins_', '')}/${font}.ttf`),
  ),
  widgets: WIDGETS.map(({ name, kind, columns, rows }): Widget => ({
    name,
    label: `@string/${kind}_name`,
    minWidth: '140dp',
    minHeight: rows === 1 ? '56dp' : '140dp',
    targetCellWidth: columns,
    targetCellHeight: rows,
    resizeMode: 'horizontal|vertical',
    previewImage: `./widgets/previews/${kind}.png`,
  })),
};

/** The app config's `locales` adds the translations, but not these defaults. */
const withGalleryTexts: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(NATIVE_TEXTS.en.android).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** The library has no option for a widget's category, or for a translated description. */
const withProviderDetails: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const { name, kind, category } of WIDGETS) {
        const path = join(folder, `widgetprovider_${name.toLowerCase()}.xml`);
        const xml = await XML.readXMLAsync({ path });
        Object.assign((xml['appwidget-provider'] as { $: XML.XMLObject }).$, {
          'android:widgetCategory': category,
          'android:description': `@string/${kind}_description`,
        });
        await XML.writeXMLAsync({ path, xml });
      }
      return mod;
    },
  ]);

const withAndroidWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['react-native-android-widget', libraryOptions],
    withGalleryTexts,
    withProviderDetails,
  ]);

export default withAndroidWidgets;
