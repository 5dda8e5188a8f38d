import { join } from 'node:path';
import { build, type Metafile } from 'esbuild';

/** The first chain of static imports that comes back to where it began. */
function cycleIn({ inputs }: Metafile) {
  const cleared = new Set<string>();
  function follow(file: string, chain: string[]): string[] | undefined {
    if (chain.includes(file)) return [...chain.slice(chain.indexOf(file)), file];
    if (cleared.has(file)) return;
    for (const { path, kind, external } of inputs[file].imports) {
      const cycle = kind === 'import-statement' && !external && follow(path, [...chain, file]);
      if (cycle) return cycle;
    }
    cleared.add(file);
  }
  return Object.keys(inputs)
    .map((file) => follow(file, []))
    .find(Boolean);
}

test.each([
  ['the server', 'apps/backend/src/server.ts', ''],
  ...['web', 'ios', 'android'].map((platform) => [
    `the ${platform} app`,
    'apps/mobile/index.ts',
    `.${platform}`,
  ]),
])('%s has no import cycle', async (_, entry, platform) => {
  const { metafile } = await build({
    entryPoints: [join(__dirname, '..', entry)],
    resolveExtensions: [`${platform}.tsx`, `${platform}.ts`, '.tsx', '.ts'],
    bundle: true,
    write: false,
    metafile: true,
    format: 'esm',
    plugins: [
      {
        name: 'only ours',
        setup: ({ onResolve }) =>
          onResolve({ filter: /^[^./]/ }, ({ path }) =>
            path.startsWith('@fourmost/') ? null : { external: true },
          ),
      },
    ],
  });
  expect(Object.keys(metafile.inputs)).toContain('packages/core/src/edits/applyEdits.ts');
  expect(cycleIn(metafile)).toBeUndefined();
});
