import { Exhibition } from '../../exhibitions/dto/exhibition.dto';
import { BreakOptions, StartPoint, StopOptions } from './route-input.dto';

export class RouteStop {
  exhibitionId!: string;
  title!: string;
  arrive!: string;
  legMinutes!: number;
  legMeters!: number;
}

export class Route {
  id!: string;
  name!: string;
  date!: string;
  startTime!: string;
  startPoint!: StartPoint;
  visitMinutes!: number;
  /** In visiting order. */
  exhibitionIds!: string[];
  stopOptions!: StopOptions[];
  finishTime!: string | null;
  breakOptions!: BreakOptions | null;
  /** The itinerary as it was saved. A stop that did not fit is absent. */
  stops!: RouteStop[];
  totalMinutes!: number;
  /** Current data in `exhibitionIds` order, with availability on the route's date. */
  exhibitions!: Exhibition[];
  createdAt!: string;
  updatedAt!: string;
}

export class RouteList {
  items!: Route[];
}
