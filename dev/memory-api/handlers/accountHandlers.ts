import { setPushToken } from '../accounts';
import type { Handlers } from '../handlerTypes';
import { listFeed, listFollows } from './followHandlers';
import { listRoutes } from './routeHandlers';
import { listSaves } from './savedHandlers';

export const accountHandlers = {
  'DELETE /auth/session': ({ database, account, token }) => {
    database.sessions.delete(token);
    setPushToken(account, null);
  },
  'GET /me': ({ account }) => account.user,
  'PATCH /me': ({ database, account, body: { pushToken, ...changes } }) => {
    if (pushToken !== undefined) {
      for (const otherAccount of database.accounts.values()) {
        if (otherAccount.pushToken === pushToken) setPushToken(otherAccount, null);
      }
      setPushToken(account, pushToken);
    }
    account.user = { ...account.user, ...changes };
    return account.user;
  },
  'DELETE /me': ({ database, account }) => {
    database.accounts.delete(account.user.id);
  },
  'GET /me/export': (request) => ({
    exportedAt: request.database.createTimestamp(),
    user: request.account.user,
    pushToken: request.account.pushToken,
    saved: listSaves(request).map(({ exhibition, ...saved }) => ({
      ...saved,
      title: exhibition.title,
    })),
    follows: listFollows(request),
    routes: listRoutes(request).map(({ exhibitions, ...route }) => route),
    feed: listFeed(request).map(({ exhibition, ...item }) => ({
      ...item,
      title: exhibition.title,
    })),
  }),
} satisfies Partial<Handlers>;
