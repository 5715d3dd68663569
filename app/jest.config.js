const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship as ES modules or as source, so Babel must read them too.
const UNCOMPILED = ['@shopify/flash-list', '@gorhom', 'supercluster', 'kdbush', 'standard-navigation'];

const createProject = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/../test/app/setUp.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
  ),
});

module.exports = {
  projects: [
    createProject('ios', ['**/__tests__/*.test.js']),
    // Platform differences are in the entry point, the hooks and the device services.
    createProject('android', [
      '<rootDir>/__tests__/*.test.js',
      '<rootDir>/{hooks,services/device}/__tests__/*.test.js',
    ]),
  ],
  // With a cold cache, Babel takes most of the time, and parallel workers would each compile the same files.
  maxWorkers: 1,
  testTimeout: 180_000,
};
