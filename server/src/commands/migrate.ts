import { readDatabaseUrl } from '../config/config';
import { migrateDatabase } from '../database/migrate';
import { runCommand } from './run-command';

runCommand(async () => {
  const names = await migrateDatabase(readDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
});
