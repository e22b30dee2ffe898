import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Imports run down this list, never up.
const LAYERS = [
  ['tests', 'bench'],
  ['dev'],
  ['scripts'],
  ['index.js'],
  ['App.js'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['theme', 'locales', 'utils'],
  ['functions'],
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run down the layers in docs/architecture.md, never up.',
}));

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores(['.local', '**/.expo', '**/dist', 'android', 'ios']),
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
      // These parse every imported package, which takes minutes and misreads CommonJS.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-console': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['App.js', '{navigation,screens,components,hooks,contexts}/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'react/jsx-no-literals': 'error',
      ...forbidImports(
        ['firebase/*', '@react-native-async-storage/*'],
        'Only services/ talks to Firebase and storage.',
      ),
    },
  },
  {
    files: ['functions/models/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports(['node:*', 'firebase*', '../*'], 'Models also run on the phone.'),
  },
  {
    files: ['{bench,functions,scripts,tests}/**', 'dev/{server,seed,sites}/**', '**/*.config.*js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{bench,scripts,tests}/**', 'dev/server/**'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['**/*.test.js'],
    languageOptions: { globals: globals.node },
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['**/*.phone.test.js', 'tests/phone/**'],
    languageOptions: { globals: globals.jest },
  },
]);
