// Runs after `expo export`, and adds what only the exported files' names can tell.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const DIST = path.resolve(__dirname, '../dist');
const SERVER_PATHS = /^\/(api|health|socket\.io|\.well-known)([/?]|$)/;
const LARGEST_FILE_BYTES = 8_000_000;

/** The first screen waits for its fonts, so they load beside the scripts and not after them. */
function preloadFonts() {
  const links = readdirSync(DIST, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => file.replaceAll(path.sep, '/'))
    .map((url) => `<link rel="preload" href="/${url}" as="font" crossorigin>`);
  const page = path.join(DIST, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: DIST,
    globPatterns: ['**/*'],
    // Exported fonts lie under node_modules, which Workbox leaves out unless told otherwise.
    globIgnores: ['metadata.json', '**/*.map'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(DIST, 'sw.js'),
  });
  // A file left out would be a screen that does not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

preloadFonts();
void writeServiceWorker();
