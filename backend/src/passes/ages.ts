import type { TripContent } from '@duru/core/trip/trip';

/** An age that no tariff discounts. */
export const FULL_FARE_AGE = 35;

/** The first age of each fare group. Anyone younger than `child` travels free without a seat. */
export const EURAIL_AGES = { child: 4, youth: 12, adult: 28, senior: 60 } as const;
export const SWISS_AGES = { child: 6, youth: 16, adult: 25 } as const;

const MIN_PARENT_AGE = 18;

export function listAges({ ages, travellers }: Pick<TripContent, 'ages' | 'travellers'>): number[] {
  return Array.from({ length: travellers }, (_, index) => ages[index] ?? FULL_FARE_AGE);
}

/** Counts the ages from `minAge` up to, but not including, `endAge`. */
export function countAges(ages: readonly number[], minAge: number, endAge = Infinity): number {
  return ages.filter(age => age >= minAge && age < endAge).length;
}

/** With the free Swiss Family Card, children ride free beside a parent who holds a Swiss pass. */
export function hasSwissFamilyCard(ages: readonly number[]): boolean {
  return countAges(ages, MIN_PARENT_AGE) > 0;
}
