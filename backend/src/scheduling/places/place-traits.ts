import type { PlaceKind } from '@duru/core/catalogue/place';

import type { ActivityCategory } from '../city/activity-categories';

// What is usually true of each kind of place. Model-written.

function indexByKind<Value>(groups: [Value, PlaceKind[]][]): Map<PlaceKind, Value> {
  return new Map(groups.flatMap(([value, kinds]) => kinds.map(kind => [kind, value] as const)));
}

/** Kinds that are not listed are `other`. */
export const CATEGORIES_BY_KIND = indexByKind<ActivityCategory>([
  ['museum', ['museum', 'gallery', 'science_museum']],
  ['worship', ['church', 'mosque', 'synagogue', 'monastery']],
  ['park', ['park', 'garden', 'cemetery', 'beach']],
  ['view', ['viewpoint', 'tower', 'cable_car']],
  ['excursion', ['mountain', 'trail', 'theme_park', 'spa']],
  ['cruise', ['boat_trip']],
  ['shop', ['market', 'department_store', 'mall', 'outlet', 'bookshop', 'specialty_shop']],
  ['snack', ['cafe', 'bakery', 'dessert']],
  ['drink', ['bar', 'winery', 'brewery']],
]);

export const DEFAULT_TYPICAL_HOURS = 'Mo-Su 10:00-17:00';

/** Cautious hours for a place that is always open, or whose own are unknown. */
export const TYPICAL_HOURS_BY_KIND = indexByKind([
  ['Tu-Su 10:00-17:00', ['museum', 'gallery', 'science_museum']],
  ['Mo-Sa 09:30-17:30; Su 13:00-17:30', ['church', 'monastery']],
  ['Su-Th 10:00-17:00; Fr 10:00-14:00', ['synagogue']],
  ['Sa-Th 09:00-17:30; Fr 14:30-17:30', ['mosque']],
  ['Mo-Sa 10:00-18:00', ['library', 'bookshop', 'specialty_shop']],
  ['Mo-Sa 10:00-19:30', ['department_store', 'mall', 'outlet']],
  ['Mo-Su 10:00-19:30', ['shopping_street', 'spa']],
  ['Mo-Sa 09:00-15:00', ['market', 'food_market']],
  ['Mo-Su 08:00-22:00', ['square', 'street', 'bridge', 'harbour']],
  ['Mo-Su 09:00-20:30', ['district', 'viewpoint']],
  ['Mo-Su 09:00-19:00', ['monument', 'landmark', 'park', 'garden', 'beach', 'lake']],
  ['Mo-Su 08:30-18:00', ['mountain', 'waterfall', 'trail', 'nature', 'cemetery']],
  ['Mo-Su 11:00-18:00', ['winery', 'brewery']],
  ['Mo-Su 12:00-15:30,18:00-22:30', ['restaurant', 'food_street']],
  ['Mo-Su 08:30-11:30,14:30-17:45', ['cafe', 'bakery']],
  ['Mo-Su 14:00-17:45', ['dessert']],
  ['Mo-Su 17:00-23:30', ['bar']],
]);

export const MEAL_KINDS = new Set<PlaceKind>(['restaurant', 'food_market', 'food_street']);

/** `daylight` places are outdoors and unlit. Kinds that are not listed are outdoors and lit. */
export const SETTINGS_BY_KIND = indexByKind<'indoors' | 'daylight'>([
  ['indoors', ['museum', 'gallery', 'science_museum', 'palace', 'theatre', 'library']],
  ['indoors', ['church', 'mosque', 'synagogue', 'monastery', 'aquarium', 'spa', 'cave']],
  ['indoors', ['restaurant', 'food_market', 'cafe', 'bakery', 'dessert']],
  ['indoors', ['bar', 'winery', 'brewery']],
  ['indoors', ['department_store', 'mall', 'bookshop', 'specialty_shop']],
  ['daylight', ['park', 'garden', 'cemetery', 'ruins', 'zoo', 'viewpoint']],
  ['daylight', ['beach', 'lake', 'mountain', 'waterfall', 'trail', 'nature']],
]);

// Each factor multiplies a place's score. Kinds that are not listed have the factor 1.

export const CHILD_FACTORS_BY_KIND = indexByKind([
  [2.5, ['zoo', 'aquarium', 'theme_park', 'science_museum']],
  [1.5, ['park', 'beach', 'boat_trip', 'cable_car', 'castle', 'cave', 'dessert']],
  [0.6, ['gallery', 'church', 'monastery', 'library', 'cemetery', 'trail', 'department_store']],
  [0, ['bar', 'winery', 'brewery', 'spa']],
]);

export const HONEYMOON_FACTORS_BY_KIND = indexByKind([
  [1.3, ['viewpoint', 'boat_trip', 'garden', 'spa', 'winery', 'cafe']],
]);

export const LESS_WALKING_FACTORS_BY_KIND = indexByKind([
  [0.5, ['park', 'garden', 'district', 'street', 'ruins', 'nature', 'cemetery', 'zoo']],
  [0, ['trail']],
]);
