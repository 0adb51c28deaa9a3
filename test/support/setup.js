import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { NativeModules } from 'react-native';
import { useServerClock } from '../../state/serverClock';
import { endSession } from '../../state/session';
import { useSpending } from '../../state/spending';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The Android picker requires its native module on import.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// App loads the icon font before the first render; otherwise each icon loads it and re-renders.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// FlashList renders no rows until it has measured itself, and its own jestSetup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 50 }),
  };
});

// @react-navigation/stack 7 triggers this warning on import, in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been')) printWarning(message, ...details);
};

process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'support@fantail.test';

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// The stack navigator sets state when a transition ends. The stock mock ends it outside `act`.
NativeModules.NativeAnimatedModule.startAnimatingNode = (_id, _nodeTag, _config, onEnd) => {
  setTimeout(() => act(() => onEnd({ finished: true })), 0);
};

// These library components set state from timers of their own, which no test can wrap in `act`.
const LIBRARY_TIMER_WARNING =
  /^An update to (BottomTabView|Animated\(View\)|ForwardRef\(FlashList\)|ViewHolderCollection) inside a test/;

// A console error fails its test; a test that expects one replaces `console.error` with a spy. An
// `act` warning is only printed, because whether a countdown's tick causes one depends on timing.
const consoleErrors = [];
const printError = console.error;
console.error = (...details) => {
  const message = format(...details);
  if (LIBRARY_TIMER_WARNING.test(message)) return;
  if (!message.includes('not wrapped in act')) consoleErrors.push(message);
  printError(message);
};

afterEach(() => {
  expect(consoleErrors.splice(0)).toEqual([]);
});

beforeEach(() => {
  endSession();
  useServerClock.setState({ offsetMs: 0 });
  useSpending.setState(useSpending.getInitialState());
  onlineManager.setOnline(true);
});
