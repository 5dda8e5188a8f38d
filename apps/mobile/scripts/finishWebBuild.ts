// Runs after `expo export`, and adds what only the exported files' names can tell.
import { hash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const DIST = path.join(__dirname, '../dist');
const PAGE = path.join(DIST, 'index.html');
const FETCHED_BY_PAGE = /\.(js|ttf|png|ico)$|^manifest\.json$/;

const files = readdirSync(DIST, { recursive: true, encoding: 'utf8' })
  .filter((file) => FETCHED_BY_PAGE.test(file))
  .map((file) => `/${file.replaceAll(path.sep, '/')}`);

// The first screen waits for its fonts, so they load beside the scripts and not after them.
const preloads = files
  .filter((url) => url.endsWith('.ttf'))
  .map((url) => `<link rel="preload" href="${url}" as="font" crossorigin>`);
const page = readFileSync(PAGE, 'utf8').replace('</head>', `${preloads.join('')}</head>`);
writeFileSync(PAGE, page);

const release = { files, pageIntegrity: `sha256-${hash('sha256', page, 'base64')}` };
buildSync({
  entryPoints: [path.join(__dirname, '../serviceWorker/index.ts')],
  outfile: path.join(DIST, 'sw.js'),
  bundle: true,
  define: { RELEASE: JSON.stringify(release) },
  logLevel: 'warning',
});
