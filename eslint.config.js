const { readdirSync } = require('node:fs');

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { configs } = require('typescript-eslint');

/** Imports under src/ point down this list, never up. */
const LAYERS = [
  'screens',
  'components',
  'theme',
  'stores',
  'services',
  'show',
  'engine',
  'protocol',
  'sampling',
  'fixtures',
  'model',
  'colour',
];
const PORTABLE_LAYERS = LAYERS.slice(LAYERS.indexOf('show'));
const SCREENS = readdirSync(`${__dirname}/src/screens`).filter((name) => !name.includes('.'));
const TESTS = ['test/**', '**/*.test.*'];

module.exports = defineConfig([
  globalIgnores(['dist', 'build', 'ios', 'android', '.expo', '**/generated']),
  expo,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  {
    // TypeScript already checks these, without parsing every library again.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      ...Object.assign({}, ...configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, above) => ({
              target: `./src/${layer}`,
              // Messages carry the engine's own types.
              from: LAYERS.slice(0, above + 1)
                .filter((name) => layer !== 'protocol' || name !== 'engine')
                .map((name) => `./src/${name}`),
              message: 'Imports point down the layers in docs/architecture.md.',
            })),
            ...SCREENS.map((screen) => ({
              target: `./src/screens/${screen}`,
              from: './src/screens',
              except: [`./${screen}`],
              message: 'What screens share goes in src/components.',
            })),
            {
              target: './src',
              from: ['./modules', './dev', './host', './entry', './test'],
              message: 'Only entry points import these; hand them in.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'entry/**', 'modules/**'],
    ignores: [...TESTS, 'modules/*/node/**'],
    rules: {
      // Node and Jest have it, so only a device would show the fault.
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'React Native’s Hermes lacks it.' }],
    },
  },
  {
    files: PORTABLE_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand|nativewind)', message: 'This layer runs on every platform.' }] },
      ],
    },
  },
]);
