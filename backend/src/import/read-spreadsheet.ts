import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { maxBy } from '@duru/core/collections';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

export interface SpreadsheetFormat<Row> {
  columnNames: string[];
  requiredColumnNames: string[];
  /** Gets an object keyed by column name, without the empty cells. */
  rowSchema: z.ZodType<Row>;
  /** No two rows may have the same key. */
  getKey: (row: Row) => string;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows may precede the header. */
const MAX_HEADER_ROW = 20;

const COLUMN_SYNONYMS = new Map([
  ['cityid', 'city'],
  ['latitude', 'lat'],
  ['longitude', 'lon'],
  ['lng', 'lon'],
]);

function toColumnKey(columnName: string): string {
  const key = columnName.toLowerCase().replace(/[\s_-]/g, '');
  return COLUMN_SYNONYMS.get(key) ?? key;
}

function readText(filePath: string): string {
  const bytes = readFileSync(filePath);
  // NUL is valid UTF-8, but means UTF-16 or a binary workbook.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new Error('the file is not UTF-8 text; save it as "CSV UTF-8"');
  }
  return new TextDecoder().decode(bytes).normalize('NFC').replace(/\r\n?/g, '\n');
}

function parseRecords(text: string, delimiter: string): string[][] {
  return parse(text, { delimiter, ltrim: true, relax_column_count: true, relax_quotes: true }).map(
    record => record.map(cell => cell.replace(/\s+/g, ' ').trim()),
  );
}

/** The header is the first row that names every required column. It determines the delimiter. */
function parseTable(text: string, requiredColumnNames: string[]) {
  const listMissingNames = (cells: string[]) =>
    requiredColumnNames.filter(name => !cells.map(toColumnKey).includes(toColumnKey(name)));
  const candidates = text
    .split('\n', MAX_HEADER_ROW)
    .map(line => ({ line, missingNames: listMissingNames(line.split(/[",;\t|]/)) }));
  const { line: headerLine, missingNames } = maxBy(
    candidates,
    candidate => -candidate.missingNames.length,
  );
  if (missingNames.length > 0) {
    throw new Error(`the header lacks required columns: ${missingNames.join(', ')}`);
  }
  const records = parseRecords(
    text,
    DELIMITERS.find(delimiter => headerLine.includes(delimiter)) ?? ',',
  );
  const headerIndex = records.findIndex(cells => listMissingNames(cells).length === 0);
  const header = records[headerIndex];
  if (!header) {
    throw new Error('the header mixes delimiters');
  }
  const dataRows = records
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some(Boolean) && cells.join() !== header.join());
  if (dataRows.length === 0) {
    throw new Error('the file has no rows below the header');
  }
  return { header, dataRows };
}

/** For each header cell, the column that it names, if any. */
function matchColumns(header: string[], columnNames: string[]): (string | undefined)[] {
  const columns = header.map(cell =>
    columnNames.find(name => toColumnKey(name) === toColumnKey(cell)),
  );
  const duplicateName = columns.find((name, index) => name && columns.indexOf(name) !== index);
  if (duplicateName) {
    throw new Error(`the header has column ${duplicateName} twice`);
  }
  return columns;
}

function parseRow<Row>(values: Record<string, string>, schema: z.ZodType<Row>, rowNumber: number) {
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const causes = result.error.issues.map(({ path: [columnName], message }) => {
    if (typeof columnName !== 'string') {
      return message;
    }
    const value = values[columnName];
    return value ? `${columnName} "${value}": ${message}` : `${columnName} is empty`;
  });
  throw new Error(`row ${rowNumber}: ${causes.join('; ')}`);
}

/**
 * Reads CSV as a spreadsheet saves it.
 * @throws Error naming the row, as the spreadsheet numbers it, and the cause.
 */
export function readSpreadsheet<Row>(filePath: string, format: SpreadsheetFormat<Row>) {
  const { header, dataRows } = parseTable(readText(filePath), format.requiredColumnNames);
  const columns = matchColumns(header, format.columnNames);
  const rowNumbersByKey = new Map<string, number>();
  const rows = dataRows.map(({ cells, rowNumber }) => {
    if (cells.slice(header.length).some(Boolean)) {
      throw new Error(`row ${rowNumber}: ${cells.length} cells, but ${header.length} columns`);
    }
    const entries = columns.flatMap((name, index) =>
      name && cells[index] ? [[name, cells[index]] as const] : [],
    );
    const row = parseRow(Object.fromEntries(entries), format.rowSchema, rowNumber);
    const key = format.getKey(row);
    if (rowNumbersByKey.has(key)) {
      throw new Error(`row ${rowNumber}: same id as row ${rowNumbersByKey.get(key)} (${key})`);
    }
    rowNumbersByKey.set(key, rowNumber);
    return row;
  });
  return { rows, ignoredColumnNames: header.filter((cell, index) => cell && !columns[index]) };
}
