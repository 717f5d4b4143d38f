import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const appFiles = ['mobile/{App.tsx,index.ts}', 'mobile/src/**/*.{ts,tsx}'];
const productionFiles = [...appFiles, 'server/src/**/*.ts'];
const testFiles = ['**/*.test.{ts,tsx}', '*/test/**', 'mobile/e2e/**'];

const standInImports = {
  regex: '^\\.{1,2}/(\\.\\./)*(dev|test|e2e)/',
  message: 'Production code receives stand-ins from the dev entry point and never imports them.',
};

const barrelImports = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles every module that an index file exports.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'mobile/{android,ios}/',
    'mobile/e2e/output/',
    'mobile/src/api/generated/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 250],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: 'typed source',
    files: [...productionFiles, '*/dev/**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    name: 'server imports',
    files: ['server/src/**/*.ts'],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [standInImports] }] },
  },
  {
    name: 'app',
    files: appFiles,
    ignores: testFiles,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-imports': ['error', { patterns: [standInImports, barrelImports] }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      // React Native ignores the result of an event handler.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    name: 'tests and CommonJS configuration',
    files: [...testFiles, '**/*.js'],
    languageOptions: { globals: globals.node },
    rules: {
      // jest.mock factories load modules with require; Playwright fixtures destructure `{}`.
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
