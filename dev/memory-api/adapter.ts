// Routes axios requests to in-process servers by base URL, so that tests need no socket.
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { HttpRequest, HttpResponse } from './router';

export type ServerResult = HttpResponse | 'network' | 'timeout';
export type Server = (request: HttpRequest) => Promise<ServerResult>;

const BASE_URL_PREFIX = 'http://memory-api.invalid/';

const servers = new Map<string, Server>();
const networkAdapter = axios.defaults.adapter;
let serverCount = 0;

function toHttpRequest(config: InternalAxiosRequestConfig): HttpRequest {
  const params = Object.entries((config.params ?? {}) as Record<string, unknown>);
  const authorization = config.headers.get('Authorization');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '/',
    query: Object.fromEntries(
      params
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => [name, String(value)]),
    ),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
  };
}

/** Applies the request's timeout and abort signal, which axios leaves to its adapters. */
function waitForResult(result: Promise<ServerResult>, config: InternalAxiosRequestConfig) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return new Promise<ServerResult>((resolve, reject) => {
    if (config.timeout) timeoutId = setTimeout(() => resolve('timeout'), config.timeout);
    config.signal?.addEventListener?.('abort', () => reject(new axios.CanceledError()));
    result.then(resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
}

async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const baseUrl = config.baseURL ?? '';
  if (!baseUrl.startsWith(BASE_URL_PREFIX)) return axios.getAdapter(networkAdapter)(config);

  const server = servers.get(baseUrl);
  const result = server ? await waitForResult(server(toHttpRequest(config)), config) : 'network';
  if (result === 'network') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (result === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);

  const { status, body = '' } = result;
  const response = { status, statusText: '', headers: {}, config, data: body };
  if (config.validateStatus?.(status) === false) {
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
}

/** Affects the axios instances that are created afterward. */
export function registerServer(server: Server): { baseUrl: string; unregister: () => void } {
  serverCount += 1;
  const baseUrl = `${BASE_URL_PREFIX}${serverCount}`;
  servers.set(baseUrl, server);
  axios.defaults.adapter = sendRequest;
  return { baseUrl, unregister: () => void servers.delete(baseUrl) };
}
