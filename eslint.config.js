import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/test/**'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/mobile/{ios,android}/',
    'dev/mobile/public/',
    'test-results/',
  ]),
  javascript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['{apps,dev}/mobile/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // tsc checks imports. These rules would parse every dependency a second time.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-console': ['error', { allow: ['warn'] }],
    },
  },
  { files: ['tools/**', '**/scripts/**'], rules: { 'no-console': 'off' } },
  { rules: { eqeqeq: 'error', 'max-lines': ['error', 300] } },
  // Scenario scripts and training text are data, and long by nature.
  {
    files: ['packages/catalog/src/scenarios/**', 'packages/engine/src/safety/corpus/*/*'],
    rules: { 'max-lines': 'off' },
  },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
);
