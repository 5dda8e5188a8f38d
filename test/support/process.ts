import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Environment } from '../../apps/backend/src/config/settings';
import { freePort } from '../../dev/backend/ports';
import { scripts } from '../../package.json';
import { requester } from './http';

const BACKEND = path.resolve(__dirname, '../../apps/backend');
const NODE_FLAGS = scripts.start.split(' ').filter((word) => word.startsWith('--'));
const PRODUCTION_SERVER = [...NODE_FLAGS, path.join(BACKEND, 'dist/server.js')];

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

export function buildServer() {
  execFileSync(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: BACKEND });
}

/** Runs the built server, or another script, on a free port until it says that it is listening. */
export async function startProcess(environment: Environment, script = PRODUCTION_SERVER) {
  const HOST = '127.0.0.1';
  const PORT = String(await freePort(0, HOST));
  const child = spawn(process.execPath, script, {
    cwd: __dirname,
    env: { ...process.env, ...environment, HOST, PORT },
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode as number | null);

  let complaint = '';
  child.stderr.on('data', (chunk) => (complaint += chunk));
  await new Promise<void>((listening, failed) => {
    child.stdout.on('data', (chunk) => chunk.includes('listening') && listening());
    exited.then((exitCode) => failed(new Error(`Exit code ${exitCode}: ${complaint}`)));
  });

  const url = `http://${HOST}:${PORT}`;
  return {
    url,
    environment,
    pid: child.pid!,
    request: requester(url),
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
