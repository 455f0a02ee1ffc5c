const UNCOMPILED =
  'react-native|@react-native|@react-navigation|@shopify/react-native-skia|@dr.pogodin|@sayem314';

module.exports = {
  displayName: 'client',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/jest.setup.js',
    '<rootDir>/../../tools/seedProperties.js'
  ],
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED}))`]
};
