import type { Country } from '../catalogue/country';
import type { Place } from '../catalogue/place';
import type { Ticket } from '../catalogue/ticket';
import { sumBy } from '../collections';
import { convertToKrw, type Rates } from '../money/money';
import { countAges } from '../trip/ages';
import type { KrwRange } from './krw-range';

/** The ages of the whole party, and the rates that convert its costs. */
export interface CostContext {
  ages: readonly number[];
  rates: Rates;
}

const MIN_PAYING_AGES = { food: 3, transit: 6, lowAdmission: 18, highAdmission: 4 } as const;
const FULL_PORTION_AGE = 12;
const CHILD_PORTION = 0.6;
const RIDES_PER_DAY = { low: 2, high: 4 } as const;

export function computeFoodCost(
  country: Country,
  dayCount: number,
  { ages, rates }: CostContext,
): KrwRange {
  const portionCount = sumBy(
    ages.filter(age => age >= MIN_PAYING_AGES.food),
    age => (age < FULL_PORTION_AGE ? CHILD_PORTION : 1),
  );
  const computeKrw = (dailyEur: number) =>
    convertToKrw({ amount: dailyEur * portionCount * dayCount, currency: 'EUR' }, rates);
  return { lowKrw: computeKrw(country.foodEurLow), highKrw: computeKrw(country.foodEurHigh) };
}

/** Guides hold adult prices only, so a child ranges from free to the adult price. */
export function computeAdmissionCost(
  places: readonly Place[],
  { ages, rates }: CostContext,
): KrwRange {
  const adultKrw = sumBy(places, ({ admission }) =>
    admission ? convertToKrw(admission, rates) : 0,
  );
  return {
    lowKrw: adultKrw * countAges(ages, MIN_PAYING_AGES.lowAdmission),
    highKrw: adultKrw * countAges(ages, MIN_PAYING_AGES.highAdmission),
  };
}

function coversOneDay({ kind, validity, price }: Ticket): boolean {
  const isForOneDay =
    (validity?.unit === 'd' && validity.count === 1) ||
    (validity?.unit === 'h' && validity.count === 24);
  return kind === 'guest_card' ? price === 0 : (kind === 'pass' || kind === 'cap') && isForOneDay;
}

/** A day costs the cheaper of single tickets and a day pass. Returns null when `tickets` has neither. */
export function computeTransitCost(
  tickets: readonly Ticket[],
  dayCount: number,
  { ages, rates }: CostContext,
): KrwRange | null {
  const single = tickets.find(ticket => ticket.kind === 'single');
  const dayPasses = tickets.filter(coversOneDay);
  if (!single && dayPasses.length === 0) {
    return null;
  }
  const getPriceKrw = ({ price, currency }: Ticket) =>
    convertToKrw({ amount: price, currency }, rates);
  const computeKrw = (rideCount: number) =>
    Math.min(single ? getPriceKrw(single) * rideCount : Infinity, ...dayPasses.map(getPriceKrw)) *
    dayCount *
    countAges(ages, MIN_PAYING_AGES.transit);
  return { lowKrw: computeKrw(RIDES_PER_DAY.low), highKrw: computeKrw(RIDES_PER_DAY.high) };
}
