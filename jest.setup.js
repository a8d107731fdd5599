require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-video ships no mock. This is the native module that it calls.
require('react-native').NativeModules.VideoManager = { seekCmd: jest.fn() };
