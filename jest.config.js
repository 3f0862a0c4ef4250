const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Dates render in the phone's zone. One that differs from UTC exposes date arithmetic done in UTC.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = ['nativewind', '@shopify/flash-list'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
