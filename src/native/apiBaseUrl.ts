import { type TurboModule, TurboModuleRegistry } from 'react-native';

const DEV_SERVER_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string | null };
}

/**
 * The host that served the JavaScript bundle, which is the developer's machine as this device
 * sees it: 10.0.2.2 on an Android emulator, a LAN address on an iPhone, otherwise localhost.
 */
function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const match = sourceCode.getConstants().scriptURL?.match(/^https?:\/\/(\[[^\]]+\]|[^:/]+)/);
  return match?.[1] ?? 'localhost';
}

export function getApiBaseUrl(configuredUrl: string | undefined): string {
  if (__DEV__) {
    return configuredUrl || `http://${getMetroHost()}:${DEV_SERVER_PORT}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL must be an https URL in a release build, got "${configuredUrl ?? ''}"`,
    );
  }
  return configuredUrl;
}
