import { groupBy, sumBy } from '@duru/core/collections';
import { getChosenLegOption } from '@duru/core/estimate/choices';
import type { Estimate, PassComparison } from '@duru/core/estimate/estimate';
import { convertToKrw, roundToHundredKrw } from '@duru/core/money/money';
import { countDaysBetween } from '@duru/core/time/dates';
import { z } from 'zod';

import { integerCell, numberCell, textCell, yearCell } from '../catalogue/cells';
import { readTable } from '../catalogue/read-table';
import type { Connection } from '../catalogue/travel-rows';
import { resolveBackendPath } from '../paths';

const FLEX_VALIDITY_DAYS = 30;

/** Prices are for second class. */
const swissPassRow = z.object({
  kind: z.enum(['consecutive', 'flex', 'half_fare']),
  days: integerCell,
  adultChf: numberCell,
  youthChf: numberCell,
  priceYear: yearCell,
  source: textCell,
});
export type SwissPass = z.infer<typeof swissPassRow>;

interface TravelDay {
  date: string;
  coveredKrw: number;
}

export function readSwissPasses(): SwissPass[] {
  return readTable(resolveBackendPath('data', 'swiss-passes.csv'), swissPassRow);
}

/** The share of a connection's fare that the Swiss Travel Pass covers. */
export function getSwissPassCoverage({ passes }: Connection): number {
  if (passes.includes('swiss')) {
    return 1;
  }
  return passes.includes('swiss_half') ? 0.5 : 0;
}

/** What the pass covers when it is activated on the best day. */
function computeCoveredKrw({ kind, days }: SwissPass, travelDays: TravelDay[]): number {
  const validityDays = kind === 'flex' ? FLEX_VALIDITY_DAYS : days;
  const amountsKrw = travelDays.map(firstDay => {
    const usedDays = travelDays
      .filter(
        ({ date }) => date >= firstDay.date && countDaysBetween(firstDay.date, date) < validityDays,
      )
      .sort((first, second) => second.coveredKrw - first.coveredKrw)
      .slice(0, days);
    return sumBy(usedDays, day => day.coveredKrw);
  });
  return Math.max(...amountsKrw);
}

export function compareSwissPasses(
  { legs, choices, rates }: Pick<Estimate, 'legs' | 'choices' | 'rates'>,
  passes: readonly SwissPass[],
): PassComparison {
  const travelDays = [...groupBy(legs, leg => leg.date)]
    .map(([date, dayLegs]) => ({
      date,
      coveredKrw: sumBy(dayLegs, leg => getChosenLegOption(leg, choices).swissPassCoveredKrw),
    }))
    .filter(day => day.coveredKrw > 0);
  const [best] = (travelDays.length > 0 ? passes : [])
    .flatMap(pass => {
      const { kind, days, adultChf } = pass;
      if (kind === 'half_fare') {
        return [];
      }
      const priceKrw = roundToHundredKrw(
        convertToKrw({ amount: adultChf, currency: 'CHF' }, rates),
      );
      const savingKrw = computeCoveredKrw(pass, travelDays) - priceKrw;
      return [{ swissPass: { kind, days, priceKrw }, savingKrw }];
    })
    .sort((first, second) => second.savingKrw - first.savingKrw);
  return {
    travelDays: travelDays.length,
    ticketsKrw: sumBy(travelDays, day => day.coveredKrw),
    ...(best ?? { swissPass: null, savingKrw: 0 }),
  };
}
