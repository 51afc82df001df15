import type { TransitMode } from '@duru/core/api/transit';
import { z } from 'zod';

import { latitudeCell, longitudeCell } from '../../catalogue/cells';

const idCell = z.string().min(1, 'must not be empty');
const optionalTextCell = z.string().default('');
const countCell = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const bitCell = z.enum(['0', '1']).transform(bit => bit === '1');

/** Minutes after the service day's midnight. Hours may have one digit, or exceed 24. */
const timeCell = z
  .string()
  .regex(/^\d{1,3}:[0-5]\d(:[0-5]\d)?$/, 'must be H:MM:SS')
  .transform(text => {
    const [hours = 0, minutes = 0, seconds = 0] = text.split(':').map(Number);
    return hours * 60 + minutes + seconds / 60;
  });

const dateCell = z
  .string()
  .transform(text => text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
  .pipe(z.iso.date('must be YYYYMMDD'));

function allowEmpty<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(text => text || undefined, schema.optional()).optional();
}

/** Inclusive ranges of basic and extended `route_type` values. Any other value is a bus. */
const ROUTE_TYPE_RANGES: [first: number, last: number, mode: TransitMode][] = [
  [0, 0, 'tram'],
  [1, 1, 'metro'],
  [2, 2, 'rail'],
  [4, 4, 'ferry'],
  [5, 5, 'tram'],
  [6, 7, 'funicular'],
  [12, 12, 'metro'],
  [100, 199, 'rail'],
  [300, 399, 'rail'],
  [400, 699, 'metro'],
  [900, 999, 'tram'],
  [1000, 1099, 'ferry'],
  [1200, 1299, 'ferry'],
  [1300, 1499, 'funicular'],
];

function toMode(routeType: number): TransitMode {
  const range = ROUTE_TYPE_RANGES.find(([first, last]) => first <= routeType && routeType <= last);
  return range?.[2] ?? 'bus';
}

export const stopRow = z.object({
  stop_id: idCell,
  stop_name: z.string(),
  stop_lat: allowEmpty(latitudeCell),
  stop_lon: allowEmpty(longitudeCell),
  parent_station: optionalTextCell,
});

export const routeRow = z.object({
  route_id: idCell,
  route_short_name: optionalTextCell,
  route_long_name: optionalTextCell,
  route_type: countCell.transform(toMode),
  route_color: allowEmpty(z.string().regex(/^[0-9A-F]{6}$/i, 'must be six hexadecimal digits')),
});

export const tripRow = z.object({ trip_id: idCell, route_id: idCell, service_id: idCell });

export const stopTimeRow = z.object({
  trip_id: idCell,
  stop_id: idCell,
  stop_sequence: countCell,
  arrival_time: allowEmpty(timeCell),
  departure_time: allowEmpty(timeCell),
  pickup_type: optionalTextCell,
  drop_off_type: optionalTextCell,
});

export const frequencyRow = z.object({
  trip_id: idCell,
  start_time: timeCell,
  end_time: timeCell,
  headway_secs: countCell.pipe(z.number().positive()),
});

export const calendarRow = z.object({
  service_id: idCell,
  monday: bitCell,
  tuesday: bitCell,
  wednesday: bitCell,
  thursday: bitCell,
  friday: bitCell,
  saturday: bitCell,
  sunday: bitCell,
  start_date: dateCell,
  end_date: dateCell,
});

export const calendarDateRow = z.object({
  service_id: idCell,
  date: dateCell,
  exception_type: z.enum(['1', '2']),
});

/** Looks up the record that `column` of the current row refers to. */
export function getReferencedRecord<T>(records: Map<string, T>, column: string, id: string): T {
  const record = records.get(id);
  if (record === undefined) {
    throw new Error(`unknown ${column} ${id}`);
  }
  return record;
}
