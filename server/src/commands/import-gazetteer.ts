import { GazetteerModule } from '../gazetteer/gazetteer.module';
import { OpenAddressesImporter } from '../gazetteer/loading/open-addresses.importer';
import { runWithModule } from './command-context';
import { resolveInputPath } from './input-path';
import { runCommand } from './run-command';

runCommand(async () => {
  const [file, ...extraArguments] = process.argv.slice(2);
  if (!file || extraArguments.length > 0) {
    throw new Error('Usage: npm run gazetteer:import -- FILE');
  }

  await runWithModule(GazetteerModule, async (context) => {
    const { importedCount, skippedCount } = await context
      .get(OpenAddressesImporter)
      .importFile(resolveInputPath(file), (rowCount) =>
        console.error(`Processed ${rowCount} rows`),
      );
    console.log(
      `addresses: ${importedCount} imported, ${skippedCount} skipped (no street, house number or coordinates)`,
    );
  });
});
