import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function readRecords(filePath: string): string[][] {
  try {
    return parse(readFileSync(filePath), { bom: true, record_delimiter: ['\n', '\r\n'] });
  } catch (error) {
    throw new Error(`${filePath}: ${String(error)}`, { cause: error });
  }
}

/** Returns the cause when `row` is invalid. */
type RowCheck<Row> = (row: Row) => string | undefined;

/** The check rejects a row whose key it has already seen. */
export function createDuplicateCheck<Row>(getKey: (row: Row) => string): RowCheck<Row> {
  const seenKeys = new Set<string>();
  return row => {
    const key = getKey(row);
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate ? `duplicate of ${key}` : undefined;
  };
}

/** Reads a CSV file whose snake_case columns match `rowSchema`'s camelCase keys. */
export function readTable<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
  checkRow?: RowCheck<Row>,
): Row[] {
  const [header = [], ...records] = readRecords(filePath);
  const keys = header.map(toCamelCase);
  const emptyCells = Object.fromEntries<string | undefined>(keys.map(key => [key, undefined]));
  const formatIssue = ({ path: [key], message }: z.core.$ZodIssue) =>
    typeof key === 'string' ? `${header[keys.indexOf(key)] ?? key}: ${message}` : message;
  return records.map((record, recordIndex) => {
    const cells = { ...emptyCells };
    keys.forEach((key, index) => {
      cells[key] = record[index] || undefined;
    });
    const result = rowSchema.safeParse(cells);
    const cause = result.success
      ? checkRow?.(result.data)
      : result.error.issues.map(formatIssue).join('; ');
    if (!result.success || cause) {
      throw new Error(`${filePath}, row ${recordIndex + 2}: ${cause}`);
    }
    return result.data;
  });
}

/**
 * Reads every CSV file in `directory`. `getRowSchema` gets the file's name without `.csv`.
 * No two rows may have the same `getKey`.
 */
export function readTables<Row>(
  directory: string,
  getRowSchema: (baseName: string) => z.ZodType<Row>,
  getKey: (row: NoInfer<Row>) => string,
): Row[] {
  const checkDuplicate = createDuplicateCheck(getKey);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.csv'))
    .sort()
    .flatMap(fileName => {
      const rowSchema = getRowSchema(path.basename(fileName, '.csv'));
      return readTable(path.join(directory, fileName), rowSchema, checkDuplicate);
    });
}
