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
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/__tests__/native-mocks.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  clearMocks: true,
  testTimeout: 120_000,
};
