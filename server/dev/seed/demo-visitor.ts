import type { ArtistName } from '../catalog/artists';
import type { DayOffset } from '../catalog/types';

export const EDITOR_EMAIL = 'editor@hallway.test';
export const VISITOR_EMAIL = 'visitor@hallway.test';
export const VISITOR_NAME = 'Ara';
export const VISITOR_TIME_ZONE = 'Asia/Seoul';

/** Covers every availability status, on every weekday. */
export const SAVED_TITLES = [
  'The Low Sun',
  'Tide Tables',
  'Last Tenants',
  'Three Doors',
  '종이의 집',
  'Slow Orbit',
  'Stone, Barely',
  'Night Garden',
  'Noon, Again',
  'Pocket Storms',
  'Flora Incognita',
  'Forty Stairwells',
  'Harbor Blue',
];

export const VISITS: { title: string; day: DayOffset }[] = [{ title: 'Forty Stairwells', day: -6 }];

export const FOLLOWED_ARTISTS: ArtistName[] = [
  'Mina Seo',
  'Idris Valcourt',
  'Haneul Kwon',
  'Sora Byeon',
  'Narae Ok',
  'Pureum Gam',
];

export const FOLLOWED_HALLS = ['Gallery Onul', 'Space Bukchon', 'Boiler Room Seongsu'];

/** Published in this order after the follows exist, so each becomes an unread feed item. */
export const FEED_TITLES = ['Headlamp', 'Noon, Again', 'Three Doors', 'Slow Orbit'];

interface DemoRoute {
  name: string;
  day: DayOffset;
  startTime: string;
  startPoint: { lat: number; lng: number; label: string };
  /** In visiting order. These open seven days a week, so the route fits on any weekday. */
  titles: string[];
}

const SAMCHEONG_START = { lat: 37.5796, lng: 126.981, label: 'Samcheong' };

export const ROUTES: DemoRoute[] = [
  {
    name: 'Boiler Room afternoon',
    day: -6,
    startTime: '14:00',
    startPoint: { lat: 37.5446, lng: 127.0559, label: 'Seongsu Station' },
    titles: ['Forty Stairwells', 'Sailcloth'],
  },
  {
    name: 'Bukchon after dark',
    day: 8,
    startTime: '15:30',
    startPoint: SAMCHEONG_START,
    titles: ['Last Tenants', 'Tide Tables', 'Night Garden'],
  },
  {
    name: 'Hannam with Jo',
    day: 3,
    startTime: '11:00',
    startPoint: SAMCHEONG_START,
    titles: ['Tide Tables', 'Pocket Storms', 'Noon, Again'],
  },
  {
    name: 'Samcheong loop',
    day: 0,
    startTime: '10:00',
    startPoint: SAMCHEONG_START,
    titles: ['The Low Sun', 'Tide Tables', 'Last Tenants', 'Verso'],
  },
];
