jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => {
  const mock = jest.requireActual('react-native-keyboard-controller/jest');
  // The library's own mock lacks this method.
  mock.KeyboardAwareScrollView.prototype.assureFocusedInputVisible = jest.fn();
  return mock;
});

// React Native has this from its native side.
globalThis.requestIdleCallback ??= (callback) => setTimeout(callback);
