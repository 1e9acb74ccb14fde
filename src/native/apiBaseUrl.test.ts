import { sourceCodeModule } from '../../dev/native-mocks/nativeModules';
import { getApiBaseUrl } from './apiBaseUrl';

describe('in a debug build', () => {
  it.each([
    ['an Android emulator', 'http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:3000'],
    ['an iOS simulator', 'http://localhost:8081/index.bundle', 'http://localhost:3000'],
    ['a device on the LAN', 'http://192.168.0.7:8081/index.bundle', 'http://192.168.0.7:3000'],
    ['an embedded bundle', 'file:///Hallway.app/main.jsbundle', 'http://localhost:3000'],
  ])('derives the dev server URL for %s', (_name, scriptURL, expectedUrl) => {
    sourceCodeModule.getConstants.mockReturnValueOnce({ scriptURL });

    expect(getApiBaseUrl('')).toBe(expectedUrl);
  });

  it('prefers API_URL', () => {
    expect(getApiBaseUrl('http://staging.test')).toBe('http://staging.test');
  });
});

describe('in a release build', () => {
  beforeEach(() => {
    Object.assign(globalThis, { __DEV__: false });
  });
  afterEach(() => {
    Object.assign(globalThis, { __DEV__: true });
  });

  it('returns an https API_URL', () => {
    expect(getApiBaseUrl('https://api.test')).toBe('https://api.test');
  });

  it.each([undefined, '', 'http://api.test'])('rejects API_URL %p', (configuredUrl) => {
    expect(() => getApiBaseUrl(configuredUrl)).toThrow('API_URL must be an https URL');
  });
});
