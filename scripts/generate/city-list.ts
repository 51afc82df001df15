import { loadCatalogue } from '@duru/backend/catalogue/load-catalogue';
import { readBundledRates, toKrwRates } from '@duru/backend/rates/euro-rates';

import { buildHolidayTable } from './holidays';
import { createJsonExpression, createTableExpression } from './json-expressions';
import { readTouristTaxes } from './tourist-taxes';
import { writeGeneratedFile } from './write-generated-file';

/** The only part of the catalogue that ships inside the app. */
export function generateCityList(): void {
  const { cities, countries } = loadCatalogue().tables;
  const rates = toKrwRates(readBundledRates());
  const touristTaxes = readTouristTaxes(cities.map(city => city.id));
  const countryCodes = countries.map(country => country.code);
  const holidays = buildHolidayTable(countryCodes, new Date().getFullYear());
  writeGeneratedFile(
    'mobile/src/generated/catalogue.ts',
    `import type { TouristTax } from '@duru/core/budget/tourist-tax';
import type { City } from '@duru/core/catalogue/city';
import type { Country } from '@duru/core/catalogue/country';
import type { Holiday } from '@duru/core/checks/finding';
import type { DatedRates } from '@duru/core/money/money';

export const bundledCities = ${createTableExpression(cities, 'City')};
export const bundledCountries = ${createJsonExpression(countries, 'Country[]')};
export const bundledRates = ${createJsonExpression(rates, 'DatedRates')};
export const bundledTouristTaxes = ${createJsonExpression(touristTaxes, 'TouristTax[]')};
export const bundledHolidays = ${createJsonExpression(holidays, 'Record<string, Holiday[]>')};
`,
  );
}
