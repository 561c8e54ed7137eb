import './theme';

// The first render compiles every lazily required module.
jest.setTimeout(120_000);

// react-native-mmkv substitutes its own in-memory store under Jest, but still imports this package.
jest.mock('react-native-nitro-modules', () => ({}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite-mock'));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(async () => undefined),
}));
