import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const MOBILE_SOURCE = 'apps/mobile/src';

/** The other directories of `MOBILE_SOURCE` that each directory may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'ui', 'domain'],
  features: ['ui', 'sync', 'database', 'domain', 'services'],
  ui: ['services'],
  sync: ['database', 'domain', 'services'],
  database: ['domain', 'services'],
  domain: ['services'],
  platform: ['ui', 'services'],
  services: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `${MOBILE_SOURCE}/${layer}`,
  from: MOBILE_SOURCE,
  except: [layer, ...allowedLayers],
}));

const importZones = [
  ...layerZones,
  { target: `${MOBILE_SOURCE}/*.{ts,tsx}`, from: `${MOBILE_SOURCE}/platform` },
  {
    target: [MOBILE_SOURCE, 'apps/mobile/index.ts'],
    from: ['apps/mobile/dev', 'apps/mobile/test'],
  },
  { target: MOBILE_SOURCE, from: 'apps/server' },
  { target: 'apps/server/src', from: ['apps/mobile', 'apps/server/test'] },
  {
    target: 'apps/server/src/database',
    from: ['apps/server/src/api', 'apps/server/src/reply-page'],
  },
  { target: 'packages/contract', from: 'apps' },
];

const HERMES_MESSAGE = 'Hermes lacks it, although Node and Chromium have it.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    { name: 'crypto', message: HERMES_MESSAGE },
    { name: 'Buffer', message: HERMES_MESSAGE },
    { name: 'TextDecoder', message: 'On Hermes it decodes UTF-8 only.' },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'toHuman' },
      { object: 'globalThis', property: 'crypto' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'Segmenter' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'screenshots', 'apps/mobile/{android,ios}']),
  javascript.configs.recommended,
  expoConfig,
  typescript.configs.strict,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'no-nested-ternary': 'error',
      // tsc covers these, and each would parse the dependencies' sources.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: [`${MOBILE_SOURCE}/**`, 'packages/contract/src/**'], rules: hermesRules },
  {
    files: [`${MOBILE_SOURCE}/**`],
    ignores: [`${MOBILE_SOURCE}/database/**`, `${MOBILE_SOURCE}/*/database-adapter.ts`],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@nozbe/watermelondb*'] }] },
  },
  {
    // The printed documents use Preact, which takes HTML's attribute names.
    files: [`${MOBILE_SOURCE}/domain/print/*.tsx`],
    rules: { 'react/no-unknown-property': 'off' },
  },
);
