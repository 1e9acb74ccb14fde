import type { RoutePlan } from '@hallway/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../session/sessionActions';
import type { Checkpoint, FinishedStop, Walk } from './walkSchema';

export interface WalkPlan {
  plan: Pick<RoutePlan, 'stops' | 'scheduledBreak'>;
  checkpoint: Checkpoint;
}

type WalkStart = WalkPlan &
  Pick<Walk, 'routeId' | 'routeName' | 'startedAt' | 'options' | 'exhibitions'>;

function getSchedule({ stops, scheduledBreak }: WalkPlan['plan']) {
  return {
    remainingExhibitionIds: stops.map((stop) => stop.exhibitionId),
    plannedTimes: Object.fromEntries(
      stops.map(({ exhibitionId, arrive, departureTime }) => [
        exhibitionId,
        { arrive, departureTime },
      ]),
    ),
    exhibitionIdAfterBreak:
      (scheduledBreak && stops[scheduledBreak.afterStopCount]?.exhibitionId) ?? null,
  };
}

function applyPlan(walk: Walk, plan: WalkPlan['plan'], timestamp: string): Walk {
  const schedule = getSchedule(plan);
  const droppedStops = walk.remainingExhibitionIds
    .filter((exhibitionId) => !schedule.remainingExhibitionIds.includes(exhibitionId))
    .map<FinishedStop>((exhibitionId) => ({
      exhibitionId,
      outcome: 'dropped',
      finishedAt: timestamp,
    }));
  return { ...walk, ...schedule, finishedStops: [...walk.finishedStops, ...droppedStops] };
}

export const walkSlice = createSlice({
  name: 'walk',
  initialState: null as Walk | null,
  reducers: {
    walkStarted: (_walk, { payload: { plan, ...start } }: PayloadAction<WalkStart>): Walk => ({
      ...start,
      ...getSchedule(plan),
      finishedStops: [],
    }),
    walkCheckpointRecorded: (walk, { payload: checkpoint }: PayloadAction<Checkpoint>) =>
      walk && { ...walk, checkpoint },
    walkStopFinished: (
      walk,
      { payload: { checkpoint, ...stop } }: PayloadAction<FinishedStop & Pick<Walk, 'checkpoint'>>,
    ) => {
      if (!walk?.remainingExhibitionIds.includes(stop.exhibitionId)) return;
      walk.remainingExhibitionIds = walk.remainingExhibitionIds.filter(
        (exhibitionId) => exhibitionId !== stop.exhibitionId,
      );
      walk.finishedStops.push(stop);
      walk.checkpoint = checkpoint;
    },
    walkBreakEnded: (walk, { payload: checkpoint }: PayloadAction<Checkpoint>) => {
      if (!walk) return;
      walk.options.breakOptions = null;
      walk.exhibitionIdAfterBreak = null;
      walk.checkpoint = checkpoint;
    },
    walkReplanned: (walk, { payload }: PayloadAction<WalkPlan & { replannedAt: string }>) =>
      walk && {
        ...applyPlan(walk, payload.plan, payload.replannedAt),
        checkpoint: payload.checkpoint,
      },
    walkFinishedEarly: (walk, { payload: finishedAt }: PayloadAction<string>) =>
      walk && applyPlan(walk, { stops: [], scheduledBreak: null }, finishedAt),
    /** Undoes later actions on the same walk. A walk that has ended stays ended. */
    walkRestored: (walk, { payload: snapshot }: PayloadAction<Walk>) =>
      walk?.startedAt === snapshot.startedAt ? snapshot : walk,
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

export const {
  walkStarted,
  walkCheckpointRecorded,
  walkStopFinished,
  walkBreakEnded,
  walkReplanned,
  walkFinishedEarly,
  walkRestored,
  walkEnded,
} = walkSlice.actions;
export const { selectWalk } = walkSlice.selectors;
