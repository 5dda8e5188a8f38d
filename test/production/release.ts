import { hash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, renameSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestServer } from '../support';
import { startProcess } from '../support/process';

const APPS = join(__dirname, '../../apps');
const SCRIPTS = '_expo/static/js/web';
const SCRIPT_HASH = /[0-9a-f]{32}(?=\.js)/g;

const rehashed = (text: string) =>
  text.replace(SCRIPT_HASH, (digits) => [...digits].reverse().join(''));

export type Release = Awaited<ReturnType<typeof startRelease>>;

/** Runs a copy, in `folder`, of what `npm run build` made. It shares `setup`'s database and mail. */
export async function startRelease(setup: TestServer, folder: string) {
  for (const app of ['backend', 'mobile']) {
    cpSync(join(APPS, app, 'dist'), join(folder, app, 'dist'), { recursive: true });
  }
  symlinkSync(join(APPS, 'backend/node_modules'), join(folder, 'backend/node_modules'));
  const web = join(folder, 'mobile/dist');
  const scripts = () => readdirSync(join(web, SCRIPTS)).map((name) => join(web, SCRIPTS, name));

  return {
    ...(await startProcess(setup.environment, [join(folder, 'backend/dist/server.js')])),

    /** All that runs, on the server and in the browser. */
    code: () =>
      [join(folder, 'backend/dist/server.js'), ...scripts()]
        .map((file) => readFileSync(file, 'utf8'))
        .join(''),

    /** As a deployment that changes every script: the old ones are gone from the server. */
    publishNext() {
      const [page, worker] = [join(web, 'index.html'), join(web, 'sw.js')];
      for (const file of [...scripts(), page, worker]) {
        writeFileSync(file, rehashed(readFileSync(file, 'utf8')));
        renameSync(file, rehashed(file));
      }
      const integrity = hash('sha256', readFileSync(page), 'base64');
      writeFileSync(worker, readFileSync(worker, 'utf8').replace(/(?<=sha256-)[^"]+/, integrity));
    },
  };
}
