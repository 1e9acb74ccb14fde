import { Linking, NativeModules } from 'react-native';

import { NATIVE_MODULES } from './nativeModules';

Object.assign(NativeModules, NATIVE_MODULES);

// The preset's mock resolves to undefined, whereas both platforms resolve to null.
jest.mocked(Linking.getInitialURL).mockResolvedValue(null);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
