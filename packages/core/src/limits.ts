// Routes
export const MAX_ROUTE_STOPS = 10;
export const DEFAULT_START_TIME = '10:00';
export const MIN_VISIT_MINUTES = 15;
export const MAX_VISIT_MINUTES = 180;
export const DEFAULT_VISIT_MINUTES = 45;
export const VISIT_MINUTES_STEP = 15;
export const MIN_BREAK_MINUTES = 15;
export const MAX_BREAK_MINUTES = 180;

// Distances
export const TOO_FAR_METERS = 2_000;
export const NEARBY_RADIUS_METERS = 500;
export const DEFAULT_DISTRICT_RADIUS_METERS = 1_000;
export const MIN_DISTRICT_RADIUS_METERS = 100;
export const MAX_DISTRICT_RADIUS_METERS = 20_000;
export const MIN_DISTRICT_ZOOM = 1;
export const MAX_DISTRICT_ZOOM = 20;

// Text lengths, in characters
export const MAX_ROUTE_NAME_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;
/** Titles, names, regions, cities and labels. */
export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 300;
/** Descriptions and biographies. */
export const MAX_DESCRIPTION_LENGTH = 5_000;
export const MAX_ADMISSION_TEXT_LENGTH = 200;
export const MAX_PHONE_LENGTH = 40;
export const MAX_URL_LENGTH = 2_000;
export const MAX_SEARCH_QUERY_LENGTH = 100;
/** Of each record type. */
export const MAX_SEARCH_RESULT_COUNT = 30;
export const MAX_PUSH_TOKEN_LENGTH = 4_096;

// Catalog records
export const MAX_ARTISTS_PER_EXHIBITION = 200;
export const MAX_CLOSED_DATES = 1_000;
export const MAX_SPECIAL_HOURS = 400;
export const MAX_LAST_ADMISSION_MINUTES = 240;

// Records per user
export const MAX_SAVED_PER_USER = 2_000;
export const MAX_FOLLOWS_PER_USER = 2_000;
export const MAX_ROUTES_PER_USER = 500;

// Sign-in
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;
