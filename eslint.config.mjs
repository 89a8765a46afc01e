import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import typescript from 'typescript-eslint';
import {IMPORT_ZONES} from './scripts/lint/importZones.mjs';
import {SQL_RULES} from './scripts/lint/sqlRules.mjs';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const HERMES_MESSAGE = 'Hermes lacks this API.';

export default defineConfig(
  globalIgnores(['android', 'ios', '**/.cache', 'server/dist', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    plugins: {'import-x': importX},
    settings: {
      'import-x/internal-regex': '^@stublight/',
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_'}],
    },
  },
  {
    files: ['*.config.js', 'bench/rendering/*.js'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: TEST_FILES,
    // Playwright reads a fixture's dependencies from its destructuring pattern.
    rules: {'no-empty-pattern': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{src,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'react-native': reactNative},
    rules: {
      'react-native/no-raw-text': ['error', {skip: ['AppText', 'StubText']}],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message:
            'Metro bundles the whole package: import date-fns/<function>.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...[
          'TextDecoder',
          'structuredClone',
          'Buffer',
          'window',
          'document',
        ].map(name => ({name, message: HERMES_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          ...['Object', 'Map'].map(object => ({object, property: 'groupBy'})),
          ...['timeout', 'abort', 'any'].map(property => ({
            object: 'AbortSignal',
            property,
          })),
          {property: 'throwIfAborted'},
          ...[
            'RelativeTimeFormat',
            'ListFormat',
            'DisplayNames',
            'Segmenter',
            'supportedValuesOf',
          ].map(property => ({object: 'Intl', property})),
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
      ],
    },
  },
  SQL_RULES,
);
