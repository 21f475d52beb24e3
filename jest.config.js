const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  'expo[^/]*',
  'uuid',
  '@reduxjs',
  'react-redux',
  'immer',
  'rettime',
  'until-async',
  '@open-draft',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './test/environment.js',
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  // The first test of a file pays for a cold transform cache.
  testTimeout: 180000,
  workerIdleMemoryLimit: '1500MB',
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${ESM_PACKAGES.join('|')})/)`,
  ],
};
