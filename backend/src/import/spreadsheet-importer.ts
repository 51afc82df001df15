import type { Catalogue } from '../catalogue/catalogue';
import type { Database, Queryable } from '../database/database';
import { getErrorMessage } from '../error-message';
import type { ImportContext, Importer } from './importer';
import { readSpreadsheet, type SpreadsheetFormat } from './read-spreadsheet';

interface SpreadsheetImport<Row> {
  createFormat: (catalogue: Catalogue) => SpreadsheetFormat<Row>;
  /** Returns how many of `rows` were new or changed. */
  saveRows: (database: Database, transaction: Queryable, rows: Row[]) => Promise<number>;
}

const BATCH_SIZE = 1000;

function readRows<Row>(context: ImportContext, filePath: string, format: SpreadsheetFormat<Row>) {
  try {
    const { rows, ignoredColumnNames } = readSpreadsheet(context.resolvePath(filePath), format);
    if (ignoredColumnNames.length > 0) {
      context.printLine(`Ignoring unknown columns: ${ignoredColumnNames.join(', ')}`);
    }
    return rows;
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}. Nothing was imported.`, {
      cause: error,
    });
  }
}

/** The importer validates the whole file, then saves it in one transaction. */
export function createSpreadsheetImporter<Row>({
  createFormat,
  saveRows,
}: SpreadsheetImport<Row>): Importer {
  return {
    argumentNames: ['FILE'],
    async run(context, filePath) {
      const { catalogue, database, printLine } = context;
      printLine('Validating rows');
      const rows = readRows(context, filePath, createFormat(catalogue));
      const changedCount = await database.runTransaction(async transaction => {
        let count = 0;
        for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
          const batch = rows.slice(offset, offset + BATCH_SIZE);
          count += await saveRows(database, transaction, batch);
          printLine(`Wrote ${offset + batch.length} of ${rows.length} rows`);
        }
        return count;
      });
      printLine(
        `Imported: ${changedCount} new or changed, ${rows.length - changedCount} unchanged`,
      );
    },
  };
}
