import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type ApiError, toApiError } from './apiError';
import type { ApiRequest } from './client';

/** What the base query needs from the store's thunk extra argument. */
export interface ApiContext {
  sendRequest: <Body>(request: ApiRequest) => Promise<Body>;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
  const { sendRequest } = api.extra as ApiContext;
  try {
    return { data: await sendRequest({ ...request, signal: api.signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery,
  tagTypes: ['Catalog', 'EditorList', 'EditorRecord'],
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
