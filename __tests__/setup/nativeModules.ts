import { Platform, ReactNativeVersion } from 'react-native';

// Third-party native modules only. The app's own modules are never mocked.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The preset reports version 1000, which makes React Navigation use a deprecated module.
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });
