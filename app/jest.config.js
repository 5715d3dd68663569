const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship as ES modules or as source, so Babel must read them too.
const UNCOMPILED = ['@shopify/flash-list', '@gorhom', 'supercluster', 'kdbush', 'standard-navigation'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/__tests__/*.test.js'],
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

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
