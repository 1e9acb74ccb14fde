import * as v from 'valibot';

import { dayOptionsSchema, exhibitionSchema } from '../persistence/recordSchemas';

const finishedStopSchema = v.object({
  exhibitionId: v.string(),
  /** `dropped` is a stop that a new plan left out, or that remained when the walk was cut short. */
  outcome: v.picklist(['completed', 'skipped', 'dropped']),
  finishedAt: v.string(),
});

const checkpointSchema = v.object({
  point: v.object({ lat: v.number(), lng: v.number(), label: v.string() }),
  /** `HH:mm` in the halls' time zone. */
  time: v.string(),
});

export const walkSchema = v.object({
  /** Null when the route was not saved. */
  routeId: v.nullable(v.string()),
  routeName: v.string(),
  startedAt: v.string(),
  /** The route's options. `breakOptions` becomes null once the break is over. */
  options: dayOptionsSchema,
  /** Every stop as it was at the start, so that the walk outlives its saves and its route. */
  exhibitions: v.array(exhibitionSchema),
  /** Where the visitor was last known to be, and since when. */
  checkpoint: checkpointSchema,
  /** In visiting order. */
  remainingExhibitionIds: v.array(v.string()),
  /** The times of the latest plan, by exhibition ID. */
  plannedTimes: v.record(v.string(), v.object({ arrive: v.string(), departureTime: v.string() })),
  /** The break precedes the walk to this stop. Null when no break is scheduled. */
  exhibitionIdAfterBreak: v.nullable(v.string()),
  finishedStops: v.array(finishedStopSchema),
});

export type Walk = v.InferOutput<typeof walkSchema>;
export type FinishedStop = v.InferOutput<typeof finishedStopSchema>;
export type Checkpoint = v.InferOutput<typeof checkpointSchema>;
