import type { TestProject } from 'vitest/node';

import { migrateDatabase } from '../../src/database/migrate';
import { createScratchDatabase } from './scratch-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const template = await createScratchDatabase();
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return () => template.drop();
}
