const failOnConsole = require('jest-fail-on-console');
require('react-native-gesture-handler/jestSetup');

// A warning or an error fails the test. react-native-drawer-layout causes the one exception on import.
failOnConsole({ silenceMessage: (message) => message.startsWith('InteractionManager has been deprecated') });

// WatermelonDB's Node dispatcher runs the production SQLite adapter on better-sqlite3.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher', () =>
  jest.requireActual('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js'),
);
require('@nozbe/watermelondb/utils/common/logger').default.silence();

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// expo-router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));

// The TypeScript source lets the worklets Babel plugin process the gesture callbacks.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('@/ui/haptics');

jest.mock('expo-network', () => require('../fakes/fake-network'));

beforeEach(() => {
  const { ONLINE_STATE, setNetworkState } = require('../fakes/fake-network');
  setNetworkState(ONLINE_STATE);
});

// react-native-video's JavaScript runs unchanged; only its native module is replaced.
require('react-native').NativeModules.VideoManager = { setFullScreenCmd: jest.fn() };

// Jest has no layout engine, and FlashList mounts every row when they measure 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 73 }),
}));
