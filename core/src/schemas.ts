import { z } from 'zod';

import { LIMITS } from './limits';
import { isTimeZone } from './time/zoned-time';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !text.includes('\0') && !UNPAIRED_SURROGATE.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

const isSupportedYear = (isoText: string) => isoText.startsWith('20');
const UNSUPPORTED_YEAR_MESSAGE = 'year must be from 2000 to 2099';

/** Lower-cased, since PostgreSQL returns UUIDs that way and ids are compared as strings. */
export const idSchema = z.guid().toLowerCase();
export const slugSchema = z.string().regex(/^[a-z0-9-]{1,80}$/, 'must be a lower-case ASCII slug');
export const titleSchema = createTextSchema(LIMITS.titleLength).min(1);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const dateSchema = z.iso.date().refine(isSupportedYear, UNSUPPORTED_YEAR_MESSAGE);
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, UNSUPPORTED_YEAR_MESSAGE);
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');
export const monthSchema = z.int().min(1).max(12);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/, 'must be an ISO 3166 alpha-2 code');
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code');
export const krwSchema = z.int().min(0).max(LIMITS.priceKrw);
export const httpsUrlSchema = z.url({ protocol: /^https$/ }).max(500);
