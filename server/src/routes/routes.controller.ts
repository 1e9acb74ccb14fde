import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
} from '@nestjs/common';

import { CurrentUserId } from '../auth/access';
import { IdParams } from '../common/common.dto';
import { Route, RouteList } from './dto/route.dto';
import { CreateRoute, PlanRequest, UpdateRoute } from './dto/route-input.dto';
import { RoutePlan } from './dto/route-plan.dto';
import { RoutePlanningService } from './route-planning.service';
import { RoutesService } from './routes.service';

@Controller('routes')
export class RoutesController {
  constructor(
    private readonly routes: RoutesService,
    private readonly planning: RoutePlanningService,
  ) {}

  /** The best walking order for the day. Nothing is stored. */
  @Post('plan')
  @HttpCode(HttpStatus.OK)
  planRoute(@Body() request: PlanRequest): Promise<RoutePlan> {
    return this.planning.planRoute(request);
  }

  /** Newest first. */
  @Get()
  listRoutes(@CurrentUserId() userId: string): Promise<RouteList> {
    return this.routes.listRoutes(userId);
  }

  /** Save a route in the given order. A repeated request returns the stored route. */
  @Post()
  createRoute(@CurrentUserId() userId: string, @Body() input: CreateRoute): Promise<Route> {
    return this.routes.createRoute(userId, input);
  }

  @Get(':id')
  getRoute(@CurrentUserId() userId: string, @Param() { id }: IdParams): Promise<Route> {
    return this.routes.getRoute(userId, id);
  }

  @Patch(':id')
  updateRoute(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParams,
    @Body() changes: UpdateRoute,
  ): Promise<Route> {
    return this.routes.updateRoute(userId, id, changes);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteRoute(@CurrentUserId() userId: string, @Param() { id }: IdParams): Promise<void> {
    return this.routes.deleteRoute(userId, id);
  }
}
