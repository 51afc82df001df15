import { z } from 'zod';

import { moneySchema } from '../money/money';
import { latitudeSchema, longitudeSchema, slugSchema } from '../schemas';
import { monthRangeSchema } from '../time/month-range';

export const placeCategorySchema = z.enum(['see', 'eat', 'shop']);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

const SEE_KINDS = [
  'museum',
  'gallery',
  'science_museum',
  'church',
  'mosque',
  'synagogue',
  'monastery',
  'palace',
  'castle',
  'ruins',
  'monument',
  'landmark',
  'tower',
  'bridge',
  'square',
  'street',
  'district',
  'park',
  'garden',
  'viewpoint',
  'beach',
  'lake',
  'mountain',
  'waterfall',
  'cave',
  'trail',
  'nature',
  'zoo',
  'aquarium',
  'theme_park',
  'spa',
  'theatre',
  'stadium',
  'library',
  'cemetery',
  'harbour',
  'winery',
  'brewery',
  'cable_car',
  'boat_trip',
] as const;
const EAT_KINDS = [
  'restaurant',
  'cafe',
  'bakery',
  'dessert',
  'bar',
  'food_market',
  'food_street',
] as const;
const SHOP_KINDS = [
  'market',
  'shopping_street',
  'department_store',
  'mall',
  'outlet',
  'bookshop',
  'specialty_shop',
] as const;

export const placeKindSchema = z.enum([...SEE_KINDS, ...EAT_KINDS, ...SHOP_KINDS]);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export function getPlaceCategory(kind: PlaceKind): PlaceCategory {
  if (EAT_KINDS.some(eatKind => eatKind === kind)) {
    return 'eat';
  }
  return SHOP_KINDS.some(shopKind => shopKind === kind) ? 'shop' : 'see';
}

export const placeIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,80}\.[a-z0-9-]{1,120}$/, 'must have the form <cityId>.<slug>');

export function getCityIdOfPlace(placeId: string): string {
  return placeId.slice(0, placeId.indexOf('.'));
}

export const placeSchema = z.object({
  id: placeIdSchema,
  cityId: slugSchema,
  category: placeCategorySchema,
  kind: placeKindSchema,
  name: z.string(),
  nameKo: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** From 1 (niche) to 5 (world-famous). */
  importance: z.int(),
  durationMin: z.int(),
  /** In the syntax of `opening-hours.ts`; null when unknown. */
  hours: z.string().nullable(),
  openMonths: monthRangeSchema.nullable(),
  admission: moneySchema.nullable(),
  priceYear: z.int().nullable(),
  bookAhead: z.enum(['recommended', 'required']).nullable(),
  note: z.string().nullable(),
  noteKo: z.string().nullable(),
  /** The source that confirmed the name and position, or `model` or `import` when unchecked. */
  source: z.string(),
});
export type Place = z.infer<typeof placeSchema>;
