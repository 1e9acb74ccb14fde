import { estimateLeg } from '@hallway/core';

import type { Exhibition } from '../../../api/types';
import type { FinishedStop, Walk } from '../../../store/walk/walkSchema';

const MINUTE_MS = 60_000;

export interface DaySummary {
  /** The visited stops in visiting order, then the others. */
  stops: { exhibition: Exhibition; outcome: FinishedStop['outcome'] }[];
  visited: Exhibition[];
  /** From the start to the last visit. */
  totalMinutes: number;
  totalMeters: number;
}

/** `exhibitions` is in the order of `getWalkExhibitionIds`. A remaining stop counts as dropped. */
export function getDaySummary(walk: Walk, exhibitions: readonly Exhibition[]): DaySummary {
  const stops = exhibitions.map((exhibition) => {
    const finished = walk.finishedStops.find(({ exhibitionId }) => exhibitionId === exhibition.id);
    return { exhibition, outcome: finished?.outcome ?? 'dropped' };
  });
  const completedStops = stops.filter(({ outcome }) => outcome === 'completed');
  const visited = completedStops.map(({ exhibition }) => exhibition);
  const legs = visited.map(({ hall }, index) =>
    estimateLeg(visited[index - 1]?.hall ?? walk.options.startPoint, hall),
  );
  const lastVisit = walk.finishedStops.filter(({ outcome }) => outcome === 'completed').at(-1);
  const totalMs = Date.parse(lastVisit?.finishedAt ?? walk.startedAt) - Date.parse(walk.startedAt);
  return {
    stops: [...completedStops, ...stops.filter(({ outcome }) => outcome !== 'completed')],
    visited,
    totalMinutes: Math.max(0, Math.round(totalMs / MINUTE_MS)),
    totalMeters: legs.reduce((sum, leg) => sum + leg.legMeters, 0),
  };
}
