/** These ship code that Jest must transform first. */
const UNTRANSPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@sentry',
  '@shopify',
  'hono',
  'nativewind',
  'standard-navigation',
];

function projectFor(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  };
}

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  testTimeout: 60_000,
  // A worker ends with about 2 GB of heap, which can take longer to free than the default 500 ms.
  workerGracefulExitTimeout: 5000,
};
