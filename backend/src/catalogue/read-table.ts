import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function readRecords(filePath: string): string[][] {
  try {
    return parse(readFileSync(filePath), { bom: true });
  } catch (error) {
    throw new Error(`${filePath}: ${String(error)}`, { cause: error });
  }
}

/** Reads a CSV file whose snake_case columns match `rowSchema`'s camelCase keys. */
export function readTable<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const [header = [], ...records] = readRecords(filePath);
  const keys = header.map(toCamelCase);
  return records.map((record, recordIndex) => {
    const cells = keys.map((key, index) => [key, record[index] || undefined]);
    const result = rowSchema.safeParse(Object.fromEntries(cells));
    if (!result.success) {
      const causes = result.error.issues.map(issue => {
        const key = issue.path[0]?.toString();
        return key ? `${header[keys.indexOf(key)] ?? key}: ${issue.message}` : issue.message;
      });
      throw new Error(`${filePath}, row ${recordIndex + 2}: ${causes.join('; ')}`);
    }
    return result.data;
  });
}

/** A refinement that rejects a row whose key it has already seen. */
export function createUniqueKeyCheck<Row>(getKey: (row: Row) => string) {
  const seenKeys = new Set<string>();
  return (row: Row, context: z.RefinementCtx) => {
    const key = getKey(row);
    if (seenKeys.has(key)) {
      context.addIssue(`duplicate of ${key}`);
    }
    seenKeys.add(key);
  };
}

/**
 * Reads every CSV file in `directory`. `createRowSchema` gets the file's name without `.csv`.
 * No two rows may have the same `getKey`.
 */
export function readTables<Row>(
  directory: string,
  createRowSchema: (baseName: string) => z.ZodType<Row>,
  getKey: (row: NoInfer<Row>) => string,
): Row[] {
  const checkUniqueKey = createUniqueKeyCheck(getKey);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.csv'))
    .sort()
    .flatMap(fileName =>
      readTable(
        path.join(directory, fileName),
        createRowSchema(path.basename(fileName, '.csv')).superRefine(checkUniqueKey),
      ),
    );
}
