const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Directories of `src/` from top to bottom. A directory imports only from the ones after it. */
const LAYERS = ['app', 'features', 'ui', 'state', 'services', 'storage', 'i18n', 'math'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: `Imports point downward: ${LAYERS.join(' → ')}.`,
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature does not import another feature; the route passes it as a prop.',
}));

const entryPointZones = [
  { target: ['src', 'index.tsx'], from: ['dev', 'test', 'bench', 'scripts'] },
  {
    target: ['src/*.tsx', 'src/!(services)/**', 'src/services/*.{ts,tsx}', 'dev/**'],
    from: 'src/services/production/**',
    message: 'Only index.tsx imports the production services.',
  },
];

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this.' }));

const FLEX_BASIS_RESTRICTION = {
  selector: 'Property[key.name="flexBasis"]',
  message:
    'On a phone, Yoga keeps the stale computed basis when flexBasis changes (react-native#47979). ' +
    'Use width or height with flexGrow and flexShrink.',
};

const WORKLET_RESTRICTION = {
  selector: 'ExpressionStatement[directive="worklet"]',
  message: 'src/math runs only on the JavaScript thread.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // The type checker reports the same errors, and this rule parses every imported package.
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryPointZones] },
      ],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', FLEX_BASIS_RESTRICTION],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'process',
        'window',
        'document',
        'navigator',
        'localStorage',
      ],
    },
  },
  {
    files: ['src/math/**'],
    rules: {
      'no-restricted-syntax': ['error', WORKLET_RESTRICTION],
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|i18next|jotai)' }] }],
    },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } } },
]);
