import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../browser/fixtures';
import { allScenes, play } from '../scenes/scene';

for (const scene of allScenes()) {
  test(`axe finds nothing in ${scene.name}, light or dark`, async ({ page, server, openApp }) => {
    await play(scene, 'en', { page, server, openApp });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      await page.evaluate(() => document.getAnimations().forEach((motion) => motion.cancel()));
      // Polled, because a colour that is still fading in has too little contrast.
      await expect
        .poll(
          async () => {
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            return violations.flatMap(({ id, nodes }) =>
              nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
            );
          },
          { timeout: 30_000, intervals: [500, 2000, 30_000] },
        )
        .toEqual([]);
    }
  });
}
