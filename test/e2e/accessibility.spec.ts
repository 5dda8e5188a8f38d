import axe from 'axe-core';
import { expect, test } from '../browser/fixtures';
import { allScenes, play } from '../scenes/scene';

/** The themes differ only in their colours. */
const RULES = { light: {}, dark: { runOnly: ['color-contrast', 'link-in-text-block'] } };

async function findViolations(options: axe.RunOptions) {
  const { violations } = await (window as any).axe.run({ ...options, resultTypes: ['violations'] });
  return (violations as axe.Result[]).flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const scene of allScenes()) {
  test(`axe finds nothing in ${scene.name}, light or dark`, async ({ page, server, openApp }) => {
    await play(scene, 'en', { page, server, openApp });
    await page.evaluate(axe.source);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      // Polled, because a colour that is still fading in has too little contrast.
      await expect.poll(() => page.evaluate(findViolations, RULES[colorScheme])).toEqual([]);
    }
  });
}
