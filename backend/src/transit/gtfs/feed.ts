import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { CsvError, parse } from 'csv-parse';
import yauzl from 'yauzl';
import type { z } from 'zod';

const PROGRESS_INTERVAL_ROWS = 250_000;

export interface Feed {
  /** Functions that open each file, by file name. */
  files: Map<string, () => Readable | Promise<Readable>>;
  reportProgress: (message: string) => void;
}

/** Calls `read` with the feed in a directory or a zip file, and closes it afterwards. */
export async function readFeed<Result>(
  feedPath: string,
  reportProgress: Feed['reportProgress'],
  read: (feed: Feed) => Promise<Result>,
): Promise<Result> {
  const files: Feed['files'] = new Map();
  if ((await stat(feedPath)).isDirectory()) {
    for (const fileName of await readdir(feedPath)) {
      files.set(fileName, () => createReadStream(path.join(feedPath, fileName)));
    }
    return read({ files, reportProgress });
  }

  const zipFile = await yauzl.openPromise(feedPath, { autoClose: false }).catch((cause: Error) => {
    throw new Error(`${feedPath} is not a readable zip file: ${cause.message}`, { cause });
  });
  try {
    for await (const entry of zipFile.eachEntry()) {
      // Some operators zip the directory rather than its files.
      files.set(path.posix.basename(entry.fileName), () => zipFile.openReadStreamPromise(entry));
    }
    return await read({ files, reportProgress });
  } finally {
    zipFile.close();
  }
}

function parseRow<Row>(record: Record<string, string>, rowSchema: z.ZodType<Row>): Row {
  const result = rowSchema.safeParse(record);
  if (result.success) {
    return result.data;
  }
  const causes = result.error.issues.map(issue => {
    const column = String(issue.path[0]);
    return column in record
      ? `${column} "${record[column]}": ${issue.message}`
      : `column ${column} is missing from the comma-separated header`;
  });
  throw new Error(causes.join('; '));
}

/** Streams a file's rows to `handleRow`. Any error is rethrown with the file name and row number. */
export async function streamRows<Row>(
  { files, reportProgress }: Feed,
  fileName: string,
  rowSchema: z.ZodType<Row>,
  handleRow: (row: Row) => void,
): Promise<void> {
  const source = await files.get(fileName)?.();
  if (!source) {
    throw new Error(`${fileName} is missing from the feed`);
  }
  const parser = parse({
    bom: true,
    columns: (header: string[]) => header.map(column => column.toLowerCase()),
    trim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count_less: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  source.on('error', error => parser.destroy(error)).pipe(parser);

  let rowCount = 0;
  try {
    for await (const record of parser as AsyncIterable<Record<string, string>>) {
      handleRow(parseRow(record, rowSchema));
      if (++rowCount % PROGRESS_INTERVAL_ROWS === 0) {
        reportProgress(`${fileName}: ${rowCount} rows so far`);
      }
    }
  } catch (cause) {
    // The parser reads ahead, and its own errors already name their line.
    const location = cause instanceof CsvError ? fileName : `${fileName}, row ${rowCount + 2}`;
    throw new Error(`${location}: ${(cause as Error).message}`, { cause });
  } finally {
    source.destroy();
  }
  reportProgress(`${fileName}: ${rowCount} rows`);
}
