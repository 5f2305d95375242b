const forbidImports = (files, directories) => ({
  files,
  excludedFiles: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [...directories, 'native', 'dev'].map(name => `../**/${name}/**`)},
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  globals: {TextEncoder: 'readonly', performance: 'readonly'},
  ignorePatterns: ['out/', 'server/', 'src/services/api/schema.d.ts'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {files: ['*.jsx', '*.mjs'], parser: '@babel/eslint-parser'},
    {files: ['dev/**', 'e2e/**', '**/*.test.*'], env: {browser: true, node: true}},
    {files: ['**/*.test.*', 'dev/testing/**'], env: {jest: true}},
    {
      files: ['src/**'],
      excludedFiles: ['**/*.test.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Identifier[name=/^(startTransition|useTransition|useDeferredValue)$/]',
            message:
              'FlashList mutates its layout while it renders, so an interrupted render crashes it.',
          },
        ],
        // Hermes lacks these, although the browser preview and Jest have them.
        'no-restricted-globals': [
          'error',
          'structuredClone',
          'TextDecoder',
          'EventSource',
          'Buffer',
          'URL',
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted'},
          {property: 'groupBy'},
          {object: 'Intl', property: 'PluralRules'},
          {object: 'XLSX', property: 'read'},
        ],
      },
    },
    // Imports point one way: screens, then components and hooks, redux, services, utils.
    forbidImports(['src/screens/**'], ['routes']),
    forbidImports(['src/components/**', 'src/hooks/**'], ['routes', 'screens']),
    forbidImports(['src/redux/**'], ['routes', 'screens', 'components', 'hooks']),
    forbidImports(['src/services/**'], ['routes', 'screens', 'components', 'hooks', 'redux']),
    forbidImports(
      ['src/utils/**'],
      ['routes', 'screens', 'components', 'hooks', 'redux', 'services'],
    ),
  ],
};
