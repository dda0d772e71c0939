const moduleNameMapper = {
  '\\.css$': '<rootDir>/tests/style-mock.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

const transformIgnorePatterns = [
  'node_modules/(?!@?react-native|@?expo|@shopify|@rapideditor|nativewind|standard-navigation)',
  'reanimated/plugin',
  '@react-native/babel-preset',
];

/** Pure TypeScript needs no React Native runtime, so it runs once, in Node. */
const domainProject = {
  displayName: 'domain',
  testEnvironment: 'node',
  roots: ['<rootDir>/src/domain', '<rootDir>/scripts', '<rootDir>/plugins'],
  setupFiles: ['<rootDir>/tests/setup-common.js'],
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
  transformIgnorePatterns,
  moduleNameMapper,
};

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/tests/environment.js',
  roots: ['<rootDir>/src'],
  testPathIgnorePatterns: ['<rootDir>/src/domain'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/setup-common.js',
    '<rootDir>/tests/setup-native.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
  moduleNameMapper,
});

module.exports = {
  projects: [domainProject, ...['ios', 'android'].map(createPlatformProject)],
  // The first test of a file also pays for transforming React Native with a cold cache.
  testTimeout: 180_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
