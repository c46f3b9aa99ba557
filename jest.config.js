const MATH_TEST_DIRECTORIES = ['<rootDir>/src/math/', '<rootDir>/test/reference/'];

/** Name prefixes of the packages that ship ES modules, JSX or Flow and therefore need Babel. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'p-timeout',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', ...MATH_TEST_DIRECTORIES],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.js'],
    clearMocks: true,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a file loads the whole app, which Babel transforms when the cache is empty.
  testTimeout: 120_000,
  // A worker's heap grows with each file that renders the app; above this size it is restarted.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      displayName: 'math',
      testMatch: MATH_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
