import { getTimeZoneConflict, planRoute, scheduleRoute, validateDayOptions } from '@hallway/core';
import { Injectable } from '@nestjs/common';

import { assertValid } from '../common/field-errors';
import type { Exhibition } from '../exhibitions/dto/exhibition.dto';
import { ExhibitionsService } from '../exhibitions/exhibitions.service';
import type { Route } from './dto/route.dto';
import type { PlanRequest } from './dto/route-input.dto';
import type { RoutePlan } from './dto/route-plan.dto';

@Injectable()
export class RoutePlanningService {
  constructor(private readonly exhibitions: ExhibitionsService) {}

  /** Finds the best order. */
  async planRoute(request: PlanRequest): Promise<RoutePlan> {
    return planRoute(request, await this.getRoutableExhibitions(request));
  }

  /** Keeps the given order, and leaves out the stops that do not fit. */
  async computeItinerary(request: PlanRequest): Promise<Pick<Route, 'stops' | 'totalMinutes'>> {
    const exhibitions = await this.getRoutableExhibitions(request);
    const plan = scheduleRoute(request, exhibitions);
    const stops = plan.stops.map(({ exhibitionId, arrive, legMinutes, legMeters }) => {
      const { title } = exhibitions[request.exhibitionIds.indexOf(exhibitionId)];
      return { exhibitionId, title, arrive, legMinutes, legMeters };
    });
    return { stops, totalMinutes: plan.totalMinutes };
  }

  private async getRoutableExhibitions(request: PlanRequest): Promise<Exhibition[]> {
    assertValid(validateDayOptions(request));
    const exhibitions = await this.exhibitions.getExhibitions(request.exhibitionIds);
    assertValid({ exhibitionIds: getTimeZoneConflict(exhibitions) });
    return exhibitions;
  }
}
