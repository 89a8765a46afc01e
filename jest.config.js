const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'entities',
  'exifreader',
  'immer',
  'react-redux',
  'sql-template-tag',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  // Vitest runs the .test.ts files, which need no React Native.
  testMatch: ['**/*.test.tsx'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/app/setUpLibraryMocks.ts',
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 120_000,
};
