import type { Coordinates } from '@hallway/core';

import type { ColorScheme } from '../../src/theme/colors';
import { createEmitter } from './emitter';

/** `timedOut` is a granted permission with no GPS fix. */
export type LocationAccess = 'notAsked' | 'granted' | 'approximate' | 'denied' | 'timedOut';

/** The settings of the fake phone and its record of outgoing calls. Serializable as JSON. */
export interface DeviceState {
  coordinates: Coordinates;
  locationAccess: LocationAccess;
  isLocationPromptVisible: boolean;
  isConnected: boolean;
  /** Added to the system time. */
  clockOffsetMs: number;
  timeZone: string;
  isPushAllowed: boolean;
  /** Null while the app is not registered. */
  pushToken: string | null;
  /** URL schemes, such as `nmap`, that no installed app handles. */
  unsupportedUrlSchemes: string[];
  openedUrls: string[];
  sharedContents: { title: string; message: string }[];
  clipboardText: string | null;
  colorSchemeOverride: ColorScheme | null;
  /** The system's text size: 2 is 200%. */
  fontScale: number;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  coordinates: { lat: 37.5796, lng: 126.981 },
  locationAccess: 'granted',
  isLocationPromptVisible: false,
  isConnected: true,
  clockOffsetMs: 0,
  timeZone: 'Asia/Seoul',
  isPushAllowed: true,
  pushToken: null,
  unsupportedUrlSchemes: [],
  openedUrls: [],
  sharedContents: [],
  clipboardText: null,
  colorSchemeOverride: null,
  fontScale: 1,
};

export interface DeviceStore {
  getState: () => DeviceState;
  setState: (changes: Partial<DeviceState>) => void;
  subscribe: (listener: (state: DeviceState) => void) => () => void;
}

export function createDeviceStore(initialState: Partial<DeviceState> = {}): DeviceStore {
  let state = { ...DEFAULT_DEVICE_STATE, ...initialState };
  const emitter = createEmitter<DeviceState>();
  return {
    getState: () => state,
    setState: (changes) => {
      state = { ...state, ...changes };
      emitter.emit(state);
    },
    subscribe: emitter.subscribe,
  };
}

/** Reports the selected value now and after each change, comparing values as JSON. */
export function watchDeviceState<Value>(
  store: DeviceStore,
  selectValue: (state: DeviceState) => Value,
  listener: (value: Value) => void,
): () => void {
  let previousJson: string | undefined;
  const reportChange = () => {
    const value = selectValue(store.getState());
    const json = JSON.stringify(value);
    if (json !== previousJson) {
      previousJson = json;
      listener(value);
    }
  };
  const unsubscribe = store.subscribe(reportChange);
  reportChange();
  return unsubscribe;
}
