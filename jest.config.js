const FLOW_TESTS = '<rootDir>/src/**/*.flow.test.tsx';

const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

// The Python environment holds package.json files that Jest would otherwise index.
const modulePathIgnorePatterns = ['<rootDir>/server/'];

// These packages ship Flow, JSX or ES modules, so Babel has to transform them.
const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
];

function createNativeProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
    clearMocks: true,
    modulePathIgnorePatterns,
    moduleNameMapper: {
      ...sourceAlias,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first render of a flow test transforms every route.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/core/**/*.test.ts'],
      moduleNameMapper: sourceAlias,
      modulePathIgnorePatterns,
    },
    createNativeProject('unit', 'ios', [
      '<rootDir>/src/{api,ui,components}/**/*.test.{ts,tsx}',
      '<rootDir>/dev/**/*.test.{ts,tsx}',
      '!**/*.flow.test.tsx',
    ]),
    createNativeProject('flow-ios', 'ios', [FLOW_TESTS]),
    createNativeProject('flow-android', 'android', [FLOW_TESTS]),
  ],
};
