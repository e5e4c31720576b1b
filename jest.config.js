const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const FAIL_ON_CONSOLE = '<rootDir>/tests/support/jest/failOnConsole.ts';
const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

/** Name prefixes of the packages that are published as ES modules, JSX or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

function createPhoneProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/*.test.tsx',
      '<rootDir>/{src,dev}/**/*.test.tsx',
      '<rootDir>/src/services/device/**/*.test.ts',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/jest/emptyModule.ts',
      // One copy of the library, so that jest-utils sees the handlers that components register.
      '^react-native-gesture-handler$': `${GESTURE_HANDLER_SOURCE}/index.ts`,
      '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
      '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${GESTURE_HANDLER_SOURCE}/components/$1`,
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/jest/nativeModuleMocks.ts',
    ],
    setupFilesAfterEnv: [FAIL_ON_CONSOLE],
  };
}

module.exports = {
  // Jest has one timeout for all projects. It covers an emulated function's cold start, and a first
  // render that transforms React Native with an empty cache.
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/*.test.ts', '<rootDir>/{src,dev,functions/src,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/device/'],
      setupFilesAfterEnv: [FAIL_ON_CONSOLE],
    },
    {
      ...createPhoneProject('ios', iosPreset),
      testPathIgnorePatterns: ['\\.android\\.test\\.tsx?$'],
    },
    {
      ...createPhoneProject('android', androidPreset),
      testPathIgnorePatterns: ['\\.ios\\.test\\.tsx?$'],
    },
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/tests/rules/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'integration',
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/retryInCi.ts'],
      testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
    },
  ],
};
