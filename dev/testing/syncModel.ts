// The reference model of the write queue: a log of what the user did, with no storage or network.
import { MAX_ROUTE_NAME_LENGTH } from '@hallway/core';

import { getDayOptions } from '../../src/store/userData/routes';
import {
  createRoute,
  deleteRoute,
  followTarget,
  markFeedItemRead,
  markVisited,
  renameRoute,
  saveExhibition,
  unfollowTarget,
  unmarkVisited,
  unsaveExhibition,
} from '../../src/store/userData/writeThunks';
import { buildExhibition, buildFeedItem, buildFollow, buildRoute } from '../memory-api/factories';
import type { TestPhone } from './testPhone';

/** By record key: `saved`, `visited`, `followed`, `read` or a route's name. */
export type ModelView = Record<string, string>;

export interface Operation {
  key: string;
  /** Null removes the record. */
  value: string | null;
  request: string;
  isCreation?: boolean;
  /** The server refuses it with a 4xx. */
  isInvalid?: boolean;
  /** The creation of the record that it modifies. */
  parent?: Operation;
}

export const WRITE_KINDS = [
  'save',
  'visit',
  'follow',
  'read',
  'createRoute',
  'renameRoute',
  'deleteRoute',
] as const;
type WriteKind = (typeof WRITE_KINDS)[number];

/** Of the records numbered 0 to `INVALID_INDEX`, the server refuses the last. */
export const INVALID_INDEX = 3;

const exhibitions = Array.from({ length: INVALID_INDEX + 1 }, () => buildExhibition());
const validExhibitions = exhibitions.slice(0, INVALID_INDEX);
const route = buildRoute({ exhibitions: validExhibitions });

export function seedCatalog({ api }: TestPhone, userId: string): void {
  api.addFeedItems(userId, ...validExhibitions.map((exhibition) => buildFeedItem({ exhibition })));
}

function performCatalogWrite(
  { dispatch }: TestPhone,
  view: ModelView,
  kind: WriteKind,
  index: number,
): Operation | null {
  const exhibition = exhibitions[index] ?? buildExhibition();
  const { id, hallId } = exhibition;
  const isInvalid = index === INVALID_INDEX;

  if (kind === 'follow') {
    const key = `follow:${hallId}`;
    const follow = buildFollow({ targetType: 'hall', targetId: hallId });
    dispatch(view[key] ? unfollowTarget(follow) : followTarget(follow));
    return view[key]
      ? { key, value: null, request: 'DELETE /follows' }
      : { key, value: 'followed', request: 'PUT /follows', isCreation: true, isInvalid };
  }
  if (kind === 'read') {
    const key = `feed:${id}`;
    if (isInvalid || view[key]) return null;
    dispatch(markFeedItemRead(id));
    return { key, value: 'read', request: `PUT /feed/${id}/read` };
  }
  const key = `save:${id}`;
  if (!view[key]) {
    dispatch(saveExhibition(exhibition));
    return { key, value: 'saved', request: `PUT /saved/${id}`, isCreation: true, isInvalid };
  }
  if (kind === 'save') {
    dispatch(unsaveExhibition(id));
    return { key, value: null, request: `DELETE /saved/${id}` };
  }
  const isVisited = view[key] === 'visited';
  dispatch(isVisited ? unmarkVisited(id) : markVisited(exhibition));
  const request = `${isVisited ? 'DELETE' : 'PUT'} /saved/${id}/visit`;
  return { key, value: isVisited ? 'saved' : 'visited', request };
}

function performRouteWrite(
  { dispatch }: TestPhone,
  view: ModelView,
  kind: WriteKind,
  index: number,
): Operation | null {
  const isInvalid = index === INVALID_INDEX;
  const name = isInvalid ? 'x'.repeat(MAX_ROUTE_NAME_LENGTH + 1) : `Route ${index}`;
  if (kind === 'createRoute') {
    const routeId = dispatch(
      createRoute({ name, options: getDayOptions(route), exhibitions: route.exhibitions }),
    );
    return {
      key: `route:${routeId}`,
      value: name,
      request: 'POST /routes',
      isCreation: true,
      isInvalid,
    };
  }
  const routeKeys = Object.keys(view).filter((key) => key.startsWith('route:'));
  const key = routeKeys[index % routeKeys.length];
  if (!key) return null;
  const routeId = key.slice('route:'.length);
  if (kind === 'renameRoute') {
    dispatch(renameRoute({ routeId, name }));
    return { key, value: name, request: `PATCH /routes/${routeId}`, isInvalid };
  }
  dispatch(deleteRoute(routeId));
  return { key, value: null, request: `DELETE /routes/${routeId}` };
}

export function createSyncModel(phone: TestPhone) {
  const log: Operation[] = [];

  const listSentOperations = () => log.filter(({ parent }) => !parent?.isInvalid);

  /** Rejections arrive in order with one toast each, so the toast count identifies them. */
  function getView(): ModelView {
    const rejectionCount = phone.toastMessages.filter((text) => text.startsWith('Couldn’t')).length;
    const rejectedOperations = listSentOperations()
      .filter(({ isInvalid }) => isInvalid)
      .slice(0, rejectionCount);
    const view = new Map<string, string>();
    for (const operation of log) {
      if (rejectedOperations.some((entry) => entry === operation || entry === operation.parent))
        continue;
      if (operation.value === null) view.delete(operation.key);
      else view.set(operation.key, operation.value);
    }
    return Object.fromEntries(view);
  }

  function performWrite(kind: WriteKind, index: number): void {
    const isRouteWrite = kind.endsWith('Route');
    const perform = isRouteWrite ? performRouteWrite : performCatalogWrite;
    const operation = perform(phone, getView(), kind, index);
    if (!operation) return;
    // Removing a save or a follow has no parent. Every other change requires the record's creation.
    const requiresParent = !operation.isCreation && (isRouteWrite || operation.value !== null);
    const parent = requiresParent
      ? log.findLast(({ key, isCreation }) => isCreation && key === operation.key)
      : undefined;
    log.push({ ...operation, parent });
  }

  return { getView, performWrite, listSentOperations };
}
