import { z } from 'zod';

import {
  countryCodeSchema,
  currencySchema,
  latitudeSchema,
  longitudeSchema,
  slugSchema,
  timeZoneSchema,
} from '../schemas';

export const cityTagSchema = z.enum([
  'capital',
  'art',
  'history',
  'food',
  'wine',
  'nightlife',
  'shopping',
  'beach',
  'island',
  'lake',
  'mountain',
  'ski',
  'hiking',
  'nature',
  'village',
  'spa',
  'christmas_market',
  'aurora',
  'fjord',
  'music',
  'football',
  'theme_park',
]);
export type CityTag = z.infer<typeof cityTagSchema>;

/** The yearly curve that a city's room prices follow. */
export const priceSeasonSchema = z.enum([
  'city',
  'south_city',
  'beach',
  'alpine',
  'ski',
  'arctic',
  'countryside',
]);

/** 0 is unsuitable and 3 is ideal. */
const fitSchema = z.int().min(0).max(3);

export const citySchema = z.object({
  id: slugSchema,
  name: z.string(),
  nameKo: z.string(),
  aliases: z.array(z.string()),
  country: countryCodeSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  /** 1 for the top 50 cities, 2 for the next 150, 3 for the rest. */
  tier: z.int(),
  /** From 1 to 100: how often Korean travellers stay here. */
  popularity: z.int(),
  minNights: z.int(),
  usualNights: z.int(),
  maxNights: z.int(),
  /** January first. */
  monthFit: z.array(fitSchema).length(12),
  tripTypeFit: z.object({
    honeymoon: fitSchema,
    family: fitSchema,
    backpack: fitSchema,
    friends: fitSchema,
  }),
  tags: z.array(cityTagSchema),
  /** A central three-star double in a shoulder month. */
  roomEur: z.number(),
  priceSeason: priceSeasonSchema,
  priceYear: z.int(),
  summary: z.string(),
  summaryKo: z.string(),
  hasTransit: z.boolean(),
  hasGuide: z.boolean(),
  passInfo: z.string().nullable(),
  source: z.string(),
});
export type City = z.infer<typeof citySchema>;
