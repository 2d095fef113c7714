const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A directory imports only from its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['services'],
  ['commands'],
  ['components', 'sync', 'tracking', 'pdf', 'map'],
  ['session'],
  ['database', 'api', 'platform', 'theme', 'i18n'],
  ['domain'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'integration/**', 'testing/**'];
const NON_PRODUCTION_IMPORTS = {
  group: ['**/dev/**', '@testing/*'],
  message: 'Production code must not import dev/ or testing/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS, ...patterns] }] },
  };
}

function restrictLayerImports(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return restrictImports(
    directories.map((directory) => `src/${directory}/**`),
    higherDirectories.map((directory) => ({
      regex: `^(@|\\.\\.)/${directory}(/|$)`,
      message: `src/${directory} is in a higher layer; see LAYERS in eslint.config.js.`,
    })),
  );
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/generated',
    'server',
    'src/database/migrations',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    // tsc reports the same errors without parsing every dependency.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@testing}/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(['index.ts', 'src/**'], []),
  ...LAYERS.map(restrictLayerImports),
  restrictImports(
    ['src/domain/**'],
    [{ regex: '^(?!\\./|luxon$)', message: 'src/domain is pure: it imports only itself and luxon.' }],
  ),
]);
