import path from 'node:path';

import { loadCatalogue } from '../catalogue/load-catalogue';
import { Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { runMain } from '../run-main';
import { loadEnvironment } from '../settings/environment';
import { parseSettings } from '../settings/settings';
import { gtfsImporter } from '../transit/gtfs/gtfs-importer';
import type { ImportContext, Importer } from './importer';
import { placesImporter } from './places-importer';
import { plansImporter } from './plans-importer';

const IMPORTERS = new Map<string, Importer>([
  ['gtfs', gtfsImporter],
  ['places', placesImporter],
  ['plans', plansImporter],
]);

function formatUsage(): string {
  const commands = [...IMPORTERS].map(
    ([name, { argumentNames }]) => `  npm run import -- ${name} ${argumentNames.join(' ')}`,
  );
  return ['Usage:', ...commands].join('\n');
}

await runMain(async () => {
  const [name = '', ...importArguments] = process.argv.slice(2);
  const importer = IMPORTERS.get(name);
  if (importer?.argumentNames.length !== importArguments.length) {
    throw new Error(formatUsage());
  }

  const { DATABASE_URL } = parseSettings(loadEnvironment());
  await migrateDatabase(DATABASE_URL);
  const context: ImportContext = {
    catalogue: loadCatalogue(),
    database: new Database(DATABASE_URL),
    // npm runs scripts in the project root, and passes the user's directory as INIT_CWD.
    resolvePath: userPath => path.resolve(process.env.INIT_CWD ?? '', userPath),
    printLine: message => process.stdout.write(`${message}\n`),
  };
  try {
    await importer.run(context, ...importArguments);
  } finally {
    await context.database.pool.end();
  }
});
