import type { TripContent } from './trip';

/** An age that no tariff discounts. */
export const FULL_FARE_AGE = 35;

export function listAges({ ages, travellers }: Pick<TripContent, 'ages' | 'travellers'>): number[] {
  return Array.from({ length: travellers }, (_, index) => ages[index] ?? FULL_FARE_AGE);
}

/** Counts the ages from `minAge` up to, but not including, `endAge`. */
export function countAges(ages: readonly number[], minAge: number, endAge = Infinity): number {
  return ages.filter(age => age >= minAge && age < endAge).length;
}
