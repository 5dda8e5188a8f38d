import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';

export const MOST_KILOBYTES_AT_START = 750;

/** The gzipped size of the scripts that the page asked for before it first painted anything. */
export async function kilobytesBeforePaint(page: Page) {
  await page.waitForFunction(() => performance.getEntriesByName('first-contentful-paint')[0]);
  const urls = await page.evaluate(() => {
    const [paint] = performance.getEntriesByName('first-contentful-paint');
    return performance
      .getEntriesByType('resource')
      .filter(({ name, startTime }) => name.endsWith('.js') && paint && startTime < paint.startTime)
      .map(({ name }) => name);
  });
  const scripts = await Promise.all(urls.map(async (url) => (await fetch(url)).arrayBuffer()));
  return scripts.map((script) => gzipSync(script).length / 1000).reduce((sum, size) => sum + size);
}
