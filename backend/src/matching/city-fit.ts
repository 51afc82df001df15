import type { City, CityTag } from '@duru/core/catalogue/city';
import { sumBy } from '@duru/core/collections';
import type { Conditions } from '@duru/core/requests/conditions';

/** Indexed by the catalogue's fit, from 0 (unsuitable) to 3 (ideal). */
const MONTH_FACTORS = [0.1, 0.55, 0.9, 1];
const TRIP_TYPE_FACTORS = [0.3, 0.6, 0.85, 1];
export const IDEAL_FIT = 3;

/** Regions that mean a kind of landscape as well as a list of countries. */
const REGION_INTERESTS = new Map<string | null, CityTag[]>([
  ['Alps', ['mountain']],
  ['Adriatic', ['beach']],
  ['Mediterranean', ['beach']],
]);

export function getMonthFit(city: City, month: number): number {
  return city.monthFit[month - 1] ?? 0;
}

/** Closed for most of `months`, or a beach resort outside its season. */
export function isOffSeason(city: City, months: readonly number[]): boolean {
  const isResort = city.priceSeason === 'beach' && city.tier > 1;
  const poorMonths = months.filter(month => getMonthFit(city, month) <= (isResort ? 1 : 0));
  return poorMonths.length > months.length / 2;
}

export function getTripTypeFit(city: City, { tripType }: Conditions): number | null {
  return tripType && tripType !== 'other' ? city.tripTypeFit[tripType] : null;
}

export function matchesInterests(city: City, { interests, region }: Conditions): boolean {
  return (REGION_INTERESTS.get(region) ?? interests).some(tag => city.tags.includes(tag));
}

/** From 0 to 1: how well `city` suits the time of year and the trip type. */
export function computeFit(city: City, conditions: Conditions, months: readonly number[]): number {
  const monthFactor =
    months.length === 0
      ? 1
      : sumBy(months, month => MONTH_FACTORS[getMonthFit(city, month)] ?? 0) / months.length;
  return monthFactor * (TRIP_TYPE_FACTORS[getTripTypeFit(city, conditions) ?? IDEAL_FIT] ?? 0);
}
