import { z } from 'zod';

import type { Catalogue } from '../catalogue/catalogue';
import { createCityLookup } from '../catalogue/city-lookup';

// Schemas for cells as people type them. The bundled data uses the stricter `catalogue/cells.ts`.

const EXPONENT_PATTERN = /^-?\d(\.\d+)?e[-+]?\d+$/i;

/** `pattern` sees ASCII digits and a decimal point, however the number was typed. */
function createNumberCell(pattern: RegExp, message: string) {
  return z
    .string()
    .overwrite(text => text.normalize('NFKC').replace(',', '.').replace('−', '-'))
    .refine(text => pattern.test(text) || EXPONENT_PATTERN.test(text), message)
    .transform(Number)
    .pipe(z.number());
}

export const degreesCell = createNumberCell(
  /^[-+]?\d*\.?\d+$/,
  'must be decimal degrees, such as 48.8584',
);

export const wholeNumberCell = createNumberCell(/^\d+(\.00?)?$/, 'must be a whole number');

/** Rejects "1,500" and "1.500", whose value depends on the locale. */
export const amountCell = createNumberCell(
  /^\d+(\.\d\d?)?$/,
  'must have no symbol, no thousands separator and at most two decimals, such as 1500 or 12.50',
).pipe(z.number().min(0));

/** Reads "Food market" as `food_market`. */
export const keywordCell = z.string().transform(text => text.toLowerCase().replace(/[ -]/g, '_'));

/** Resolves a city's id, English or Korean name, or alias. */
export function createCityCell(catalogue: Catalogue) {
  const findCities = createCityLookup(catalogue.tables.cities);
  return z.string().transform((name, context) => {
    const cities = findCities(name);
    if (cities[0] && cities.length === 1) {
      return cities[0];
    }
    context.addIssue(
      cities.length === 0
        ? `unknown city ${name}`
        : `ambiguous city ${name}; use one of the ids ${cities.map(city => city.id).join(', ')}`,
    );
    return z.NEVER;
  });
}
