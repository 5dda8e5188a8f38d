import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import { withMicrophone } from '../browser/chromium';

const HEIGHTS: Record<string, number> = { 195: 422, 320: 568, 1280: 800 };
const listed = (name: string, usual: string) => (process.env[name] ?? usual).split(',');

/** `WIDTHS=320,1280 LANGUAGES=fi,de` widens the run. 195 is a phone at 200% zoom. */
export default defineConfig({
  ...base,
  testDir: '.',
  projects: listed('LANGUAGES', 'en').flatMap((locale) =>
    listed('WIDTHS', '390').map((width) => ({
      name: `${locale}-${width}`,
      use: {
        launchOptions: withMicrophone,
        locale,
        viewport: { width: Number(width), height: HEIGHTS[width] ?? 844 },
      },
    })),
  ),
});
