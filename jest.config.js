const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Global lookups are slow in Jest's sandbox, and Drizzle and React make millions of them. */
const sandboxInjectedGlobals = ['Array', 'JSON', 'Math', 'Object', 'Symbol'];

/** Name prefixes of the packages that publish ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'expo',
  'gifted-charts-core',
  'heroui-native',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uniwind',
];

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/native/theme.ts', ...moduleNameMapper },
  sandboxInjectedGlobals,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  // Only a hang reaches this. The first native render compiles every lazily required module.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.ts$': '@swc/jest' },
      sandboxInjectedGlobals,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
