import { baseApi } from './baseApi';
import type { ApiRequest } from './client';
import type {
  Artist,
  ArtistInput,
  ArtistPatch,
  District,
  DistrictInput,
  DistrictPatch,
  EditorExhibition,
  ExhibitionInput,
  ExhibitionPatch,
  GeocodeResult,
  GetQuery,
  GetResponse,
  Hall,
  HallInput,
  HallPatch,
} from './types';

type Collection = 'exhibitions' | 'artists' | 'halls' | 'districts';
type Cursor = string | null;
type ListFilter = Omit<GetQuery<'/editor/halls'>, 'cursor'>;
type ExhibitionFilter = Omit<GetQuery<'/editor/exhibitions'>, 'cursor'>;

interface Update<Patch> {
  id: string;
  patch: Patch;
}

interface FollowerCountQuery {
  hallId: string;
  artistIds: string[];
  exhibitionId?: string;
}

/** After a failed write nothing is refetched, so that the form keeps what was typed. */
function getInvalidatedTags(_record: unknown, error: unknown) {
  return error ? [] : (['Catalog', 'EditorList', 'EditorRecord'] as const);
}

function defineList(collection: Collection) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page: { nextCursor?: Cursor }) => page.nextCursor,
    },
    query: ({ queryArg, pageParam }: { queryArg: ListFilter; pageParam: Cursor }): ApiRequest => ({
      method: 'GET',
      path: `/editor/${collection}`,
      params: { ...queryArg, q: queryArg.q?.trim() || null, cursor: pageParam },
    }),
    providesTags: ['EditorList'] as const,
  };
}

function defineRead(collection: Collection) {
  return {
    query: (id: string): ApiRequest => ({ method: 'GET', path: `/editor/${collection}/${id}` }),
    providesTags: ['EditorRecord'] as const,
    // A form must not open on a cached record, whose `updatedAt` would cause a 409.
    keepUnusedDataFor: 0,
  };
}

function defineCreate(collection: Collection) {
  return {
    query: (body: object): ApiRequest => ({ method: 'POST', path: `/${collection}`, body }),
    invalidatesTags: getInvalidatedTags,
  };
}

function defineUpdate(collection: Collection) {
  return {
    query: ({ id, patch }: Update<object>): ApiRequest => ({
      method: 'PATCH',
      path: `/${collection}/${id}`,
      body: patch,
    }),
    invalidatesTags: getInvalidatedTags,
  };
}

export const editorApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listEditorExhibitions: build.infiniteQuery<
      GetResponse<'/editor/exhibitions'>,
      ExhibitionFilter,
      Cursor
    >(defineList('exhibitions')),
    getEditorExhibition: build.query<EditorExhibition, string>(defineRead('exhibitions')),
    createExhibition: build.mutation<EditorExhibition, ExhibitionInput>(
      defineCreate('exhibitions'),
    ),
    updateExhibition: build.mutation<EditorExhibition, Update<ExhibitionPatch>>(
      defineUpdate('exhibitions'),
    ),

    listEditorArtists: build.infiniteQuery<GetResponse<'/editor/artists'>, ListFilter, Cursor>(
      defineList('artists'),
    ),
    getEditorArtist: build.query<Artist, string>(defineRead('artists')),
    createArtist: build.mutation<Artist, ArtistInput>(defineCreate('artists')),
    updateArtist: build.mutation<Artist, Update<ArtistPatch>>(defineUpdate('artists')),

    listEditorHalls: build.infiniteQuery<GetResponse<'/editor/halls'>, ListFilter, Cursor>(
      defineList('halls'),
    ),
    getEditorHall: build.query<Hall, string>(defineRead('halls')),
    createHall: build.mutation<Hall, HallInput>(defineCreate('halls')),
    updateHall: build.mutation<Hall, Update<HallPatch>>(defineUpdate('halls')),

    listEditorDistricts: build.infiniteQuery<GetResponse<'/editor/districts'>, ListFilter, Cursor>(
      defineList('districts'),
    ),
    getEditorDistrict: build.query<District, string>(defineRead('districts')),
    createDistrict: build.mutation<District, DistrictInput>(defineCreate('districts')),
    updateDistrict: build.mutation<District, Update<DistrictPatch>>(defineUpdate('districts')),

    geocode: build.query<GeocodeResult[], string>({
      query: (address) => ({ method: 'GET', path: '/geocode', params: { address } }),
      transformResponse: ({ items }: GetResponse<'/geocode'>) => items,
    }),
    getFollowerCount: build.query<number, FollowerCountQuery>({
      query: (query) => ({
        method: 'GET',
        path: '/editor/follower-count',
        params: { ...query, artistIds: query.artistIds.join(',') || null },
      }),
      transformResponse: (body: GetResponse<'/editor/follower-count'>) => body.followerCount,
      providesTags: ['EditorRecord'],
    }),
  }),
});

export const {
  useListEditorExhibitionsInfiniteQuery,
  useGetEditorExhibitionQuery,
  useCreateExhibitionMutation,
  useUpdateExhibitionMutation,
  useListEditorArtistsInfiniteQuery,
  useGetEditorArtistQuery,
  useCreateArtistMutation,
  useUpdateArtistMutation,
  useListEditorHallsInfiniteQuery,
  useGetEditorHallQuery,
  useCreateHallMutation,
  useUpdateHallMutation,
  useListEditorDistrictsInfiniteQuery,
  useGetEditorDistrictQuery,
  useCreateDistrictMutation,
  useUpdateDistrictMutation,
  useLazyGeocodeQuery,
  useGetFollowerCountQuery,
} = editorApi;
