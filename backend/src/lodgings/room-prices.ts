import type { City } from '@duru/core/catalogue/city';
import { getElement, sumBy } from '@duru/core/collections';
import { getMonth, getWeekdayIndex, listDates } from '@duru/core/time/dates';

import type { Lodging } from '../catalogue/guide-rows';

// Every factor multiplies `City.roomEur`, a central three-star double in a shoulder month.

const PRICE_LEVELS = {
  budget: { factor: 0.64, usualStars: 2 },
  midrange: { factor: 1, usualStars: 3 },
  upscale: { factor: 1.55, usualStars: 4 },
  luxury: { factor: 3.2, usualStars: 5 },
} as const;
const KIND_FACTORS = { hostel: 0.88, hotel: 1, apartment: 1.05 } as const;
const FACTOR_PER_EXTRA_STAR = 0.08;

/** January first. */
const MONTH_FACTORS: Record<City['priceSeason'], number[]> = {
  city: [0.78, 0.8, 0.88, 1, 1.08, 1.15, 1.1, 1.05, 1.12, 1.02, 0.86, 0.92],
  south_city: [0.7, 0.75, 0.88, 1.05, 1.12, 1.08, 0.98, 0.92, 1.08, 1.05, 0.78, 0.78],
  beach: [0.62, 0.62, 0.68, 0.82, 1, 1.25, 1.55, 1.6, 1.2, 0.9, 0.66, 0.66],
  alpine: [1.02, 1.1, 0.98, 0.85, 0.95, 1.15, 1.32, 1.32, 1.12, 0.92, 0.78, 1.05],
  ski: [1.35, 1.5, 1.3, 0.95, 0.8, 0.92, 1.1, 1.12, 0.98, 0.82, 0.82, 1.3],
  arctic: [1.25, 1.3, 1.2, 0.88, 0.85, 1.05, 1.12, 1.08, 0.95, 0.98, 1.12, 1.5],
  countryside: [0.8, 0.8, 0.86, 0.96, 1.02, 1.1, 1.2, 1.2, 1.08, 0.96, 0.82, 0.88],
};

/** Monday night first. */
const WEEKDAY_FACTORS = [0.96, 0.98, 0.98, 0.99, 1.07, 1.1, 0.92];

interface PeakPeriod {
  /** Inclusive, as `MM-DD`. */
  firstDay: string;
  lastDay: string;
  factor: number;
  appliesTo: (city: City) => boolean;
}

const PEAK_PERIODS: Record<string, PeakPeriod> = {
  newYear: { firstDay: '12-29', lastDay: '12-31', factor: 1.35, appliesTo: () => true },
  christmasMarkets: {
    firstDay: '11-27',
    lastDay: '12-23',
    factor: 1.2,
    appliesTo: city => city.tags.includes('christmas_market'),
  },
  oktoberfest: {
    firstDay: '09-18',
    lastDay: '10-03',
    factor: 1.8,
    appliesTo: city => city.id === 'munich',
  },
  edinburghFestivals: {
    firstDay: '08-03',
    lastDay: '08-28',
    factor: 1.7,
    appliesTo: city => city.id === 'edinburgh',
  },
};

export function getLodgingFactor({ priceLevel, kind, stars }: Lodging): number {
  const { factor, usualStars } = PRICE_LEVELS[priceLevel];
  const extraStars = (stars ?? usualStars) - usualStars;
  return factor * KIND_FACTORS[kind] * (1 + extraStars * FACTOR_PER_EXTRA_STAR);
}

export function getMonthFactor(city: City, month: number): number {
  return getElement(MONTH_FACTORS[city.priceSeason], month - 1);
}

function getNightFactor(city: City, date: string): number {
  const monthAndDay = date.slice(5);
  const peak = Object.values(PEAK_PERIODS).find(
    ({ firstDay, lastDay, appliesTo }) =>
      monthAndDay >= firstDay && monthAndDay <= lastDay && appliesTo(city),
  );
  return (
    getMonthFactor(city, getMonth(date)) *
    getElement(WEEKDAY_FACTORS, getWeekdayIndex(date)) *
    (peak?.factor ?? 1)
  );
}

/** The mean factor of the stay's nights. */
export function computeStayFactor(city: City, checkInDate: string, nights: number): number {
  return sumBy(listDates(checkInDate, nights), date => getNightFactor(city, date)) / nights;
}
