/** Runs before each Jest file: library mocks, seeded property tests, and no console warnings. */
import * as fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// There is no layout under Jest, so FlashList is told that its window is a phone's screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
  };
});

fc.configureGlobal({ seed: 20261225 });

let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
