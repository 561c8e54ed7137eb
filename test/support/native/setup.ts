import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import './theme';

configure({ asyncUtilTimeout: 60_000 });

// SQLite and sync update the UI between assertions, outside any `act` scope. Use `findBy` queries.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// The query cache's five-minute eviction timers would keep Jest running, and each file's whole
// module graph in memory.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => (delayMs === 0 ? setTimeout(callback, 0) : 0),
  clearTimeout,
  setInterval,
  clearInterval,
});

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

// Loads the package's `react-native` entry, as Metro does. The worklets of its CommonJS build
// capture every export of react-native, including native modules that Jest lacks.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The test renderer has no native views, and the bottom sheet warns when a handle is null.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
