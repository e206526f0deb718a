const ES_MODULE_PACKAGES = ['cheap-ruler', 'd3-[^/]+', 'fit-file-parser', 'internmap', 'pbf', 'txml'];
const REACT_NATIVE_PACKAGES = [
  '@?expo[^/]*',
  '@?react-native[^/]*',
  '@kingstinct',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
];

const RETRY_SETUP_FILE = '<rootDir>/test/support/jest/retryEmulatorTests.ts';

const createTransformIgnorePatterns = (packagePatterns) => [
  `/node_modules/(?!(${packagePatterns.join('|')})/)`,
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@functions/(.*)$': '<rootDir>/functions/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?.tmp/'],
};

const createNodeProject = (displayName, testMatch) => ({
  ...sharedOptions,
  displayName,
  testMatch,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: createTransformIgnorePatterns(ES_MODULE_PACKAGES),
  setupFiles: ['<rootDir>/test/support/jest/setUpBackendEnvironment.ts'],
});

const createScreenProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/support/jest/screenEnvironment.js',
  resolver: '<rootDir>/test/support/jest/screenResolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: createTransformIgnorePatterns([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  setupFiles: ['<rootDir>/test/support/jest/setUpBackendEnvironment.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpScreenTests.ts', RETRY_SETUP_FILE],
});

module.exports = {
  testTimeout: 120_000,
  // A worker keeps the modules of each screen test, and is restarted past this size.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/**/__tests__/**/*.test.ts']),
    {
      ...createNodeProject('backend', ['<rootDir>/test/**/*.test.ts', '!**/__tests__/**']),
      setupFilesAfterEnv: [RETRY_SETUP_FILE],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
