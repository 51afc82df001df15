import { describe, expect, it } from 'vitest';

import { conditionsSchema } from './conditions';
import { addDestination, removeDestination } from './edit-conditions';

const findCity = cityId => ({ country: { paris: 'FR', rome: 'IT' }[cityId] });
const PARIS = { kind: 'city', id: 'paris', country: 'FR' };

describe('editing destinations', () => {
  it("removes a country's cities with it", () => {
    const conditions = conditionsSchema.parse({
      countries: ['FR', 'IT'],
      cities: ['paris', 'rome'],
      firstCity: 'paris',
    });
    expect(removeDestination(conditions, 'FR', findCity)).toMatchObject({
      countries: ['IT'],
      cities: ['rome'],
      firstCity: null,
    });
  });

  it('keeps named countries when the region is removed', () => {
    const conditions = conditionsSchema.parse({
      region: 'Iberia',
      countries: ['ES', 'PT', 'AD'],
      optionalCountries: ['PT', 'AD'],
    });
    expect(removeDestination(conditions, 'Iberia', findCity).countries).toEqual(['ES']);
  });

  it("lifts the exclusion of an added city's country", () => {
    const conditions = conditionsSchema.parse({ excludeCountries: ['FR'] });
    expect(addDestination(conditions, PARIS, 'firstCity', findCity)).toMatchObject({
      countries: ['FR'],
      firstCity: 'paris',
      excludeCountries: [],
    });
  });

  it('stops requiring a city once it is excluded', () => {
    const conditions = conditionsSchema.parse({ countries: ['FR'], cities: ['paris'] });
    expect(addDestination(conditions, PARIS, 'exclude', findCity)).toMatchObject({
      cities: [],
      excludeCities: ['paris'],
    });
  });
});
