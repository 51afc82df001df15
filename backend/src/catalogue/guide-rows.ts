import { OPENING_HOURS_PATTERN } from '@duru/core/catalogue/opening-hours';
import {
  getCityIdOfPlace,
  getPlaceCategory,
  placeIdSchema,
  placeKindSchema,
  placeSchema,
  type Place,
} from '@duru/core/catalogue/place';
import {
  ticketKindSchema,
  ticketValidationSchema,
  ticketValiditySchema,
  type Ticket,
} from '@duru/core/catalogue/ticket';
import { lodgingOptionSchema } from '@duru/core/estimate/options';
import { z } from 'zod';

import {
  createOptionalCell,
  integerCell,
  koreanCell,
  latitudeCell,
  longitudeCell,
  monthRangeCell,
  numberCell,
  textCell,
  yearCell,
} from './cells';

export const importanceSchema = z.int().min(1).max(5);
export const visitMinutesSchema = z.int().min(5).max(720);
export const hoursCell = textCell.regex(
  OPENING_HOURS_PATTERN,
  'must look like "Tu-Su 09:00-18:00"',
);
export const bookAheadCell = placeSchema.shape.bookAhead.unwrap();

/** Turkish sights set their prices for foreign visitors in euros. */
export function getAdmissionCurrency(localCurrency: string): string {
  return localCurrency === 'TRY' ? 'EUR' : localCurrency;
}

type CurrencyLookup = (cityId: string) => string;

export function createPlaceRow(
  cityIdCell: z.ZodString,
  getCurrency: CurrencyLookup,
): z.ZodType<Place> {
  return z
    .object({
      id: placeIdSchema,
      cityId: cityIdCell,
      kind: placeKindSchema,
      name: textCell,
      nameKo: koreanCell,
      lat: latitudeCell,
      lon: longitudeCell,
      importance: integerCell.pipe(importanceSchema),
      minutes: integerCell.pipe(visitMinutesSchema),
      hours: createOptionalCell(hoursCell),
      openMonths: createOptionalCell(monthRangeCell),
      admission: createOptionalCell(numberCell),
      priceYear: createOptionalCell(yearCell),
      bookAhead: createOptionalCell(bookAheadCell),
      note: createOptionalCell(textCell),
      noteKo: createOptionalCell(koreanCell),
      source: textCell,
    })
    .refine(place => getCityIdOfPlace(place.id) === place.cityId, 'id must start with city_id')
    .transform(({ minutes, admission, ...place }) => ({
      admission:
        admission === null
          ? null
          : { amount: admission, currency: getAdmissionCurrency(getCurrency(place.cityId)) },
      category: getPlaceCategory(place.kind),
      durationMin: minutes,
      // Last: after a leading spread, new keys make V8 allocate a hidden class for every row.
      ...place,
    }));
}

export function createLodgingRow(cityIdCell: z.ZodString) {
  return z.object({
    cityId: cityIdCell,
    name: textCell,
    kind: lodgingOptionSchema.shape.kind,
    stars: createOptionalCell(integerCell.min(1).max(5)),
    priceLevel: lodgingOptionSchema.shape.priceLevel,
    lat: latitudeCell,
    lon: longitudeCell,
    source: textCell,
  });
}
export type Lodging = z.infer<ReturnType<typeof createLodgingRow>>;

const validityCell = textCell
  .regex(/^([1-9]\d*(min|h|d)|week)$/)
  .transform(text =>
    ticketValiditySchema.parse({ unit: text.replace(/\d+/, ''), count: parseInt(text, 10) || 1 }),
  );

export function createTicketRow(
  cityIdCell: z.ZodString,
  getCurrency: CurrencyLookup,
): z.ZodType<Ticket> {
  return z
    .object({
      cityId: cityIdCell,
      kind: ticketKindSchema,
      name: textCell,
      nameKo: textCell,
      price: numberCell,
      validity: createOptionalCell(validityCell),
      rides: createOptionalCell(integerCell.min(1)),
      validation: createOptionalCell(ticketValidationSchema),
      note: createOptionalCell(textCell),
      noteKo: createOptionalCell(koreanCell),
      priceYear: yearCell,
      source: textCell,
    })
    .transform(ticket => ({
      currency: getCurrency(ticket.cityId),
      isChecked: ticket.source !== 'model',
      ...ticket,
    }));
}
