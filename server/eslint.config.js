import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Lowest first. A module may import earlier modules, and any module's tables.ts for reading. */
const MODULE_ORDER = [
  'notifications',
  'users',
  'staff',
  'accounts',
  'linked-banks',
  'goals',
  'transfers',
  'bills',
  'rates',
  'clients',
  'invoices',
  'protections',
  'invoice-payments',
  'charges',
  'plans',
  'disputes',
  'formations',
  'settings',
  'reconciliation',
  'home',
];

const moduleZones = MODULE_ORDER.flatMap((name, index) =>
  MODULE_ORDER.slice(index + 1).map((higherName) => ({
    target: `./src/modules/${name}`,
    from: `./src/modules/${higherName}`,
    except: ['./tables.ts'],
  })),
);

const TEST_FILES = ['**/*.test.ts', 'test/**', 'benchmarks/**', '*.config.*'];

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // Vitest fixtures declare that they depend on nothing with `({}, use)`.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { import: importPlugin },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/resolver': { typescript: true },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './benchmarks'] },
            { target: './src/modules', from: './src/web', except: ['./documents'] },
            ...moduleZones,
          ],
        },
      ],
    },
  },
);
