import { join } from 'node:path';
import type { Locale } from '@fourmost/core';
import { test } from '../browser/fixtures';
import { allScenes, play } from '../scenes/scene';

const SETTLE_MS = 400;
const THEMES = (['light', 'dark'] as const).filter(
  (theme) => theme === (process.env.THEME ?? theme),
);

for (const scene of allScenes()) {
  test(scene.name, async ({ page, server, openApp, locale }, { project }) => {
    await play(scene, locale as Locale, { page, server, openApp });
    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: join(
          __dirname,
          '../../screenshots',
          project.name,
          `${scene.name}.${colorScheme}.png`,
        ),
      });
    }
  });
}
