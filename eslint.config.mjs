import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/tests/**', '**/*.spec.ts'];

/** Forbids the source files matching `files` to import `workspaces` and `extraPatterns`. */
function restrictImports(files, workspaces, extraPatterns = []) {
  const workspacePattern = {
    regex: `^(@plotside/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'Imports run one way: contract <- mobile, server <- dev <- e2e, bench.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [workspacePattern, ...extraPatterns] },
      ],
    },
  };
}

const APP_ALIAS_PATTERN = { regex: '^@/', message: 'The @/ alias refers to the phone app.' };
const ABOVE_MOBILE = ['server', 'dev', 'preview', 'e2e', 'bench'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/.data', '**/test-results']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['dev/app/tsconfig.json', 'tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['dev/src/preview/public/*.mjs'], languageOptions: { globals: globals.browser } },
  {
    files: ['{mobile,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['contract/**'], ['mobile', ...ABOVE_MOBILE], [APP_ALIAS_PATTERN]),
  restrictImports(['server/**'], ['mobile', 'dev', 'preview', 'e2e', 'bench'], [APP_ALIAS_PATTERN]),
  restrictImports(['dev/**'], ['e2e', 'bench']),
  restrictImports(['mobile/**'], ABOVE_MOBILE),
  restrictImports(['mobile/components/**'], ABOVE_MOBILE, [
    {
      regex:
        '^(@/(database|sync)/|@/services/(api|socket)|axios$|socket\\.io-client$|expo-sqlite$)',
      allowTypeImports: true,
      message: 'Screens dispatch actions and read selectors; they never call the network or SQL.',
    },
  ]),
  restrictImports(['mobile/{sync,database}/**'], ABOVE_MOBILE, [
    { regex: '^(react|expo|@/components)', message: 'Synchronization runs without React or Expo.' },
  ]),
);
