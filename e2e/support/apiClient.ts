import axios, { isAxiosError } from 'axios';

import { API_PATH } from '../../dev/preview/proxyPaths.mts';
import { PREVIEW_URL } from './settings';

/** Resolves to the response body, and rejects on a status other than 2xx. */
type SendRequest = <Result = void>(path: string, body?: object) => Promise<Result>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

/** Calls the API from the test process, so it also works while the device is offline. */
export function createApiClient(token?: string, pathPrefix = API_PATH): ApiClient {
  const client = axios.create({
    baseURL: `${PREVIEW_URL}${pathPrefix}`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
  const createSender =
    (method: string): SendRequest =>
    async (url, data) => {
      try {
        return (await client.request({ method, url, data })).data;
      } catch (error) {
        const detail = isAxiosError(error) ? JSON.stringify(error.response?.data) : '';
        throw new Error(`${method} ${url} failed: ${String(error)} ${detail}`, { cause: error });
      }
    };
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}
