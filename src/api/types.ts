import type { components, paths } from './schema.generated';

type Schemas = components['schemas'];

type RequestBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

/** The body of an operation's 200 response. */
export type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

export type GetResponse<Path extends keyof paths> = ResponseBody<paths[Path]['get']>;
export type GetQuery<Path extends keyof paths> = paths[Path]['get'] extends
  { parameters: { query?: infer Query } } | undefined
  ? NonNullable<Query>
  : never;
export type PostBody<Path extends keyof paths> = RequestBody<paths[Path]['post']>;
export type PutBody<Path extends keyof paths> = RequestBody<paths[Path]['put']>;
export type PatchBody<Path extends keyof paths> = RequestBody<paths[Path]['patch']>;

export type Hall = Schemas['Hall'];
export type PlacedHall = Schemas['PlacedHall'];
export type HallDetail = Schemas['HallDetail'];
export type Artist = Schemas['Artist'];
export type ArtistSummary = Schemas['ArtistSummary'];
export type ArtistDetail = Schemas['ArtistDetail'];
export type Exhibition = Schemas['Exhibition'];
export type EditorExhibition = Schemas['EditorExhibition'];
export type NearbyExhibition = Schemas['NearbyExhibition'];
export type District = Schemas['District'];
export type DistrictWithCount = Schemas['DistrictWithCount'];
export type SearchResults = GetResponse<'/search'>;
export type GeocodeResult = GetResponse<'/geocode'>['items'][number];

export type User = Schemas['User'];
export type UserPatch = PatchBody<'/me'>;
export type Credentials = PostBody<'/auth/verify'>;
export type Session = ResponseBody<paths['/auth/verify']['post']>;

export type SavedExhibition = Schemas['SavedExhibition'];
export type Follow = Schemas['Follow'];
export type FollowTargetType = Follow['targetType'];
export type FollowTarget = PutBody<'/follows'>;
export type FeedItem = Schemas['FeedItem'];
export type Route = Schemas['Route'];
export type RouteInput = PostBody<'/routes'>;
export type RoutePatch = PatchBody<'/routes/{id}'>;
export type RoutePlan = Schemas['RoutePlan'];
export type PlanRequest = PostBody<'/routes/plan'>;

export type HallInput = PostBody<'/halls'>;
export type HallPatch = PatchBody<'/halls/{id}'>;
export type ArtistInput = PostBody<'/artists'>;
export type ArtistPatch = PatchBody<'/artists/{id}'>;
export type ExhibitionInput = PostBody<'/exhibitions'>;
export type ExhibitionPatch = PatchBody<'/exhibitions/{id}'>;
export type DistrictInput = PostBody<'/districts'>;
export type DistrictPatch = PatchBody<'/districts/{id}'>;
