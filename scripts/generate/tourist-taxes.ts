import {
  createOptionalCell,
  createReferenceCell,
  integerCell,
  numberCell,
  textCell,
  yearCell,
} from '@duru/backend/catalogue/cells';
import { readTable } from '@duru/backend/catalogue/read-table';
import { resolveBackendPath } from '@duru/backend/paths';
import { TOURIST_TAX_BASES, type TouristTax } from '@duru/core/budget/tourist-tax';
import { currencySchema } from '@duru/core/schemas';
import { z } from 'zod';

export function readTouristTaxes(cityIds: readonly string[]): TouristTax[] {
  const rowSchema = z
    .object({
      cityId: createReferenceCell('city', cityIds),
      basis: z.enum(TOURIST_TAX_BASES),
      low: numberCell,
      high: numberCell,
      currency: currencySchema,
      maxNights: createOptionalCell(integerCell),
      minAge: integerCell.default(0),
      priceYear: yearCell,
      source: textCell,
    })
    .refine(row => row.low <= row.high, 'low must not exceed high');
  return readTable(resolveBackendPath('data', 'tourist-taxes.csv'), rowSchema);
}
