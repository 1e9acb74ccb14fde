import { runCommand } from '../src/commands/run-command';
import { readDatabaseUrl } from '../src/config/config';
import { createDatabaseIfMissing } from './create-database';
import { devEnvironment } from './environment';

// Runs before watch mode, which would keep running after main.ts fails to reach PostgreSQL.
runCommand(() => createDatabaseIfMissing(readDatabaseUrl(devEnvironment)));
