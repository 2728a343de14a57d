import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const { useState } = jest.requireActual('react');
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...reanimatedMock,
    // The shipped mock lacks the first hook, and forgets the second one's value at each render.
    useReducedMotion: () => false,
    useSharedValue: (value) => useState(reanimatedMock.useSharedValue(value))[0],
  };
});
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('./stores').createResettableStore,
}));
// Metro bundles this source, while Jest would take a build whose callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
