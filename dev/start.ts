import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { freePort } from './backend/ports';
import { APP_URL, startDevServer } from './backend/server';
import './copyPublicFolder';
import { TEST_LOGINS } from './logins';
import { API_PORT, APP_PORT } from './ports';

function startExpo() {
  const command = [require.resolve('expo/bin/cli'), 'start', '--port', String(APP_PORT)];
  const expo = spawn(process.execPath, command, {
    cwd: __dirname,
    // One bundle, so that screens that load on demand open offline too.
    env: { ...process.env, EXPO_NO_METRO_LAZY: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => expo.kill());
  return expo;
}

const download = async (path: string) => (await fetch(new URL(path, APP_URL))).text();

/** Metro builds on the first request. Making it here spares the first visitor a blank page. */
async function warmBundle() {
  let page = '';
  while (!page) page = await download('/').catch(() => pause(300, ''));
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (script) await download(script.replaceAll('&amp;', '&'));
}

function printWelcome() {
  const logins = Object.values(TEST_LOGINS).map(
    ({ name, email, password }) => `  ${name.padEnd(7)}${email.padEnd(22)}${password}`,
  );
  console.info(`
Fourmost is running at ${APP_URL} (API on port ${API_PORT}).

Test logins:
${logins.join('\n')}

Mail is printed here instead of being sent. Ctrl-C stops everything.`);
}

async function main() {
  await freePort(API_PORT);
  await freePort(APP_PORT);
  const server = await startDevServer();
  const expo = startExpo();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  // The app works unwarmed too, so the welcome follows either way.
  warmBundle().then(printWelcome, printWelcome);
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  process.exit(exitCode ?? 0);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
