require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'FR' }],
  getCalendars: () => [{ timeZone: 'Europe/Paris' }],
}));
// jest-expo lacks a native module that this package needs on Android. Tests hand in a scheduler.
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
// FlashList's own jestSetup reads an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

Object.assign(globalThis, globalThis.nodeNetworkGlobals);

// Under Jest, NativeWind ignores className until components and styles are registered.
const { registerCSS, setupAllComponents } = require('react-native-css-interop/test');

beforeEach(() => {
  setupAllComponents();
  registerCSS(process.env.COMPILED_CSS, { inlineRem: 16 });
});
