import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/tests/**', 'test/**'];

const standIns = {
  regex: '(^|/)(dev|test|bench)(/|$)|^bcryptjs$',
  message: 'Shipped code takes no stand-in. A dev entry hands them in.',
};
const frameworks = {
  regex: '^(react|expo|express|knex|@fourmost/(mobile|backend))|/apps/',
  message: 'Packages know neither React nor Express.',
};
const barrels = {
  regex: '^(@lucide/icons|date-fns|date-fns/locale|@expo-google-fonts/poppins)$',
  allowTypeImports: true,
  message: 'Import the one icon, function or weight: the barrel adds megabytes.',
};
const ownHooks = {
  regex: '^react-i18next$',
  importNames: ['useTranslation'],
  message: 'Take it from hooks/useTranslation.',
};
const layers = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message: 'Imports point one way: screens, components, hooks, store, services, packages.',
});

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [standIns, barrels, ownHooks, ...patterns] }],
  },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'apps/mobile/{ios,android}',
    'test-results',
    'screenshots',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // The compiler checks these, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['apps/**', 'packages/**'], ignores: TESTS, rules: { 'no-console': 'error' } },
  forbid(['apps/**']),
  forbid(['packages/**'], frameworks),
  forbid(['apps/mobile/components/**'], layers('screens')),
  forbid(['apps/mobile/hooks/**'], layers('screens', 'components')),
  forbid(['apps/mobile/store/**'], layers('screens', 'components', 'hooks')),
  forbid(['apps/mobile/services/**'], layers('screens', 'components', 'hooks', 'store')),
  {
    files: ['apps/mobile/{screens,components,navigation}/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(aria-label|label|title|placeholder)$/] > Literal',
          message: 'Translate it.',
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright's fixtures call a function named `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
);
