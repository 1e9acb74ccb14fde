import { getAvailability, MAX_ROUTES_PER_USER } from '@hallway/core';
import { Injectable, NotFoundException } from '@nestjs/common';

import { assertWithinLimit, requireFound } from '../common/assertions';
import { mergeFields } from '../common/merge-fields';
import { ExhibitionsService } from '../exhibitions/exhibitions.service';
import { UsersService } from '../users/users.service';
import type { Route, RouteList } from './dto/route.dto';
import type { CreateRoute, UpdateRoute } from './dto/route-input.dto';
import { RoutePlanningService } from './route-planning.service';
import { type RouteFields, type RouteRow, RoutesRepository } from './routes.repository';

@Injectable()
export class RoutesService {
  constructor(
    private readonly repository: RoutesRepository,
    private readonly planning: RoutePlanningService,
    private readonly exhibitions: ExhibitionsService,
    private readonly users: UsersService,
  ) {}

  async listRoutes(userId: string): Promise<RouteList> {
    return { items: await this.toRoutes(await this.repository.findRoutes(userId)) };
  }

  async getRoute(userId: string, id: string): Promise<Route> {
    return this.toRoute(requireFound(await this.repository.findRoute(userId, id), 'Route'));
  }

  /** A repeated request returns the stored route. */
  createRoute(userId: string, input: CreateRoute): Promise<Route> {
    return this.users.runWithUserLock(userId, async () => {
      const existingRow = await this.repository.findRoute(userId, input.id);
      if (existingRow) return this.toRoute(existingRow);

      const row = await this.repository.insertRoute(userId, await this.computeFields(input));
      assertWithinLimit(await this.repository.countRoutes(userId), MAX_ROUTES_PER_USER, 'routes');
      return this.toRoute(requireFound(row, 'Route'));
    });
  }

  /** A rename keeps the saved itinerary; any other change recomputes it. */
  updateRoute(userId: string, id: string, changes: UpdateRoute): Promise<Route> {
    return this.users.runWithUserLock(userId, async () => {
      const current = requireFound(await this.repository.findRoute(userId, id), 'Route');
      const merged = mergeFields(current, changes);
      const isRename = Object.keys(changes).every((field) => field === 'name');
      const fields = isRename ? merged : await this.computeFields(merged);
      return this.toRoute(await this.repository.updateRoute(userId, fields));
    });
  }

  /** Succeeds for a route that is already gone, and is a 404 for another user's. */
  deleteRoute(userId: string, id: string): Promise<void> {
    return this.users.runWithUserLock(userId, async () => {
      await this.repository.deleteRoute(userId, id);
      if (await this.repository.isIdInUse(id)) throw new NotFoundException('Route not found');
    });
  }

  private async computeFields(input: CreateRoute): Promise<RouteFields> {
    const { exhibitionIds, stopOptions = [], finishTime = null, breakOptions = null } = input;
    return {
      ...input,
      ...(await this.planning.computeItinerary(input)),
      stopOptions: stopOptions.filter(({ exhibitionId }) => exhibitionIds.includes(exhibitionId)),
      finishTime,
      breakOptions,
    };
  }

  private async toRoute(row: RouteRow): Promise<Route> {
    const [route] = await this.toRoutes([row]);
    return route;
  }

  private async toRoutes(rows: RouteRow[]): Promise<Route[]> {
    const ids = new Set(rows.flatMap((row) => row.exhibitionIds));
    const exhibitions = await this.exhibitions.getExhibitions([...ids]);
    const exhibitionsById = new Map(exhibitions.map((exhibition) => [exhibition.id, exhibition]));
    return rows.map((row) => ({
      ...row,
      exhibitions: row.exhibitionIds.map((id) => {
        const exhibition = requireFound(exhibitionsById.get(id), 'Exhibition');
        return { ...exhibition, availability: getAvailability(exhibition, row.date) };
      }),
    }));
  }
}
