const path = require('node:path');

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/testing/mockDevice.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/afterEachTest.ts'],
    moduleNameMapper: {
      // The phone's build of axios would talk to the preset's empty XMLHttpRequest.
      '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
      '^react-native-maps$': '<rootDir>/testing/fakeMaps.tsx',
    },
    // uuid ships only as an ES module.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|'),
    ),
    modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/startSharedServer.ts',
  globalTeardown: '<rootDir>/testing/stopSharedServer.ts',
  testTimeout: 60_000,
};
