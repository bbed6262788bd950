const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/setup/nativeModules.ts',
    '<rootDir>/__tests__/setup/failOnWarnings.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  projects: [appProject, 'contract', 'server', 'gateway', 'dev'],
  testTimeout: 60_000,
  // More workers' servers could exceed PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(3, availableParallelism()),
};
