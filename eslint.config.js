const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer may import from its own row and from the rows after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['db', 'services', 'data', 'i18n', 'theme'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const restrictedImports = [
  { name: 'lucide-react-native', message: 'Import icons/<name>.' },
  { name: 'react-i18next', importNames: ['useTranslation'], message: 'Use useTranslator.' },
  { name: '@expo-google-fonts/inter', message: 'Import one weight.' },
  {
    name: 'react-native',
    importNames: ['Text', 'Alert'],
    message: 'Use AppText or ConfirmSheet from components/ui.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      // TypeScript already checks these four, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: restrictedImports }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './scripts', './packs'] },
            { target: './src/!(adapters)/**', from: './src/adapters' },
          ],
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter, even when it has none.
  { files: ['e2e/**/*.ts'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
]);
