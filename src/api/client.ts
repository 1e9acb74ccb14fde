import axios from 'axios';

import { toApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  params?: object;
  body?: object;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Resolves to the response body, or rejects with an `ApiError`. */
  sendRequest: <Body>(request: ApiRequest, token: string | null) => Promise<Body>;
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest<Body>(request: ApiRequest, token: string | null): Promise<Body> {
    try {
      const response = await http.request<Body>({
        method: request.method,
        url: request.path,
        params: request.params,
        data: request.body,
        signal: request.signal,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });
      return response.data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  return { sendRequest };
}
