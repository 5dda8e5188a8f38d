const { availableParallelism } = require('node:os');

const transforming = (...packages) => [`/node_modules/(?!(${packages.join('|')}))`];

const node = {
  displayName: 'node',
  roots: ['apps/backend', 'packages', 'dev', 'test'].map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/test/phone/'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: transforming('jose', '@peculiar', 'asn1js'),
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/apps/mobile', '<rootDir>/test/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/phone/nativeModules.ts',
  ],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: './apps/mobile/babel.config.js',
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: transforming(
    '@?react-native',
    '@?expo',
    '@react-navigation',
    'standard-navigation',
    '@reduxjs',
    'immer',
    'react-redux',
    '@shopify/flash-list',
    '@bacons',
    '@lucide',
    'uuid',
  ),
});

// Each worker holds PostgreSQL connections, of which a stock server has 100.
module.exports = {
  projects: [node, phone('ios'), phone('android')],
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
};
