const transforming = (...packages) => [`/node_modules/(?!(${packages.join('|')}))`];

const node = {
  displayName: 'node',
  roots: ['apps/backend', 'packages', 'dev', 'test'].map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: transforming('jose'),
};

module.exports = { projects: [node], testTimeout: 60_000 };
