/** The compiler checks one string much faster than a large object literal. */
export function createJsonExpression(value: unknown, typeName: string): string {
  const literal = JSON.stringify(value).replace(/[\\']/g, '\\$&');
  return `JSON.parse('${literal}') as ${typeName}`;
}

/** Like `createJsonExpression`, but names each key once. Every record must have every key. */
export function createTableExpression(
  records: readonly Record<string, unknown>[],
  typeName: string,
): string {
  const keys = [...new Set(records.flatMap(Object.keys))];
  const rows = records.map(record => keys.map(key => record[key]));
  if (rows.some(row => row.includes(undefined))) {
    throw new Error(`a ${typeName} record lacks one of the keys ${keys.join()}`);
  }
  const rowsExpression = createJsonExpression(rows, 'unknown[][]');
  const fields = keys.map((key, index) => `${key}: row[${index}]`).join(', ');
  return `(${rowsExpression}).map(row => ({ ${fields} }) as ${typeName})`;
}
