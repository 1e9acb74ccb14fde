// Validation of stored API records. Each annotation fails to compile if a generated type gains a
// field that its schema lacks.
import { AVAILABILITY_STATUSES, type DayOptions } from '@hallway/core';
import * as v from 'valibot';

import type {
  ArtistDetail,
  Exhibition,
  FeedItem,
  Follow,
  HallDetail,
  Route,
  SavedExhibition,
  User,
} from '../../api/types';

export type Schema<Value> = v.GenericSchema<unknown, Value>;

const nullableString = v.nullable(v.string());
const stringList = v.array(v.string());
const hoursSchema = v.tuple([v.string(), v.string()]);
const dayHoursSchema = v.nullable(hoursSchema);

const weeklyHoursSchema = v.object({
  0: dayHoursSchema,
  1: dayHoursSchema,
  2: dayHoursSchema,
  3: dayHoursSchema,
  4: dayHoursSchema,
  5: dayHoursSchema,
  6: dayHoursSchema,
});

const hallEntries = {
  id: v.string(),
  name: v.string(),
  region: v.string(),
  address: v.string(),
  lat: v.number(),
  lng: v.number(),
  timeZone: v.string(),
  weeklyHours: weeklyHoursSchema,
  closedDates: stringList,
  specialHours: v.array(v.object({ date: v.string(), hours: hoursSchema })),
  lastAdmissionMinutes: v.number(),
  description: v.string(),
  phone: nullableString,
  websiteUrl: nullableString,
  updatedAt: v.string(),
};

export const exhibitionSchema: Schema<Exhibition> = v.object({
  id: v.string(),
  title: v.string(),
  hallId: v.string(),
  artistIds: stringList,
  startDate: v.string(),
  endDate: v.string(),
  hoursOverride: v.nullable(weeklyHoursSchema),
  extraClosedDates: stringList,
  posterUrl: nullableString,
  description: v.string(),
  admissionText: nullableString,
  bookingUrl: nullableString,
  isReservationRequired: v.boolean(),
  published: v.boolean(),
  publishedAt: nullableString,
  updatedAt: v.string(),
  hall: v.object(hallEntries),
  artists: v.array(v.object({ id: v.string(), name: v.string() })),
  availability: v.object({ status: v.picklist(AVAILABILITY_STATUSES), hours: dayHoursSchema }),
});

export const hallDetailSchema: Schema<HallDetail> = v.object({
  ...hallEntries,
  exhibitions: v.array(exhibitionSchema),
});

export const artistDetailSchema: Schema<ArtistDetail> = v.object({
  id: v.string(),
  name: v.string(),
  bio: v.string(),
  updatedAt: v.string(),
  exhibitions: v.array(exhibitionSchema),
});

export const userSchema: Schema<User> = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  isEditor: v.boolean(),
  notifyNew: v.boolean(),
  hasPushToken: v.boolean(),
  lastHomeVisitAt: nullableString,
  createdAt: v.string(),
});

export const savedExhibitionSchema: Schema<SavedExhibition> = v.object({
  exhibitionId: v.string(),
  savedAt: v.string(),
  visitedAt: nullableString,
  exhibition: exhibitionSchema,
});

const targetTypeSchema = v.picklist(['artist', 'hall']);

export const followTargetSchema = v.object({ targetType: targetTypeSchema, targetId: v.string() });

export const followSchema: Schema<Follow> = v.object({
  ...followTargetSchema.entries,
  name: v.string(),
  region: nullableString,
  followedAt: v.string(),
  lastSeenAt: v.string(),
  hasNewExhibition: v.boolean(),
});

export const feedItemSchema: Schema<FeedItem> = v.object({
  exhibitionId: v.string(),
  reason: targetTypeSchema,
  targetId: v.string(),
  publishedAt: v.string(),
  read: v.boolean(),
  exhibition: exhibitionSchema,
});

const stopOptionsSchema = v.object({
  exhibitionId: v.string(),
  visitMinutes: v.nullish(v.number()),
  isMustSee: v.nullish(v.boolean()),
  entryTime: v.nullish(v.string()),
});

const breakOptionsSchema = v.object({
  durationMinutes: v.number(),
  earliestStartTime: v.string(),
  latestStartTime: v.string(),
});

const dayEntries = {
  date: v.string(),
  startTime: v.string(),
  startPoint: v.object({ lat: v.number(), lng: v.number(), label: v.string() }),
  visitMinutes: v.number(),
};

export const dayOptionsSchema: Schema<DayOptions> = v.object({
  ...dayEntries,
  stopOptions: v.optional(v.array(stopOptionsSchema)),
  finishTime: v.nullish(v.string()),
  breakOptions: v.nullish(breakOptionsSchema),
});

export const routeSchema: Schema<Route> = v.object({
  id: v.string(),
  name: v.string(),
  ...dayEntries,
  exhibitionIds: stringList,
  stopOptions: v.array(stopOptionsSchema),
  finishTime: nullableString,
  breakOptions: v.nullable(breakOptionsSchema),
  stops: v.array(
    v.object({
      exhibitionId: v.string(),
      title: v.string(),
      arrive: v.string(),
      legMinutes: v.number(),
      legMeters: v.number(),
    }),
  ),
  totalMinutes: v.number(),
  exhibitions: v.array(exhibitionSchema),
  createdAt: v.string(),
  updatedAt: v.string(),
});
