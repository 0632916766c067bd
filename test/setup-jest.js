/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no row until it has measured its layout. Its own jestSetup.js refers to a removed export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 44 }),
  };
});

// Where Buffer exists, @exodus/bytes expects Node's TextDecoder. Expo installs one that handles UTF-8 only.
globalThis.TextDecoder = require('node:util').TextDecoder;
