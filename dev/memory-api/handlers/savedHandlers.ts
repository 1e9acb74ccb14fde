import type { Handlers, UserRequest } from '../handlerTypes';
import { getExhibition } from '../views';

function saveExhibition({ database, account, id }: UserRequest) {
  getExhibition(database, id);
  const saved = account.saves.get(id) ?? {
    exhibitionId: id,
    savedAt: database.createTimestamp(),
    visitedAt: null,
  };
  account.saves.set(id, saved);
  return saved;
}

export function listSaves({ database, account, query }: UserRequest) {
  return [...account.saves.values()]
    .map((saved) => ({
      ...saved,
      exhibition: getExhibition(database, saved.exhibitionId, query.date),
    }))
    .sort((a, b) => b.savedAt.localeCompare(a.savedAt));
}

export const savedHandlers = {
  'GET /saved': (request) => ({ items: listSaves(request) }),
  'PUT /saved/{id}': (request) => {
    saveExhibition(request);
  },
  'DELETE /saved/{id}': ({ account, id }) => {
    account.saves.delete(id);
  },
  'PUT /saved/{id}/visit': (request) => {
    saveExhibition(request).visitedAt = request.body.visitedAt;
  },
  'DELETE /saved/{id}/visit': ({ account, id }) => {
    const saved = account.saves.get(id);
    if (saved) saved.visitedAt = null;
  },
} satisfies Partial<Handlers>;
