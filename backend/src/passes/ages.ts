import { countAges } from '@duru/core/trip/ages';

/** The first age of each fare group. Anyone younger than `child` travels free without a seat. */
export const EURAIL_AGES = { child: 4, youth: 12, adult: 28, senior: 60 } as const;
export const SWISS_AGES = { child: 6, youth: 16, adult: 25 } as const;

const MIN_PARENT_AGE = 18;

/** With the free Swiss Family Card, children ride free beside a parent who holds a Swiss pass. */
export function hasSwissFamilyCard(ages: readonly number[]): boolean {
  return countAges(ages, MIN_PARENT_AGE) > 0;
}
