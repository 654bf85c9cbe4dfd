// The libraries' own mocks load their whole source in every test file. The app uses only these exports.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  default: { View: require('react-native').View },
  useReducedMotion: () => false,
}));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: require('react-native').View }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Practice is mounted below every screen, and its portraits would be most of the nodes that each query visits.
jest.mock('../../src/components/Portrait.tsx', () => ({ Portrait: () => null }));
