import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';

const ROOT = join(__dirname, '../..');
export const APP = join(ROOT, 'apps/mobile');
const GENERATED = ['.expo', 'android', 'dist', 'ios'];

/** Generates both native projects in a copy of the app, since prebuild edits what it is given. */
export async function prebuild(settings: Record<string, string>) {
  const root = await mkdtemp(join(tmpdir(), 'fourmost-prebuild-'));
  const app = join(root, 'apps/mobile');
  const remove = () => rm(root, { recursive: true });
  try {
    await mkdir(app, { recursive: true });
    await cp(APP, app, {
      recursive: true,
      filter: (path) => !GENERATED.includes(relative(APP, path)),
    });
    for (const shared of ['node_modules', 'tsconfig.base.json']) {
      await symlink(join(ROOT, shared), join(root, shared));
    }
    await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
      {
        cwd: app,
        env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
  } catch (error) {
    await remove();
    throw error;
  }
  return { app, remove };
}
