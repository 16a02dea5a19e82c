const UNCOMPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|standard-navigation|nativewind|@gorhom|@shopify|immer|react-redux|@reduxjs|@formatjs';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/acceptance', '<rootDir>/tests/unit'],
    globalSetup: '<rootDir>/tests/support/compileStyles.js',
    testEnvironment: '<rootDir>/tests/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeMocks.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
