const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble/hashes',
  '@reduxjs',
  'immer',
  'react-redux',
  'yoga-layout',
];

module.exports = {
  testTimeout: 180_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    setupFiles: ['<rootDir>/tests/native/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/native/empty-module.js',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
