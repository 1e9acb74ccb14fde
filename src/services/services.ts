import { type ComponentType, createContext, useContext } from 'react';

import type { ColorScheme } from '../theme/colors';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PushGateway } from './push';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** The URL that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports URLs that open the running app. Returns a function that unsubscribes. */
  subscribe: (listener: (url: string) => void) => () => void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  /** The device's IANA time zone. */
  getTimeZone: () => string;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface Services {
  apiBaseUrl: string;
  map: MapService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  location: LocationService;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  links: LinkService;
  shareText: (content: { title: string; message: string }) => Promise<void>;
  copyText: (text: string) => void;
  /** Themes what the system draws: keyboard, pickers, share sheet. Null follows the system. */
  setColorScheme: (colorScheme: ColorScheme | null) => void;
  clock: Clock;
  pushGateway: PushGateway;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
