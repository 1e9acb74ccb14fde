// Mocks of the native halves of libraries that publish no Jest mock. Their JavaScript runs as is.

interface Credentials {
  username: string;
  password: string;
}

interface KeychainOptions {
  service: string;
}

const keychainItems = new Map<string, Credentials>();

export const keychainModule = {
  getGenericPasswordForOptions: jest.fn(({ service }: KeychainOptions) =>
    Promise.resolve(keychainItems.get(service) ?? false),
  ),
  setGenericPasswordForOptions: jest.fn(
    ({ service }: KeychainOptions, username: string, password: string): Promise<object | false> => {
      keychainItems.set(service, { username, password });
      return Promise.resolve({ service });
    },
  ),
  resetGenericPasswordForOptions: jest.fn(({ service }: KeychainOptions) =>
    Promise.resolve(keychainItems.delete(service)),
  ),
};

export const geolocationModule = {
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

const mapViewModule = {
  getViewState: jest.fn(() =>
    Promise.resolve({ center: [127, 37.5], zoom: 14, bounds: [126.9, 37.4, 127.1, 37.6] }),
  ),
};

export const cameraModule = { setStop: jest.fn(() => Promise.resolve()) };

export const sourceCodeModule = {
  getConstants: jest.fn((): { scriptURL: string | null } => ({ scriptURL: null })),
};

const pickerModule = { dismiss: jest.fn() };

export const NATIVE_MODULES = {
  MLRNCameraModule: cameraModule,
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: () => ({ remove: jest.fn() }), setLogLevel: jest.fn() },
  MLRNMapViewModule: mapViewModule,
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
  RNCConfigModule: { getConfig: () => ({ config: { MAPBOX_ACCESS_TOKEN: 'pk.test' } }) },
  RNCDatePicker: pickerModule,
  RNCGeolocation: geolocationModule,
  RNCMaterialDatePicker: pickerModule,
  RNCMaterialTimePicker: pickerModule,
  RNCTimePicker: pickerModule,
  RNKeychainManager: keychainModule,
  SourceCode: sourceCodeModule,
};
