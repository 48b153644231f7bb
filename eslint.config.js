import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];
const SHIPPED = ['./App.tsx', './index.ts', './src', './core', './server', './bridge'];
const SCREENS = ['./src/screens', './src/navigation'];
const VIEWS = ['./src/components', './src/hooks', './src/contexts'];
const LOGIC = ['./src/services', './src/stores', './src/utils'];

// Each entry reads: `target` may not import from `from`.
const IMPORT_ZONES = [
  { target: SHIPPED, from: ['./dev', './test', './bench', './scripts'] },
  { target: './core', from: ['./src', './server', './bridge'] },
  { target: './server', from: ['./src', './bridge'] },
  { target: './bridge', from: ['./src', './server'] },
  { target: './src', from: ['./server', './bridge'] },
  { target: VIEWS, from: SCREENS },
  { target: LOGIC, from: [...SCREENS, ...VIEWS] },
  { target: ['./App.tsx', './dev', ...SCREENS, ...VIEWS, ...LOGIC], from: './src/platform' },
  { target: './dev', from: './test', except: ['./stand-ins'] },
];

export default defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'test-results', '**/.*/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript already checks what a module exports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: TEST_FILES, rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['core/**', 'src/services/**', 'src/stores/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['node:*', 'react', 'react-native*', 'expo*'] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'process', 'Buffer', 'WebSocket'],
    },
  },
]);
