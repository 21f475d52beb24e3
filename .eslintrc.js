// A layer imports only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store'],
  ['services'],
  ['api', 'database'],
  ['utils'],
  ['content'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  // Hermes has it, and React Native's ESLint configuration does not list it.
  globals: { TextEncoder: 'readonly' },
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  overrides: [
    {
      files: ['src/**/*.js'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              { target: './src', from: ['./dev', './test', './scripts'] },
              {
                target: [
                  './src/*.js',
                  './src/!(services)/**',
                  './src/services/*.js',
                  './src/services/!(native)/**',
                ],
                from: './src/services/native',
                message: 'Only index.js imports the native adapters.',
              },
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          { name: 'crypto', message: HERMES_MESSAGE },
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['Alert', 'Button', 'Text'],
            message: 'Use Dialog, Button or AppText from components/common.',
          },
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: HERMES_MESSAGE },
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
          { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ],
        'no-restricted-syntax': [
          'error',
          { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['dev/**/*.js', 'scripts/**/*.js', 'test/browser/**/*.js'],
      env: { browser: true },
    },
    {
      files: [
        '*.config.js',
        'dev/server/**/*.js',
        'scripts/**/*.js',
        'test/**/*.js',
        '**/__tests__/**',
      ],
      env: { node: true },
    },
    {
      files: ['test/**/*.js', '**/__tests__/**'],
      env: { jest: true },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'fc.assert'] },
        ],
      },
    },
  ],
};
