import { z } from 'zod';

import { cityTagSchema } from '../catalogue/city';
import {
  countryCodeSchema,
  createTextSchema,
  dateSchema,
  krwSchema,
  monthSchema,
  slugSchema,
} from '../schemas';
import { seasonSchema } from '../time/dates';
import { tripTypeSchema } from '../trip/trip';

export const MAX_REQUEST_LENGTH = 500;
export const MAX_STATED_NIGHTS = 9999;
export const MAX_STATED_TRAVELLERS = 999;

export const requestTextSchema = createTextSchema(MAX_REQUEST_LENGTH).min(1);

const countryListSchema = z.array(countryCodeSchema).max(100).default([]);
const cityListSchema = z.array(slugSchema).max(200).default([]);

/**
 * What a one-line request asks for. What it does not say is null or empty.
 * Values may exceed a trip's limits, so that the matcher can explain an impossible request.
 */
export const conditionsSchema = z.object({
  /** Includes the countries of the named cities and region. */
  countries: countryListSchema,
  /** The part of `countries` that only `region` implies. A route may skip these. */
  optionalCountries: countryListSchema,
  /** The part of `countries` asked for in their own right. A route goes beyond their named cities. */
  namedCountries: countryListSchema,
  cities: cityListSchema,
  /** Ids of parts of a country, such as Andalusia. */
  areas: cityListSchema,
  excludeCountries: countryListSchema,
  excludeCities: cityListSchema,
  /** The English name of a group of countries, such as `Balkans`. */
  region: createTextSchema(50).nullable().default(null),
  /** Europe is asked for as a whole, and the named cities are only a part of the trip. */
  spansEurope: z.boolean().default(false),
  firstCity: slugSchema.nullable().default(null),
  lastCity: slugSchema.nullable().default(null),
  nights: z.int().min(0).max(MAX_STATED_NIGHTS).nullable().default(null),
  startDate: dateSchema.nullable().default(null),
  month: monthSchema.nullable().default(null),
  season: seasonSchema.nullable().default(null),
  tripType: tripTypeSchema.nullable().default(null),
  travellers: z.int().min(1).max(MAX_STATED_TRAVELLERS).nullable().default(null),
  /** For the whole party. */
  budgetKrw: krwSchema.nullable().default(null),
  interests: z.array(cityTagSchema).max(30).default([]),
  outOfScope: z.boolean().default(false),
});
export type Conditions = z.infer<typeof conditionsSchema>;
