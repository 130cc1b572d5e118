import { configure } from '@testing-library/react-native';

import { isLibraryTimerWarning } from './isLibraryTimerWarning';

// Each library's own published mock replaces its native module.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// App keeps the splash screen until the icon font has loaded, so the tests start from there.
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: jest.fn(() => [true, null]) }));

const logError = console.error;
console.error = (...values) => {
  if (!isLibraryTimerWarning(values[0])) logError(...values);
};

// Gluestack reads React Native's deprecated SafeAreaView when it is imported.
const logWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('SafeAreaView has been deprecated')) logWarning(...values);
};

configure({ asyncUtilTimeout: 20_000 });
