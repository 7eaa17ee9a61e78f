const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/frontend/$1' },
  modulePathIgnorePatterns: ['/dist/', '/.cache/'],
};

const phone = {
  ...common,
  displayName: 'phone',
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/frontend/testing/setup.ts'],
  testMatch: ['<rootDir>/frontend/{components,hooks,services,stores}/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|i18n-js|make-plural|nanoid))',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{backend,contract,scripts,frontend/{domain,locales,scripts,theme}}/**/*.test.ts',
      ],
    },
    phone,
    {
      ...phone,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/frontend/components/shell/everyScreen.test.tsx'],
    },
  ],
};
