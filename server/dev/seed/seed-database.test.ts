import { beforeAll, describe, expect, it } from 'vitest';

import { SessionsService } from '../../src/auth/sessions.service';
import type { Route } from '../../src/routes/dto/route.dto';
import { UsersService } from '../../src/users/users.service';
import { useTestApplication } from '../../test/support/test-application';
import { FEED_TITLES, ROUTES, VISITOR_EMAIL } from './demo-visitor';
import { seedDatabaseIfEmpty } from './seed-database';

describe('seedDatabaseIfEmpty', () => {
  const api = useTestApplication();

  async function getRowCount(table: string): Promise<number> {
    return (await api.database.query(`SELECT 1 FROM ${table}`)).length;
  }

  async function getVisitorItems<Item>(path: string): Promise<Item[]> {
    const user = await api.get(UsersService).findOrCreateUser(VISITOR_EMAIL);
    const { token } = await api.get(SessionsService).createSession(user.id);
    const response = await api.request('get', path, token).expect(200);
    return (response.body as { items: Item[] }).items;
  }

  beforeAll(() => seedDatabaseIfEmpty(api, 'demo'));

  it.each([
    [7, 'district'],
    [40, 'hall'],
    [60, 'artist'],
    [90, 'exhibition'],
  ])('creates at least %i %s rows', async (minRowCount, table) => {
    expect(await getRowCount(table)).toBeGreaterThanOrEqual(minRowCount);
  });

  it('gives the visitor unread feed items', async () => {
    const items = await getVisitorItems('/feed');

    expect(items).toMatchObject(FEED_TITLES.map(() => ({ read: false })));
  });

  it('schedules every stop of every route', async () => {
    const routes = await getVisitorItems<Route>('/routes');

    expect(routes.flatMap(({ stops }) => stops)).toHaveLength(
      ROUTES.flatMap(({ titles }) => titles).length,
    );
  });

  it('leaves a database that has data unchanged', async () => {
    const hallCount = await getRowCount('hall');

    await seedDatabaseIfEmpty(api, 'demo');

    expect(await getRowCount('hall')).toBe(hallCount);
  });
});
