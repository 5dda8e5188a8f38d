import path from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

// The workspace's packages are TypeScript source and go into the bundle. The rest are installed.
buildSync({
  entryPoints: [path.join(__dirname, 'src/server.ts')],
  outfile: path.join(__dirname, 'dist/server.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@fourmost/')),
  logLevel: 'warning',
});
