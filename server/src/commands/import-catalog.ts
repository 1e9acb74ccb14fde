import { parseArgs } from 'node:util';

import { CatalogImportModule } from '../catalog-import/catalog-import.module';
import {
  CatalogImportService,
  type ImportSummary,
  RECORD_TYPES,
} from '../catalog-import/catalog-import.service';
import { DATE_ORDERS } from '../catalog-import/cells/parse-date';
import { runWithModule } from './command-context';
import { resolveInputPath } from './input-path';
import { runCommand } from './run-command';

const USAGE =
  'Usage: npm run catalog:import -- halls|exhibitions FILE ' +
  '[--dry-run] [--date-order day-first|month-first] [--encoding NAME]';
const PROGRESS_INTERVAL_ROWS = 1_000;
const MAX_LISTED_ARTIST_COUNT = 20;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean', default: false },
      'date-order': { type: 'string' },
      encoding: { type: 'string' },
    },
  });
  const [recordTypeArgument, file, ...extraArguments] = positionals;
  const recordType = RECORD_TYPES.find((type) => type === recordTypeArgument);
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (!recordType || !file || extraArguments.length > 0 || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }
  // Without the "--" separator npm consumes --dry-run, and passes it on only as this variable.
  const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';
  return { recordType, file, options: { isDryRun, dateOrder, encoding: values.encoding } };
}

function printProgress(completedRowCount: number, totalRowCount: number): void {
  if (completedRowCount % PROGRESS_INTERVAL_ROWS === 0 || completedRowCount === totalRowCount) {
    console.error(`Processed ${completedRowCount} of ${totalRowCount} rows`);
  }
}

function printSummary(recordType: string, summary: ImportSummary): void {
  const { rowCounts, createdArtistNames, ignoredLabels } = summary;
  if (ignoredLabels.length > 0) console.log(`Ignored columns: ${ignoredLabels.join(', ')}`);
  console.log(
    `${recordType}: ${rowCounts.created} created, ${rowCounts.updated} updated, ` +
      `${rowCounts.unchanged} unchanged`,
  );
  if (createdArtistNames.length > 0) {
    const names = createdArtistNames.slice(0, MAX_LISTED_ARTIST_COUNT).join('; ');
    const ellipsis = createdArtistNames.length > MAX_LISTED_ARTIST_COUNT ? '; …' : '';
    console.log(`artists: ${createdArtistNames.length} created (${names}${ellipsis})`);
  }
}

runCommand(async () => {
  const { recordType, file, options } = readArguments();
  await runWithModule(CatalogImportModule, async (context) => {
    const summary = await context
      .get(CatalogImportService)
      .importFile(recordType, resolveInputPath(file), { ...options, onProgress: printProgress });
    printSummary(recordType, summary);
    if (options.isDryRun) console.log('Dry run: nothing was written.');
  });
});
