import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// Libraries that draw natively get the mocks that they publish.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/global.css', () => ({}));

configure({ asyncUtilTimeout: 3000 });
