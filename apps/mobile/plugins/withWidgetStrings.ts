import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { IOS_WIDGET_TEXTS, perLocale } from './nativeTexts';

const entryFor = (key: string) => ({
  extractionState: 'manual',
  localizations: perLocale((locale) => ({
    stringUnit: { state: 'translated', value: IOS_WIDGET_TEXTS[locale][key] },
  })),
});

/** The iOS widgets are a bundle of their own, and so need a string catalogue of their own. */
const withWidgetStrings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const keys = Object.keys(IOS_WIDGET_TEXTS.en);
      const strings = Object.fromEntries(keys.map((key) => [key, entryFor(key)]));
      await writeFile(
        join(mod.modRequest.projectRoot, 'targets/widgets/Localizable.xcstrings'),
        JSON.stringify({ version: '1.0', sourceLanguage: 'en', strings }, null, 2),
      );
      return mod;
    },
  ]);

export default withWidgetStrings;
