const expoPreset = require('jest-expo/jest-preset');

// In UTC, the tests could not tell the local clock from the UTC one.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'd3-',
  'internmap',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  testTimeout: 120_000,
  // Without this, every Math call crosses the sandbox and numeric tests run many times slower.
  sandboxInjectedGlobals: ['Math'],
  // The preset leaves out .mjs files, which d3 ships.
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};
