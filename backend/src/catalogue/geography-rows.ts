import { cityTagSchema, priceSeasonSchema } from '@duru/core/catalogue/city';
import type { Country } from '@duru/core/catalogue/country';
import { LIMITS } from '@duru/core/limits';
import { countryCodeSchema, currencySchema, slugSchema, timeZoneSchema } from '@duru/core/schemas';
import { z } from 'zod';

import {
  createListCell,
  flagCell,
  integerCell,
  koreanCell,
  latitudeCell,
  longitudeCell,
  numberCell,
  textCell,
  yearCell,
} from './cells';

export const countryRow: z.ZodType<Country> = z.object({
  code: countryCodeSchema,
  name: textCell,
  nameKo: koreanCell,
  aliases: createListCell(textCell),
  currency: currencySchema,
  schengen: flagCell,
  eurail: flagCell,
  emergencyNumber: textCell,
  plugTypes: createListCell(textCell),
  tapWater: flagCell,
  tipping: textCell,
  tippingKo: koreanCell,
  hello: textCell,
  helloKo: koreanCell,
  thanks: textCell,
  thanksKo: koreanCell,
  foodEurLow: numberCell,
  foodEurHigh: numberCell,
  priceYear: yearCell,
  source: textCell,
});

const nightsCell = integerCell.min(1).max(LIMITS.nightsPerStop);
const fitCell = integerCell.max(3);

const cityRow = z.object({
  id: slugSchema,
  name: textCell,
  nameKo: koreanCell,
  aliases: createListCell(textCell),
  lat: latitudeCell,
  lon: longitudeCell,
  timeZone: timeZoneSchema,
  tier: integerCell.min(1).max(3),
  popularity: integerCell.min(1).max(100),
  minNights: nightsCell,
  usualNights: nightsCell,
  maxNights: nightsCell,
  monthFit: textCell.regex(/^[0-3]{12}$/).transform(digits => digits.split('').map(Number)),
  honeymoonFit: fitCell,
  familyFit: fitCell,
  backpackFit: fitCell,
  friendsFit: fitCell,
  tags: createListCell(cityTagSchema),
  roomEur: numberCell.positive(),
  priceSeason: priceSeasonSchema,
  priceYear: yearCell,
  summary: textCell,
  summaryKo: koreanCell,
  source: textCell,
});

export function createCityRow({ code, currency }: Country) {
  return cityRow.transform(({ honeymoonFit, familyFit, backpackFit, friendsFit, ...city }) => ({
    country: code,
    currency,
    tripTypeFit: {
      honeymoon: honeymoonFit,
      family: familyFit,
      backpack: backpackFit,
      friends: friendsFit,
    },
    ...city,
  }));
}
