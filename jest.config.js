const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr\\.pogodin',
  'react-error-boundary',
];

const REACT_NATIVE_PROJECT = {
  preset: '@react-native/jest-preset',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/src/{domain,services}/**/*.test.ts',
        '<rootDir>/dev/**/*.test.ts',
      ],
    },
    {
      ...REACT_NATIVE_PROJECT,
      displayName: 'adapters',
      testMatch: ['<rootDir>/src/modules/**/*.test.ts'],
    },
    {
      ...REACT_NATIVE_PROJECT,
      displayName: 'react-native',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/(domain|services|modules)/'],
      // Android has a back button to test, which iOS lacks.
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
      clearMocks: true,
    },
  ],
};
