import { monthRangeSchema } from '@duru/core/time/month-range';
import { z } from 'zod';

// Schemas for one CSV cell. `readTable` passes an empty cell as undefined.

export const textCell = z.string();
export const koreanCell = z.string().regex(/[가-힣]/, 'must contain Hangul');
export const numberCell = z.coerce.number().min(0);
export const integerCell = z.coerce.number().int().min(0);
export const yearCell = z.coerce.number().int().min(2015).max(2099);
export const latitudeCell = z.coerce.number().min(-90).max(90);
export const longitudeCell = z.coerce.number().min(-180).max(180);
export const flagCell = z.stringbool().default(false);

export const monthRangeCell = z
  .string()
  .transform(text => text.split('-').map(Number))
  .pipe(monthRangeSchema);

export function createOptionalCell<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

export function createListCell<Value extends string>(elementSchema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform(text => text.split(';').map(element => element.trim()))
    .pipe(z.array(elementSchema))
    .default([]);
}

/** A cell that must hold one of `ids`, which belong to the table called `tableName`. */
export function createReferenceCell(tableName: string, ids: readonly string[]): z.ZodString {
  const knownIds = new Set(ids);
  return z.string().refine(id => knownIds.has(id), {
    error: issue => `unknown ${tableName} ${String(issue.input)}`,
  });
}
