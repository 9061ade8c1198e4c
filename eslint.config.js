const reactNative = require('@react-native/eslint-config/flat');

const forbid = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {group, message: 'The app and the server share contract only.'},
      ],
    },
  ],
});

module.exports = [
  {
    ignores: ['dist', 'data', 'test-results', 'mobile/android', 'mobile/ios'],
  },
  // The project has no Flow, and that plugin does not run on ESLint 9.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      curly: 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['mobile/app/**'],
    rules: {'no-console': 'error', ...forbid('**/server/src/**')},
  },
  // These tests run React Native's own networking, which it does not export.
  {
    files: ['mobile/test/phone/**'],
    rules: {'@react-native/no-deep-imports': 'off'},
  },
  {files: ['server/**', 'contract/**'], rules: forbid('**/mobile/**')},
  {
    // Jest runs the app's tests only; the others belong to Vitest and Playwright.
    ignores: ['mobile/**'],
    rules: {'jest/valid-expect': 'off', 'react-hooks/rules-of-hooks': 'off'},
  },
];
