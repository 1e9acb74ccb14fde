export class PlannedStop {
  exhibitionId!: string;
  /** The start of the visit, after any wait. */
  arrive!: string;
  departureTime!: string;
  waitMinutes!: number;
  /** The walk to this stop. */
  legMinutes!: number;
  legMeters!: number;
  isTooFar!: boolean;
}

export class UnscheduledStop {
  exhibitionId!: string;
  /** The sentence that the visitor reads. */
  reason!: string;
}

export class ScheduledBreak {
  /** 0 is a break before the first stop. */
  afterStopCount!: number;
  startTime!: string;
  endTime!: string;
}

export class RoutePlan {
  stops!: PlannedStop[];
  unscheduledStops!: UnscheduledStop[];
  scheduledBreak!: ScheduledBreak | null;
  /** From the start time to the last departure. */
  totalMinutes!: number;
  totalMeters!: number;
  isEstimated!: boolean;
}
