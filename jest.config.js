const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble/hashes',
  'uuid',
];

const transformIgnorePatterns = [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupCleanup.ts', '<rootDir>/test/setupScreens.ts'],
    transformIgnorePatterns,
    testMatch,
  };
}

module.exports = {
  testTimeout: 90_000,
  projects: [
    {
      displayName: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/setupCleanup.ts'],
      transformIgnorePatterns,
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    createPlatformProject('android', ['<rootDir>/__tests__/**/*.test.tsx']),
    createPlatformProject('ios', ['<rootDir>/__tests__/acceptance/*.test.tsx']),
  ],
};
