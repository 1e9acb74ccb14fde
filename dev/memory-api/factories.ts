import { DEFAULT_START_TIME, DEFAULT_VISIT_MINUTES, type Hours } from '@hallway/core';
import { uuidv7 } from 'uuidv7';

import type {
  Artist,
  District,
  Exhibition,
  FeedItem,
  Follow,
  PlacedHall,
  Route,
  SavedExhibition,
  User,
} from '../../src/api/types';
import { getRouteSchedule } from '../../src/store/userData/routes';

const TIMESTAMP = '2020-01-01T00:00:00.000Z';

export function buildWeeklyHours(hours: Hours = ['10:00', '18:00']): PlacedHall['weeklyHours'] {
  return { 0: hours, 1: hours, 2: hours, 3: hours, 4: hours, 5: hours, 6: hours };
}

export function buildHall(overrides: Partial<PlacedHall> = {}): PlacedHall {
  return {
    id: uuidv7(),
    name: 'Gallery Onyu',
    region: 'Samcheong',
    address: '30 Samcheong-ro, Jongno-gu, Seoul',
    lat: 37.5796,
    lng: 126.981,
    timeZone: 'Asia/Seoul',
    weeklyHours: buildWeeklyHours(),
    closedDates: [],
    specialHours: [],
    lastAdmissionMinutes: 0,
    description: '',
    phone: null,
    websiteUrl: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildArtist(overrides: Partial<Artist> = {}): Artist {
  return { id: uuidv7(), name: 'Mira Seo', bio: '', updatedAt: TIMESTAMP, ...overrides };
}

/** `hallId` and `artistIds` follow `hall` and `artists`. */
export function buildExhibition(
  overrides: Partial<Omit<Exhibition, 'hallId' | 'artistIds'>> = {},
): Exhibition {
  const { hall = buildHall(), artists = [buildArtist()] } = overrides;
  return {
    id: uuidv7(),
    title: 'Slow Light',
    startDate: '2020-01-01',
    endDate: '2099-12-31',
    hoursOverride: null,
    extraClosedDates: [],
    posterUrl: null,
    description: '',
    admissionText: null,
    bookingUrl: null,
    isReservationRequired: false,
    published: true,
    publishedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    availability: { status: 'open', hours: ['10:00', '18:00'] },
    ...overrides,
    hall,
    hallId: hall.id,
    artists: artists.map(({ id, name }) => ({ id, name })),
    artistIds: artists.map(({ id }) => id),
  };
}

export function buildDistrict(overrides: Partial<District> = {}): District {
  return {
    id: uuidv7(),
    label: 'Samcheong',
    city: 'Seoul',
    centerLat: 37.5796,
    centerLng: 126.981,
    zoom: 15,
    radiusMeters: 1_000,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  const id = uuidv7();
  return {
    id,
    email: `visitor-${id.slice(-6)}@example.com`,
    displayName: 'Visitor',
    isEditor: false,
    notifyNew: true,
    hasPushToken: false,
    lastHomeVisitAt: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSavedExhibition(
  overrides: Partial<Omit<SavedExhibition, 'exhibitionId'>> = {},
): SavedExhibition {
  const { exhibition = buildExhibition() } = overrides;
  return {
    savedAt: TIMESTAMP,
    visitedAt: null,
    ...overrides,
    exhibition,
    exhibitionId: exhibition.id,
  };
}

export function buildFollow(overrides: Partial<Follow> = {}): Follow {
  return {
    targetType: 'artist',
    targetId: uuidv7(),
    name: 'Mira Seo',
    region: null,
    followedAt: TIMESTAMP,
    lastSeenAt: TIMESTAMP,
    hasNewExhibition: false,
    ...overrides,
  };
}

export function buildFeedItem(overrides: Partial<Omit<FeedItem, 'exhibitionId'>> = {}): FeedItem {
  const { exhibition = buildExhibition(), reason = 'artist' } = overrides;
  return {
    reason,
    targetId: (reason === 'artist' ? exhibition.artistIds[0] : undefined) ?? exhibition.hallId,
    publishedAt: exhibition.publishedAt ?? TIMESTAMP,
    read: false,
    ...overrides,
    exhibition,
    exhibitionId: exhibition.id,
  };
}

/** `exhibitionIds`, `stops` and `totalMinutes` are computed from `exhibitions` and the day. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  const route = {
    id: uuidv7(),
    name: 'Saturday',
    date: '2099-01-17',
    startTime: DEFAULT_START_TIME,
    startPoint: { lat: 37.5796, lng: 126.981, label: 'Gallery Onyu' },
    visitMinutes: DEFAULT_VISIT_MINUTES,
    exhibitions: [buildExhibition()],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
  return { ...route, ...getRouteSchedule(route, route.exhibitions), ...overrides };
}
