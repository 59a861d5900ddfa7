const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** The directories that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'constants', 'services', 'scoring', 'assets'],
  components: ['hooks', 'constants', 'services', 'scoring'],
  hooks: ['services', 'scoring'],
  constants: ['scoring'],
  adapters: ['modules', 'services', 'scoring'],
  modules: ['services'],
  services: ['scoring'],
  scoring: [],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
    target: layer,
    from: '.',
    except: [layer, 'node_modules', ...allowed],
    message: `${layer}/ may import only: ${[layer, ...allowed].join(', ')}.`,
  })),
  { target: 'index.ts', from: ['dev', 'test'], message: 'The app never imports dev/ or test/.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.build', 'ios', 'screenshots']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'dev/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
    },
  },
  {
    files: ['scoring/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./|d3-array$)', message: 'scoring/ stays pure.' }] },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
]);
