const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Tests that render, or that load a native module. They run once for each platform. */
const NATIVE_TEST_PATTERNS = ['**/*.test.tsx', '**/native*.test.ts'];

const UNTRANSPILED_PACKAGES = [
  '@bsky.app',
  '@expo',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'expo',
  'react-error-boundary',
  'react-freeze',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: iosPreset.moduleNameMapper,
  testEnvironment: '<rootDir>/test/support/environment.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
};

function createNativeProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    testMatch: NATIVE_TEST_PATTERNS,
    resolver: '<rootDir>/test/support/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': ['babel-jest', babelOptions] },
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup.ts',
      '<rootDir>/test/support/nativeSetup.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/native*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
    createNativeProject('ios', iosPreset),
    createNativeProject('android', androidPreset),
  ],
};
