const UNBUILT = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
  'nativewind',
  'nanoid',
  'saxen',
];

module.exports = {
  preset: 'jest-expo',
  rootDir: '../../..',
  roots: ['<rootDir>/test/phone/app'],
  testMatch: ['**/*.jest.{ts,tsx}'],
  testEnvironment: '<rootDir>/node_modules/@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  globalSetup: '<rootDir>/test/phone/app/packEngine.mjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/node_modules/@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/app/nativeBoundary.ts'],
  moduleNameMapper: { '^@dapple/licence$': '<rootDir>/dev/licence.ts' },
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT.join('|')})`, '/plugin/', '/babel-preset/'],
  fakeTimers: { enableGlobally: true },
  maxWorkers: 1,
  testTimeout: 300_000,
};
