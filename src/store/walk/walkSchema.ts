import * as v from 'valibot';

import { dayOptionsSchema } from '../persistence/recordSchemas';

const finishedStopSchema = v.object({
  exhibitionId: v.string(),
  outcome: v.picklist(['completed', 'skipped']),
  finishedAt: v.string(),
});

export const walkSchema = v.object({
  /** Null when the route was not saved. */
  routeId: v.nullable(v.string()),
  routeName: v.string(),
  startedAt: v.string(),
  /** The options of the latest plan. */
  options: dayOptionsSchema,
  /** In visiting order. */
  remainingExhibitionIds: v.array(v.string()),
  /** By exhibition ID. A finished stop keeps the times that were planned when it finished. */
  plannedTimes: v.record(v.string(), v.object({ arrive: v.string(), departureTime: v.string() })),
  finishedStops: v.array(finishedStopSchema),
});

export type Walk = v.InferOutput<typeof walkSchema>;
export type FinishedStop = v.InferOutput<typeof finishedStopSchema>;
