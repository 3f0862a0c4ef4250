const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'lib/api/generated', 'test-results'] },
  expoConfig,
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // moment, axios and i18next are used through their default export.
      'import/no-named-as-default-member': 'off',
      // TypeScript checks namespace members, computed ones included.
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: [
                './index.tsx',
                './app',
                './components',
                './constants',
                './hooks',
                './lib',
                './shared',
              ],
              from: ['./dev', './server', './tests', './e2e'],
              except: ['./node_modules'],
            },
            { target: ['./components', './hooks', './lib'], from: './app' },
            { target: './shared', from: ['./components', './constants', './hooks', './lib'] },
          ],
        },
      ],
    },
  },
  // Vitest runs these tests from the server's packages.
  {
    files: ['shared/**/*.test.ts'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^vitest$'] }] },
  },
  // A Playwright fixture's `use` is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
