const babelConfig = require('./babel.config');

const ADAPTER_DIRECTORY = '<rootDir>/src/platform/expo/';
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
];

const moduleNameMapper = {
  '\\.css$': '<rootDir>/testing/empty-stylesheet.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@testing/(.*)$': '<rootDir>/testing/$1',
};

// Omits NativeWind's Babel preset, whose output imports react-native.
const nodeProject = {
  moduleNameMapper,
  testMatch: ['**/*.test.ts'],
  // A global is slow to read in Jest's sandbox, and drizzle reads these for each column of each row.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Reflect', 'String', 'Symbol'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'], plugins: babelConfig.plugins },
    ],
  },
};

function defineNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx', `${ADAPTER_DIRECTORY}*.test.ts`],
    moduleNameMapper,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/testing/set-up-native-mocks.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  // With a cold cache, a file's first render also transforms the react-native modules that it loads lazily.
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
      testPathIgnorePatterns: [ADAPTER_DIRECTORY],
    },
    defineNativeProject('ios'),
    defineNativeProject('android'),
    {
      ...nodeProject,
      displayName: 'integration',
      roots: ['<rootDir>/integration'],
      globalSetup: '<rootDir>/integration/support/global-setup.ts',
      globalTeardown: '<rootDir>/integration/support/global-teardown.ts',
    },
  ],
};
