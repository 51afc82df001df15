import { hash } from 'node:crypto';

import { LIMITS } from '@duru/core/limits';
import { monthSchema, titleSchema } from '@duru/core/schemas';
import { getSeason, seasonSchema } from '@duru/core/time/dates';
import { countNights, nightsSchema } from '@duru/core/trip/stop';
import { tripTypeSchema } from '@duru/core/trip/trip';
import { z } from 'zod';

import type { Catalogue } from '../catalogue/catalogue';
import type { KeyedPlan, Plan } from '../plans/plan';
import { PlansRepository } from '../plans/plans.repository';
import type { SpreadsheetFormat } from './read-spreadsheet';
import { createCityCell, keywordCell, wholeNumberCell } from './spreadsheet-cells';
import { createSpreadsheetImporter } from './spreadsheet-importer';

function createStopsCell(catalogue: Catalogue) {
  const stopSchema = z
    .tuple([createCityCell(catalogue), wholeNumberCell.pipe(nightsSchema)])
    .transform(([city, nights]) => ({ cityId: city.id, nights }));
  return z
    .string()
    .regex(/^[^:>]+:[^:>]+(>[^:>]+:[^:>]+)*$/, 'must look like "Paris:3>Rome:4"')
    .transform(text => text.split('>').map(stop => stop.split(':').map(part => part.trim())))
    .pipe(z.array(stopSchema).max(LIMITS.stopsPerTrip))
    .refine(stops => countNights(stops) <= LIMITS.nightsPerTrip, {
      error: `must total at most ${LIMITS.nightsPerTrip} nights`,
      when: ({ issues }) => issues.length === 0,
    });
}

/** Identical rows are different travellers, so each gets its own key, the same on every import. */
function createKeyGenerator(): (plan: Plan) => string {
  const countsByDigest = new Map<string, number>();
  return plan => {
    const digest = hash('sha1', JSON.stringify(plan));
    const count = (countsByDigest.get(digest) ?? 0) + 1;
    countsByDigest.set(digest, count);
    return `${digest}/${count}`;
  };
}

function createFormat(catalogue: Catalogue): SpreadsheetFormat<KeyedPlan> {
  const generateKey = createKeyGenerator();
  const cellsSchema = z.object({
    id: titleSchema.optional(),
    stops: createStopsCell(catalogue),
    season: keywordCell.pipe(seasonSchema).optional(),
    month: wholeNumberCell.pipe(monthSchema).optional(),
    trip_type: keywordCell.pipe(tripTypeSchema).optional(),
  });
  return {
    columnNames: Object.keys(cellsSchema.shape),
    requiredColumnNames: ['stops'],
    rowSchema: cellsSchema.transform(cells => {
      const plan = {
        stops: cells.stops,
        season: cells.season ?? (cells.month ? getSeason(cells.month) : null),
        tripType: cells.trip_type ?? null,
      };
      return { ...plan, naturalKey: `import:${cells.id ?? generateKey(plan)}` };
    }),
    getKey: plan => plan.naturalKey,
  };
}

export const plansImporter = createSpreadsheetImporter({
  createFormat,
  saveRows: (database, transaction, plans) =>
    new PlansRepository(database).upsertPlans(transaction, null, plans),
});
