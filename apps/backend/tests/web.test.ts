import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { serverForTests } from '../../../test/support/jest';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const ASSET = `/assets/.cache/node_modules/icons/back.${HASH}@2x.png`;

const webRoot = mkdtempSync(path.join(tmpdir(), '.fourmost-web-'));
for (const file of ['/index.html', '/sw.js', SCRIPT, ASSET]) {
  mkdirSync(path.dirname(webRoot + file), { recursive: true });
  writeFileSync(webRoot + file, file.repeat(100));
}
afterAll(() => rmSync(webRoot, { recursive: true }));

const server = serverForTests({ webRoot, appOrigins: [/:8081$/] });
const get = (address: string) => supertest(server.url).get(address);

test.each(['/', '/sign-in', '/tasks/1?from=widget'])('%s is the app, never stale', (address) =>
  get(address)
    .expect('Cache-Control', 'no-cache')
    .expect(200, /index\.html/),
);

test('hashed files are cached for good, and the service worker is not', async () => {
  await get(SCRIPT)
    .expect('Cache-Control', /immutable/)
    .expect('Content-Encoding', 'gzip')
    .expect(200);
  await get(ASSET)
    .expect('Cache-Control', /immutable/)
    .expect(200);
  await get('/sw.js').expect('Cache-Control', 'no-cache').expect(200);
});

test.each(['/_expo/static/js/web/gone.js', '/api/nothing', '/health/x', '/.well-known/x'])(
  '%s is NOT_FOUND',
  (address) => get(address).expect(404, /NOT_FOUND/),
);

test('the page runs only its own scripts, calls only us and the AI providers, and keeps its opener', async () => {
  const { headers } = await get('/');
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "script-src 'self'",
      "frame-ancestors 'none'",
      `connect-src 'self' ${server.url.replace('http', 'ws')} https://api.openai.com https://api.anthropic.com https://generativelanguage.googleapis.com blob:`,
    ]),
  );
  expect(headers['referrer-policy']).toBe('no-referrer');
  expect(headers['cross-origin-opener-policy']).toBeUndefined();
});

test('the API is never cached, and answers only the origins that it was given', async () => {
  const from = async (origin: string) => (await get('/api/account').set('Origin', origin)).headers;
  expect(await from('http://phone.test:8081')).toMatchObject({
    'access-control-allow-origin': 'http://phone.test:8081',
    'cache-control': 'no-store',
    'www-authenticate': 'Bearer',
  });
  expect(await from('https://other.test')).not.toHaveProperty('access-control-allow-origin');
});

describe('before the web app is built', () => {
  const unbuilt = serverForTests({ webRoot: path.join(webRoot, 'missing') });

  test('a page is NOT_FOUND, and the log says why', async () => {
    await supertest(unbuilt.url).get('/sign-in').expect(404);
    expect(unbuilt.logs[0]).toContain('The web app is not built');
  });
});
