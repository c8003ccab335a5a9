// What the presets leave out: the parts of three libraries that need a real screen.
import '@shopify/flash-list/jestSetup';

// That set-up gives rows their sizes, but also replaces the list with an export that is gone.
jest.dontMock('@shopify/flash-list');

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
