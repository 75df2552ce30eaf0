const reactNative = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const {createNodeResolver, importX} = require('eslint-plugin-import-x');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.*', 'tests/**'];
const SOURCE_EXTENSIONS = ['.ts', '.tsx'];
const NOT_IN_CORE = ['@field/*', 'node:*', 'react', 'react-native*'];
const SUBJECTS = ['centers', 'clients', 'collections', 'lending', 'paths', 'review', 'entities'];
const MISSING_IN_HERMES = 'Hermes lacks this, although Node and browsers have it.';

/** Imports run one way: app -> offline -> core <- server. */
const forbidImports = (folder, group) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {'no-restricted-imports': ['error', {patterns: [{group}]}]},
});

module.exports = [
  {ignores: ['**/dist', '**/build', '.cache', '.data', 'app/android', 'app/ios', 'test-results']},
  // The Flow block crashes ESLint 9, and there is no Flow here.
  ...reactNative
    .filter(block => !block.plugins?.['ft-flow'])
    .map(block => ({files: ['**/*.{js,ts,tsx}'], ...block, basePath: 'app'})),
  ...typescript.configs.recommended.map(block => ({...block, ignores: ['app/**']})),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      eqeqeq: 'error',
      'no-void': 'off',
    },
  },
  {files: ['**/*.{js,cjs}'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {...i18next.configs['flat/recommended'], files: ['app/**/*.tsx'], ignores: TESTS},
  {
    files: ['{core,offline,server,app}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': SOURCE_EXTENSIONS,
      'import-x/resolver-next': [createNodeResolver({extensions: SOURCE_EXTENSIONS})],
    },
    rules: {'import-x/no-cycle': ['error', {ignoreExternal: true}]},
  },
  forbidImports('core', NOT_IN_CORE),
  forbidImports('core/src/{records,values}', [
    ...NOT_IN_CORE,
    ...SUBJECTS.map(name => `../${name}`),
  ]),
  forbidImports('offline', ['@field/server', '@field/app', 'node:*', 'react', 'react-native*']),
  forbidImports('server', ['@field/offline', '@field/app']),
  forbidImports('app/src', ['@field/server', 'node:*', 'react-i18next']),
  forbidImports('app/src/locales', ['@field/server', 'node:*']),
  {
    files: ['app/src/**', 'offline/**', 'core/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'Buffer', 'document', 'localStorage'].map(name => ({
          name,
          message: MISSING_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {object: 'AbortSignal', property: 'timeout'},
          {object: 'crypto', property: 'subtle'},
          {object: 'crypto', property: 'randomUUID'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Intl', property: 'ListFormat'},
          {object: 'Intl', property: 'Segmenter'},
          {object: 'Intl', property: 'DisplayNames'},
          {property: 'toSorted'},
        ].map(entry => ({...entry, message: MISSING_IN_HERMES})),
      ],
    },
  },
];
