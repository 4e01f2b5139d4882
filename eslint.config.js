const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'dev/testing/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.local/', 'server/', 'src/api/schema.d.ts']),
  expoConfig,
  { rules: { 'import/named': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [{ target: '.', from: './dev' }] }],
    },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'dev/**', 'e2e/**', 'bench/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
