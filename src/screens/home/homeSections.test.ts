import {
  buildExhibition,
  buildFeedItem,
  buildHall,
  buildRoute,
  buildSavedExhibition,
} from '../../../dev/memory-api/factories';
import { findNextRoute, getFeedReason, getPlanLabel, getSavedSuggestions } from './homeSections';

// 16 January in Seoul, and still 15 January in New York.
const NOW_MS = Date.parse('2027-01-16T09:00:00+09:00');

test('suggests the exhibition that ends soonest first', () => {
  const later = buildExhibition({ endDate: '2027-03-01' });
  const sooner = buildExhibition({ endDate: '2027-02-01' });
  const saved = [later, sooner].map((exhibition) => buildSavedExhibition({ exhibition }));

  expect(getSavedSuggestions(saved, NOW_MS).openToday).toEqual([sooner, later]);
});

test('does not suggest a visited exhibition', () => {
  const exhibition = buildExhibition({ endDate: '2027-01-17' });
  const saved = buildSavedExhibition({ exhibition, visitedAt: '2027-01-10T03:00:00.000Z' });

  expect(getSavedSuggestions([saved], NOW_MS)).toEqual({ openToday: [], endingSoon: [] });
});

test("uses the hall's date as today", () => {
  const hall = buildHall({ timeZone: 'America/New_York' });
  const exhibition = buildExhibition({ hall, endDate: '2027-01-15' });

  const { openToday } = getSavedSuggestions([buildSavedExhibition({ exhibition })], NOW_MS);

  expect(openToday).toEqual([exhibition]);
});

test.each([
  ['17:15', 'Build today’s route'],
  ['17:16', 'Plan tomorrow'],
])('labels the plan button at %s as %p', (time, expected) => {
  const nowMs = Date.parse(`2027-01-16T${time}:00+09:00`);

  expect(getPlanLabel([buildExhibition()], nowMs)).toBe(expected);
});

test('finds the earliest route that is not in the past', () => {
  const routes = ['2027-01-20', '2027-01-15', '2027-01-17'].map((date) => buildRoute({ date }));

  expect(findNextRoute(routes, {}, NOW_MS)?.date).toBe('2027-01-17');
});

test.each([
  ['artist', 'Mira Seo'],
  ['hall', 'Gallery Onyu'],
] as const)('names the followed %s as the reason', (reason, expected) => {
  expect(getFeedReason(buildFeedItem({ reason }))).toBe(expected);
});
