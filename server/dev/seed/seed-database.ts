import { Database } from '../../src/database/database';
import { UsersService } from '../../src/users/users.service';
import type { SeedMode } from '../environment';
import { CatalogSeeder } from './catalog-seeder';
import { EDITOR_EMAIL } from './demo-visitor';
import type { ServiceContainer } from './service-container';
import { VisitorSeeder } from './visitor-seeder';

async function isDatabaseEmpty(database: Database): Promise<boolean> {
  const rows = await database.query(
    'SELECT 1 FROM app_user UNION ALL SELECT 1 FROM hall UNION ALL SELECT 1 FROM artist LIMIT 1',
  );
  return rows.length === 0;
}

/** The order matters: following does not backfill the feed, and a route omits an unlisted stop. */
async function seedDemoData(app: ServiceContainer): Promise<void> {
  const catalog = new CatalogSeeder(app);
  const visitor = new VisitorSeeder(app, catalog);

  await catalog.createCatalog();
  const userId = await visitor.createAccount();
  await visitor.createFollows(userId);
  await catalog.publishFeedExhibitions();
  await visitor.saveExhibitions(userId);
  await visitor.createRoutes(userId);
  await catalog.withdrawExhibitions();
}

/** Runs in one transaction, so an interrupted start leaves the database empty. */
export async function seedDatabaseIfEmpty(app: ServiceContainer, mode: SeedMode): Promise<void> {
  const database = app.get(Database);
  await database.runInTransaction(async () => {
    if (!(await isDatabaseEmpty(database))) return;
    await app.get(UsersService).grantEditor(EDITOR_EMAIL);
    if (mode === 'demo') await seedDemoData(app);
  });
}
