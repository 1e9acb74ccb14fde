import type { DayOptions, RoutePlan } from '@hallway/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../session/sessionActions';
import type { FinishedStop, Walk } from './walkSchema';

interface PlannedDay {
  options: DayOptions;
  plan: Pick<RoutePlan, 'stops'>;
}

type WalkStart = PlannedDay & Pick<Walk, 'routeId' | 'routeName' | 'startedAt'>;

function getSchedule({ options, plan }: PlannedDay) {
  return {
    options,
    remainingExhibitionIds: plan.stops.map((stop) => stop.exhibitionId),
    plannedTimes: Object.fromEntries(
      plan.stops.map(({ exhibitionId, arrive, departureTime }) => [
        exhibitionId,
        { arrive, departureTime },
      ]),
    ),
  };
}

export const walkSlice = createSlice({
  name: 'walk',
  initialState: null as Walk | null,
  reducers: {
    walkStarted: (_walk, { payload }: PayloadAction<WalkStart>) => {
      const { routeId, routeName, startedAt } = payload;
      return { routeId, routeName, startedAt, finishedStops: [], ...getSchedule(payload) };
    },
    walkStopFinished: (walk, { payload: stop }: PayloadAction<FinishedStop>) => {
      if (!walk?.remainingExhibitionIds.includes(stop.exhibitionId)) return;
      walk.remainingExhibitionIds = walk.remainingExhibitionIds.filter(
        (exhibitionId) => exhibitionId !== stop.exhibitionId,
      );
      walk.finishedStops.push(stop);
    },
    walkReplanned: (walk, { payload }: PayloadAction<PlannedDay>) => {
      if (!walk) return;
      const schedule = getSchedule(payload);
      walk.options = schedule.options;
      walk.remainingExhibitionIds = schedule.remainingExhibitionIds;
      walk.plannedTimes = { ...walk.plannedTimes, ...schedule.plannedTimes };
    },
    walkEnded: () => null,
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_walk, { payload }) => payload.account.walk)
      .addCase(sessionEnded, () => null),
  selectors: {
    selectWalk: (walk) => walk,
  },
});

export const { walkStarted, walkStopFinished, walkReplanned, walkEnded } = walkSlice.actions;
export const { selectWalk } = walkSlice.selectors;
