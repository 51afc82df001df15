// East of UTC, where reading a local date through UTC gives the wrong day.
process.env.TZ = 'Asia/Seoul';

// These packages ship JSX or ES modules, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@notifee',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  'uuid',
  'react-error-boundary',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/__tests__/support/global-setup.mjs',
  globalTeardown: '<rootDir>/__tests__/support/global-teardown.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/__tests__/support/native-mocks.js',
    '<rootDir>/__tests__/support/hermes-globals.js',
  ],
  // Metro bundles the source of these packages.
  moduleNameMapper: {
    // In the CommonJS build, worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // Gesture Handler imports from `src`, so the build would be a second copy.
    '^react-native-reanimated$': 'react-native-reanimated/src',
  },
  // Merging each package's own source maps is slow.
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { inputSourceMap: false }] },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    // React's renderer is 700 kB of plain CommonJS.
    'react-native/Libraries/Renderer/implementations/',
  ],
  clearMocks: true,
  // TanStack Query leaves five-minute cache timers running after the app unmounts.
  forceExit: true,
  // With a cold cache, every further worker would transform the same files again.
  maxWorkers: 1,
  testTimeout: 300_000,
};
