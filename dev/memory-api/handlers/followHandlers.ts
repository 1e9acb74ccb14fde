import type { Follow, FollowTarget } from '../../../src/api/types';
import { getFollowKey } from '../../../src/store/userData/writes';
import type { Account, Database, ExhibitionRow } from '../database';
import type { Handlers, UserRequest } from '../handlerTypes';
import { findOrThrow } from '../httpError';
import { getExhibition, hasEnded, listCurrentAndUpcoming } from '../views';

type Credits = Pick<ExhibitionRow, 'hallId' | 'artistIds'>;

function isCredited({ hallId, artistIds }: Credits, { targetType, targetId }: FollowTarget) {
  return targetType === 'hall' ? hallId === targetId : artistIds.includes(targetId);
}

/** Each account that follows the hall or an artist and has no feed item yet, with its reason. */
export function listUnnotifiedFollowers(
  database: Database,
  credits: Credits,
  exhibitionId = '',
): { account: Account; follow: Follow }[] {
  return [...database.accounts.values()].flatMap((account) => {
    const follows = [...account.follows.values()].filter((follow) => isCredited(credits, follow));
    const follow = follows.find(({ targetType }) => targetType === 'artist') ?? follows[0];
    return follow && !account.feed.has(exhibitionId) ? [{ account, follow }] : [];
  });
}

export function notifyFollowers(database: Database, row: ExhibitionRow): void {
  if (!row.published || hasEnded(database, row)) return;
  for (const { account, follow } of listUnnotifiedFollowers(database, row, row.id)) {
    account.feed.set(row.id, {
      exhibitionId: row.id,
      reason: follow.targetType,
      targetId: follow.targetId,
      publishedAt: database.createTimestamp(),
      read: false,
    });
  }
}

export function listFollows({ database, account }: UserRequest): Follow[] {
  const exhibitions = listCurrentAndUpcoming(database);
  return [...account.follows.values()].map((follow) => ({
    ...follow,
    hasNewExhibition:
      follow.hasNewExhibition ||
      exhibitions.some(
        (exhibition) =>
          isCredited(exhibition, follow) && (exhibition.publishedAt ?? '') > follow.lastSeenAt,
      ),
  }));
}

export function listFeed({ database, account }: UserRequest) {
  return [...account.feed.values()]
    .map((item) => ({ ...item, exhibition: getExhibition(database, item.exhibitionId) }))
    .filter(({ exhibition }) => exhibition.published && !hasEnded(database, exhibition))
    .sort((a, b) => b.publishedAt.localeCompare(a.publishedAt));
}

export const followHandlers = {
  'GET /follows': (request) => ({ items: listFollows(request) }),
  'PUT /follows': ({ database, account, body }) => {
    const hall = body.targetType === 'hall' ? findOrThrow(database.halls, body.targetId) : null;
    const { name } = hall ?? findOrThrow(database.artists, body.targetId);
    if (account.follows.has(getFollowKey(body))) return;
    const now = database.createTimestamp();
    account.follows.set(getFollowKey(body), {
      ...body,
      name,
      region: hall?.region ?? null,
      followedAt: now,
      lastSeenAt: now,
      hasNewExhibition: false,
    });
  },
  'DELETE /follows': ({ account, query }) => {
    const targetType = query.targetType === 'hall' ? 'hall' : 'artist';
    account.follows.delete(getFollowKey({ targetType, targetId: query.targetId ?? '' }));
  },
  'PUT /follows/seen': ({ database, account, body }) => {
    const follow = account.follows.get(getFollowKey(body));
    if (!follow) return;
    follow.lastSeenAt = database.createTimestamp();
    follow.hasNewExhibition = false;
  },

  'GET /feed': (request) => ({ items: listFeed(request) }),
  'PUT /feed/visit': ({ database, account }) => {
    account.user = { ...account.user, lastHomeVisitAt: database.createTimestamp() };
  },
  'PUT /feed/{exhibitionId}/read': ({ account, id }) => {
    const item = account.feed.get(id);
    if (item) item.read = true;
  },
} satisfies Partial<Handlers>;
