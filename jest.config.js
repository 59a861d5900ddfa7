const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@kingstinct',
  '@noble',
  '@?expo',
  'd3-',
  'internmap',
  'fast-check',
  'pure-rand',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/ios',
  testMatch: ['**/*-test.ts?(x)'],
  setupFiles: ['<rootDir>/test/setup.ts'],
  // The first screen test of a fresh clone waits for Babel to transform React Native.
  testTimeout: 180_000,
  modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/ios'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};
