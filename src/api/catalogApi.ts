import type { Bounds } from '@hallway/core';

import { baseApi } from './baseApi';
import type {
  ArtistDetail,
  DistrictWithCount,
  Exhibition,
  GetQuery,
  GetResponse,
  HallDetail,
  NearbyExhibition,
  SearchResults,
} from './types';

export const catalogApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNearbyExhibitions: build.query<NearbyExhibition[], GetQuery<'/exhibitions/nearby'>>({
      query: (params) => ({ method: 'GET', path: '/exhibitions/nearby', params }),
      transformResponse: ({ items }: GetResponse<'/exhibitions/nearby'>) => items,
      providesTags: ['Catalog'],
    }),
    getExhibitionsInBounds: build.query<
      GetResponse<'/exhibitions'>,
      { bounds: Bounds; date?: string }
    >({
      query: ({ bounds: { west, south, east, north }, date }) => ({
        method: 'GET',
        path: '/exhibitions',
        params: { bounds: [west, south, east, north].join(','), date },
      }),
      providesTags: ['Catalog'],
    }),
    getDistricts: build.query<DistrictWithCount[], GetQuery<'/districts'>>({
      query: (params) => ({ method: 'GET', path: '/districts', params }),
      transformResponse: ({ items }: GetResponse<'/districts'>) => items,
      providesTags: ['Catalog'],
    }),
    // A record's ID can come from a deep link, so it is encoded.
    getExhibition: build.query<Exhibition, string>({
      query: (id) => ({ method: 'GET', path: `/exhibitions/${encodeURIComponent(id)}` }),
      providesTags: ['Catalog'],
    }),
    getHall: build.query<HallDetail, string>({
      query: (id) => ({ method: 'GET', path: `/halls/${encodeURIComponent(id)}` }),
      providesTags: ['Catalog'],
    }),
    getArtist: build.query<ArtistDetail, string>({
      query: (id) => ({ method: 'GET', path: `/artists/${encodeURIComponent(id)}` }),
      providesTags: ['Catalog'],
    }),
    searchCatalog: build.query<SearchResults, string>({
      query: (q) => ({ method: 'GET', path: '/search', params: { q } }),
      providesTags: ['Catalog'],
    }),
  }),
});

export const {
  useGetNearbyExhibitionsQuery,
  useGetExhibitionsInBoundsQuery,
  useGetDistrictsQuery,
  useGetExhibitionQuery,
  useGetHallQuery,
  useGetArtistQuery,
  useSearchCatalogQuery,
} = catalogApi;
