import {
  getTimeZoneConflict,
  MAX_ROUTE_NAME_LENGTH,
  MAX_ROUTE_STOPS,
  planRoute,
  validateDayOptions,
} from '@hallway/core';

import type { PlanRequest, Route, RouteInput } from '../../../src/api/types';
import { getRouteSchedule } from '../../../src/store/userData/routes';
import type { Database } from '../database';
import type { Handlers, UserRequest } from '../handlerTypes';
import { assertValidFields, findOrThrow } from '../httpError';
import { getExhibition } from '../views';

function getValidExhibitions(database: Database, request: PlanRequest) {
  const { exhibitionIds } = request;
  const exhibitions = exhibitionIds.map((id) => getExhibition(database, id));
  const hasValidCount = exhibitionIds.length > 0 && exhibitionIds.length <= MAX_ROUTE_STOPS;
  assertValidFields({
    ...validateDayOptions(request),
    exhibitionIds: hasValidCount
      ? getTimeZoneConflict(exhibitions)
      : `Choose 1 to ${MAX_ROUTE_STOPS} exhibitions`,
  });
  return exhibitions;
}

function storeRoute({ database, account }: UserRequest, input: RouteInput): Route {
  const name = input.name.trim();
  const isNameValid = name.length > 0 && name.length <= MAX_ROUTE_NAME_LENGTH;
  assertValidFields({ name: isNameValid ? null : `Use 1 to ${MAX_ROUTE_NAME_LENGTH} characters` });
  const { exhibitions, ...schedule } = getRouteSchedule(
    input,
    getValidExhibitions(database, input),
  );
  const updatedAt = database.createTimestamp();
  const createdAt = account.routes.get(input.id)?.createdAt ?? updatedAt;
  const row = { id: input.id, name, ...schedule, createdAt, updatedAt };
  account.routes.set(row.id, row);
  return { ...row, exhibitions };
}

function getRoute({ database, account }: UserRequest, routeId: string): Route {
  const row = findOrThrow(account.routes, routeId);
  return { ...row, exhibitions: row.exhibitionIds.map((id) => getExhibition(database, id)) };
}

export function listRoutes(request: UserRequest): Route[] {
  return [...request.account.routes.keys()].map((routeId) => getRoute(request, routeId));
}

export const routeHandlers = {
  'POST /routes/plan': ({ database, body }) => planRoute(body, getValidExhibitions(database, body)),
  'GET /routes': (request) => ({ items: listRoutes(request) }),
  'POST /routes': (request) => {
    const { account, body } = request;
    return account.routes.has(body.id) ? getRoute(request, body.id) : storeRoute(request, body);
  },
  'GET /routes/{id}': (request) => getRoute(request, request.id),
  'PATCH /routes/{id}': (request) =>
    storeRoute(request, { ...findOrThrow(request.account.routes, request.id), ...request.body }),
  'DELETE /routes/{id}': ({ account, id }) => {
    account.routes.delete(id);
  },
} satisfies Partial<Handlers>;
