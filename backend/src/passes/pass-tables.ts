import { placeIdSchema } from '@duru/core/catalogue/place';
import { slugSchema } from '@duru/core/schemas';
import { z } from 'zod';

import {
  createOptionalCell,
  integerCell,
  numberCell,
  textCell,
  yearCell,
} from '../catalogue/cells';
import { readTable } from '../catalogue/read-table';
import { resolveBackendPath } from '../paths';

// Prices are for second class.

const eurailPassRow = z.object({
  /** Empty for a continuous pass. */
  travelDays: createOptionalCell(integerCell),
  validityCount: integerCell,
  validityUnit: z.enum(['day', 'month']),
  adultEur: numberCell,
  youthEur: numberCell,
  seniorEur: numberCell,
  priceYear: yearCell,
  source: textCell,
});
export type EurailPass = z.infer<typeof eurailPassRow>;

const swissPassRow = z.object({
  kind: z.enum(['consecutive', 'flex', 'half_fare']),
  days: integerCell,
  adultChf: numberCell,
  youthChf: numberCell,
  priceYear: yearCell,
  source: textCell,
});
export type SwissPass = z.infer<typeof swissPassRow>;

const mountainRailwayRow = z.object({
  id: slugSchema,
  placeId: placeIdSchema,
  returnChf: numberCell,
  /** The discount on the whole fare, counting any section that the pass covers in full. */
  swissPassPercent: integerCell.max(100),
  halfFarePercent: integerCell.max(100),
  priceYear: yearCell,
  source: textCell,
});
export type MountainRailway = z.infer<typeof mountainRailwayRow>;

export function readEurailPasses(): EurailPass[] {
  return readTable(resolveBackendPath('data', 'eurail-passes.csv'), eurailPassRow);
}

export function readSwissPasses(): SwissPass[] {
  return readTable(resolveBackendPath('data', 'swiss-passes.csv'), swissPassRow);
}

export function readMountainRailways(): MountainRailway[] {
  return readTable(resolveBackendPath('data', 'mountain-railways.csv'), mountainRailwayRow);
}
