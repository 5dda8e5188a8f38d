// Exports the production entry for iOS and Android, and fails if anything meant for
// development or tests got into a bundle. e2e/production.spec.ts does the same for the web.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { TEST_LOGINS } from '../../dev/logins';
import { APP } from './prebuild';

const OUTPUT = join(APP, '.expo/bundle-check');
const STAND_IN = /^\/(dev|test|bench)\/|\.test\.tsx?$|\/node_modules\/(bcryptjs|@faker-js)\//;
const WIDGET_FILES = { ios: 'widgets.ios.ts', android: 'widgets.android.ts' };

function check(platform: string, widgetFile: string) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const contentsOf = (ending: string) =>
    readdirSync(folder)
      .filter((file) => file.endsWith(ending))
      .map((file) => readFileSync(join(folder, file), 'utf8'));

  const sources: string[] = contentsOf('.map').flatMap((map) => JSON.parse(map).sources);
  assert(sources.includes(`/apps/mobile/services/widgets/${widgetFile}`), `No ${widgetFile}.`);
  assert.deepEqual(
    sources.filter((source) => STAND_IN.test(source)),
    [],
  );

  const code = contentsOf('.js').join('');
  for (const { email, password } of Object.values(TEST_LOGINS)) {
    assert(!code.includes(email) && !code.includes(password), `${platform} holds a test login.`);
  }
  console.info(`${platform}: ${sources.length} modules, none from dev/ or test/.`);
}

// Neither bytecode nor minifying changes which modules a bundle holds.
const flags = ['-p', 'ios', '-p', 'android', '--no-bytecode', '--no-minify', '--source-maps'];
try {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...flags, '--output-dir', OUTPUT],
    {
      cwd: APP,
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://fourmost.example' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  for (const [platform, widgetFile] of Object.entries(WIDGET_FILES)) check(platform, widgetFile);
} finally {
  rmSync(OUTPUT, { recursive: true, force: true });
}
