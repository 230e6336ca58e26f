const path = require('node:path');

const SOURCE_FILES = '\\.[jt]sx?$';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE_FILES];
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
    // Metro handles the `import()` of lazy screens itself, so the preset leaves it as it is.
    transform: {
      [SOURCE_FILES]: [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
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
