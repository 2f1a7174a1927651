const nativePreset = require('@react-native/jest-preset/jest-preset');

// Packages that ship untranspiled or as ES modules only.
const UNTRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',

  '@sayem314',
  '@reduxjs',
  '@tanstack',
  '@mapbox',
  'react-redux',
  'react-error-boundary',
  'immer',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
  'supercluster',
  'kdbush',
  'flatqueue',
  'pbf',
  'geojson-vt',
  'rbush',
  'quickselect',
];

const shared = {
  transform: {...nativePreset.transform, '^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  roots: [
    '<rootDir>/src',
    '<rootDir>/tools',
    '<rootDir>/dev',
    '<rootDir>/test',
  ],
};

const phone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...nativePreset.haste, defaultPlatform: platform},
  resolver: '<rootDir>/test/support/jestResolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
  testMatch,
  testPathIgnorePatterns: ['<rootDir>/src/core/'],
});

module.exports = {
  globalSetup: '<rootDir>/test/support/jestGlobalSetup.js',
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(src/core|tools|dev)/**/*.test.ts'],
    },
    phone('ios', ['<rootDir>/src/**/*.test.ts?(x)']),
    phone('android', ['<rootDir>/src/device/**/*.test.ts?(x)']),
  ],
};
