import type { Pass } from '@duru/core/api/passes';
import { convertToKrw, roundToHundredKrw, type Rates } from '@duru/core/money/money';

import { countAges } from '@duru/core/trip/ages';
import { EURAIL_AGES, hasSwissFamilyCard, SWISS_AGES } from './ages';
import type { EurailPass, SwissPass } from './pass-tables';

export interface PricingContext {
  /** One age for each traveller. */
  ages: readonly number[];
  rates: Rates;
}

const FREE_CHILDREN_PER_ADULT = 2;
const ONE_MONTH = { count: 1, unit: 'month' } as const;

export function priceEurailPass(row: EurailPass, { ages, rates }: PricingContext): Pass {
  const { child, youth, adult, senior } = EURAIL_AGES;
  const freeChildLimit = countAges(ages, adult) * FREE_CHILDREN_PER_ADULT;
  const payingChildCount = Math.max(0, countAges(ages, child, youth) - freeChildLimit);
  const amount =
    (payingChildCount + countAges(ages, youth, adult)) * row.youthEur +
    countAges(ages, adult, senior) * row.adultEur +
    countAges(ages, senior) * row.seniorEur;
  const { travelDays, validityCount: count, validityUnit: unit } = row;
  return {
    id: travelDays ? `eurail-flex-${travelDays}` : `eurail-${count}-${unit}`,
    family: 'eurail',
    validity: { count, unit },
    travelDays,
    priceKrw: roundToHundredKrw(convertToKrw({ amount, currency: 'EUR' }, rates)),
  };
}

export function priceSwissPass(row: SwissPass, { ages, rates }: PricingContext): Pass {
  const { kind, days, adultChf, youthChf } = row;
  const { child, youth, adult } = SWISS_AGES;
  // Children already pay half fare, so they never need that card.
  const childChf = kind === 'half_fare' || hasSwissFamilyCard(ages) ? 0 : adultChf / 2;
  const amount =
    countAges(ages, child, youth) * childChf +
    countAges(ages, youth, adult) * youthChf +
    countAges(ages, adult) * adultChf;
  return {
    id: `swiss-${kind}-${days}`,
    family: kind === 'half_fare' ? 'half_fare' : 'swiss',
    validity: kind === 'consecutive' ? { count: days, unit: 'day' } : ONE_MONTH,
    travelDays: kind === 'flex' ? days : null,
    priceKrw: roundToHundredKrw(convertToKrw({ amount, currency: 'CHF' }, rates)),
  };
}
