import { loadCatalogue } from '@duru/backend/catalogue/load-catalogue';

import { createJsonExpression, writeGeneratedFile } from './write-generated-file';

/** The only part of the catalogue that ships inside the app. */
export function generateCityList(): void {
  const { cities, countries } = loadCatalogue().tables;
  writeGeneratedFile(
    'mobile/src/generated/catalogue.ts',
    `import type { City } from '@duru/core/catalogue/city';
import type { Country } from '@duru/core/catalogue/country';

export const bundledCities = ${createJsonExpression(cities, 'City[]')};
export const bundledCountries = ${createJsonExpression(countries, 'Country[]')};
`,
  );
}
