// The planner's rules stated a second time, with no bounds and no code from src/planner.
import { getAvailability } from '../src/availability';
import { parseTime } from '../src/dates';
import { type Coordinates, estimateLeg } from '../src/geo';
import type { DayOptions, PlannerExhibition, RoutePlan } from '../src/planner/types';

export interface Outcome {
  mustSeeCount: number;
  stopCount: number;
  totalMinutes: number;
  totalMeters: number;
}

interface Visit extends Coordinates {
  bit: number;
  duration: number;
  openTime: number;
  latestEnd: number;
  lastAdmissionTime: number;
  entryTime: number | null;
  isMustSee: boolean;
}

interface SearchNode extends Outcome {
  lastVisit: Visit | null;
  visitedMask: number;
  hasTakenBreak: boolean;
}

const ROOT_NODE: SearchNode = {
  mustSeeCount: 0,
  stopCount: 0,
  totalMinutes: 0,
  totalMeters: 0,
  lastVisit: null,
  visitedMask: 0,
  hasTakenBreak: false,
};

export function getOutcome(options: DayOptions, plan: RoutePlan): Outcome {
  const { stops, totalMinutes, totalMeters } = plan;
  const mustSeeStops = stops.filter((stop) =>
    options.stopOptions?.some(
      (entry) => entry.exhibitionId === stop.exhibitionId && entry.isMustSee,
    ),
  );
  return { mustSeeCount: mustSeeStops.length, stopCount: stops.length, totalMinutes, totalMeters };
}

function createVisits(options: DayOptions, exhibitions: PlannerExhibition[]): Visit[] {
  return exhibitions.flatMap((exhibition, index) => {
    const { hours } = getAvailability(exhibition, options.date);
    if (!hours) return [];
    const stopOptions = options.stopOptions?.find((entry) => entry.exhibitionId === exhibition.id);
    return {
      lat: exhibition.hall.lat,
      lng: exhibition.hall.lng,
      bit: 1 << index,
      duration: stopOptions?.visitMinutes ?? options.visitMinutes,
      openTime: parseTime(hours[0]),
      latestEnd: Math.min(parseTime(hours[1]), parseTime(options.finishTime ?? '24:00')),
      lastAdmissionTime: parseTime(hours[1]) - exhibition.hall.lastAdmissionMinutes,
      entryTime: stopOptions?.entryTime ? parseTime(stopOptions.entryTime) : null,
      isMustSee: stopOptions?.isMustSee ?? false,
    };
  });
}

/** The tree of every sequence of visits and every break position. It records the best node seen. */
class SearchTree {
  bestOutcome: Outcome = { mustSeeCount: 0, stopCount: 0, totalMinutes: 0, totalMeters: 0 };
  private readonly visits: Visit[];
  private readonly startTime: number;
  private readonly latestBreakStart: number;

  constructor(
    private readonly options: DayOptions,
    exhibitions: PlannerExhibition[],
  ) {
    const { startTime, breakOptions } = options;
    this.visits = createVisits(options, exhibitions);
    this.startTime = parseTime(startTime);
    this.latestBreakStart = breakOptions ? parseTime(breakOptions.latestStartTime) : Infinity;
  }

  expandNode(node: SearchNode): SearchNode[] {
    this.recordOutcome(node);
    const children = [
      this.addBreak(node),
      ...this.visits.map((visit) => this.addVisit(node, visit)),
    ];
    return children.filter((child) => child !== null);
  }

  private recordOutcome(node: SearchNode): void {
    const { mustSeeCount, stopCount, totalMinutes, totalMeters } = node;
    const spansBreakWindow =
      this.startTime <= this.latestBreakStart &&
      this.startTime + totalMinutes > this.latestBreakStart;
    if (spansBreakWindow && !node.hasTakenBreak) return;
    const improvement =
      mustSeeCount - this.bestOutcome.mustSeeCount ||
      stopCount - this.bestOutcome.stopCount ||
      this.bestOutcome.totalMinutes - totalMinutes ||
      this.bestOutcome.totalMeters - totalMeters;
    if (improvement > 0) this.bestOutcome = { mustSeeCount, stopCount, totalMinutes, totalMeters };
  }

  private addBreak(node: SearchNode): SearchNode | null {
    const { breakOptions } = this.options;
    if (!breakOptions || node.hasTakenBreak) return null;
    const breakStart = Math.max(
      this.startTime + node.totalMinutes,
      parseTime(breakOptions.earliestStartTime),
    );
    if (breakStart > this.latestBreakStart) return null;
    const totalMinutes = breakStart + breakOptions.durationMinutes - this.startTime;
    return { ...node, totalMinutes, hasTakenBreak: true };
  }

  private addVisit(node: SearchNode, visit: Visit): SearchNode | null {
    if (node.visitedMask & visit.bit) return null;
    const leg = estimateLeg(node.lastVisit ?? this.options.startPoint, visit);
    const readyTime = Math.max(this.startTime + node.totalMinutes + leg.legMinutes, visit.openTime);
    const visitStart = visit.entryTime ?? readyTime;
    const visitEnd = visitStart + visit.duration;
    if (visitStart < readyTime || visitStart > visit.lastAdmissionTime) return null;
    if (visitEnd > visit.latestEnd) return null;
    return {
      mustSeeCount: node.mustSeeCount + Number(visit.isMustSee),
      stopCount: node.stopCount + 1,
      totalMinutes: visitEnd - this.startTime,
      totalMeters: node.totalMeters + leg.legMeters,
      lastVisit: visit,
      visitedMask: node.visitedMask | visit.bit,
      hasTakenBreak: node.hasTakenBreak,
    };
  }
}

/** Expands every node. Practical up to about 8 stops. */
export function searchExhaustively(options: DayOptions, exhibitions: PlannerExhibition[]): Outcome {
  const tree = new SearchTree(options, exhibitions);
  const stack = [ROOT_NODE];
  for (let node = stack.pop(); node; node = stack.pop()) stack.push(...tree.expandNode(node));
  return tree.bestOutcome;
}

/** Dynamic programming over every subset of stops, which is practical for 10 stops. */
export function searchSubsets(options: DayOptions, exhibitions: PlannerExhibition[]): Outcome {
  const tree = new SearchTree(options, exhibitions);
  let layer = [ROOT_NODE];
  while (layer.length > 0) {
    const children = layer.flatMap((node) => tree.expandNode(node));
    children.sort((a, b) => a.totalMinutes - b.totalMinutes || a.totalMeters - b.totalMeters);
    const minMetersByKey = new Map<string, number>();
    layer = [];
    for (const node of children) {
      const key = `${node.visitedMask} ${node.lastVisit?.bit} ${node.hasTakenBreak}`;
      if (node.totalMeters >= (minMetersByKey.get(key) ?? Infinity)) continue;
      minMetersByKey.set(key, node.totalMeters);
      layer.push(node);
    }
  }
  return tree.bestOutcome;
}
