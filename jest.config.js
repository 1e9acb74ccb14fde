// Packages that publish only ES modules or untranspiled source to React Native.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@maplibre',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush',
];

const baseProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

/** Runs the phone adapters' tests as `platform`, without those named after `otherPlatform`. */
function createNativeProject(platform, otherPlatform) {
  return {
    ...baseProject,
    displayName: platform,
    roots: ['<rootDir>/src/native'],
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    setupFiles: [...baseProject.setupFiles, '<rootDir>/dev/native-mocks/setup.ts'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test`],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    {
      ...baseProject,
      displayName: 'app',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
    },
    createNativeProject('ios', 'android'),
    createNativeProject('android', 'ios'),
  ],
  // A screen test renders the whole app, and the first one also transforms its modules.
  testTimeout: 60_000,
};
