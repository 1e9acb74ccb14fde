import { baseApi } from './baseApi';
import type { GetResponse, PostBody, User, UserPatch } from './types';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, PostBody<'/auth/code'>>({
      query: (body) => ({ method: 'POST', path: '/auth/code', body }),
    }),
    updateProfile: build.mutation<User, UserPatch>({
      query: (body) => ({ method: 'PATCH', path: '/me', body }),
    }),
    // A mutation, so that the export is neither cached nor refetched.
    exportData: build.mutation<GetResponse<'/me/export'>, void>({
      query: () => ({ method: 'GET', path: '/me/export' }),
    }),
  }),
});

export const { useRequestCodeMutation, useUpdateProfileMutation, useExportDataMutation } =
  accountApi;
