import type { ExhibitionSchedule, HallSchedule } from '../availability';
import type { Coordinates, Leg } from '../geo';

export interface PlannerHall extends HallSchedule, Coordinates {
  /** Minutes from last admission to closing time. */
  lastAdmissionMinutes: number;
}

export interface PlannerExhibition extends ExhibitionSchedule {
  id: string;
  hall: PlannerHall;
}

export interface StartPoint extends Coordinates {
  label: string;
}

export interface StopOptions {
  exhibitionId: string;
  /** Overrides the day's `visitMinutes`. */
  visitMinutes?: number | null;
  isMustSee?: boolean | null;
  /** A booked entry: the visit starts at exactly this time. */
  entryTime?: string | null;
}

export interface BreakOptions {
  durationMinutes: number;
  earliestStartTime: string;
  latestStartTime: string;
}

export interface DayOptions {
  date: string;
  startTime: string;
  startPoint: StartPoint;
  visitMinutes: number;
  stopOptions?: StopOptions[];
  /** The last visit ends by this time. */
  finishTime?: string | null;
  breakOptions?: BreakOptions | null;
}

/** The leg is the walk to this stop. */
export interface PlannedStop extends Leg {
  exhibitionId: string;
  /** The start of the visit, after any wait. */
  arrive: string;
  departureTime: string;
  waitMinutes: number;
}

export interface UnscheduledStop {
  exhibitionId: string;
  /** The sentence that the visitor reads. */
  reason: string;
}

export interface ScheduledBreak {
  /** 0 is a break before the first stop. The break precedes the walk to the next stop. */
  afterStopCount: number;
  startTime: string;
  endTime: string;
}

export interface RoutePlan {
  stops: PlannedStop[];
  unscheduledStops: UnscheduledStop[];
  scheduledBreak: ScheduledBreak | null;
  /** From the start time to the last departure. */
  totalMinutes: number;
  totalMeters: number;
  isEstimated: boolean;
}

export interface Suggestion {
  kind: 'laterStart' | 'shorterVisits' | 'otherDate' | 'morningStart';
  label: string;
  /** Apply with `planRoute({ ...options, ...change }, exhibitions)`. */
  change: Partial<Pick<DayOptions, 'startTime' | 'visitMinutes' | 'date'>>;
}
