// Stand-ins for native code: each library's own, where it ships one.
import 'react-native-gesture-handler/jestSetup';
import 'react-native-worklets';
import { act, configure } from '@testing-library/react-native';
import { NativeModules, Platform, ReactNativeVersion } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// FlashList 2.0's own setup file names an export that it no longer has, so this gives its sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(72),
  };
});

// No window or picker is really on its way.
jest.mock('../../../app/src/constants/systemDelays.js', () => ({
  SYSTEM_DELAYS_MS: { iosModalGone: 0, iosPickerGone: 0, androidWindowFocus: 0 },
}));

// The scripted socket never answers, and a slow test must not find the app turned offline.
jest.mock('@wingcall/rules/link.js', () => {
  const link = jest.requireActual('@wingcall/rules/link.js');
  return { ...link, HEARTBEAT: { ...link.HEARTBEAT, staleAfterMs: 3_600_000 } };
});

// A retry comes at a random moment, and would redraw the screen between a test's steps.
jest.mock('../../../app/src/utils/backoff.js', () => ({ backoffMs: jest.fn(() => 3_600_000) }));

// A test's first call may come sooner than a finger's could.
jest.mock('@wingcall/rules/show/timing.js', () => {
  const timing = jest.requireActual('@wingcall/rules/show/timing.js');
  return { ...timing, SHOW_TIMING: { ...timing.SHOW_TIMING, armingMs: 0 } };
});

// The preset reports version 1000, which sends libraries down paths that no phone takes.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Frames and the ends of animations come from the phone and draw again, so they run inside `act`.
// Worklets sets its own frame timer as it loads, which is why it is imported above.
const fromThePhone = (callback) => setTimeout(() => act(() => void callback()));
globalThis.requestAnimationFrame = (onFrame) => fromThePhone(() => onFrame(performance.now()));
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (id, node, config, onEnd) => fromThePhone(() => onEnd({ finished: true }))
);

// React records a stack for every element, and Jest asks for 100 frames of each.
Error.stackTraceLimit = 12;

configure({ asyncUtilTimeout: 20_000 });
