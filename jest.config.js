const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@kingstinct',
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
  testTimeout: 60_000,
  modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/ios'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};
