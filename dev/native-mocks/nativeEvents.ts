import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

export function createLocationError(name: keyof typeof ERROR_CODES) {
  return { code: ERROR_CODES[name], message: name, ...ERROR_CODES };
}

export function emitLocationError(name: keyof typeof ERROR_CODES) {
  DeviceEventEmitter.emit('geolocationError', createLocationError(name));
}

export function emitPosition(accuracy = 12) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 37.58, longitude: 126.98, accuracy },
  });
}

/** Notifies the most recently added AppState listener. */
export function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}
