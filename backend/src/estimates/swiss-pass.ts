import type { Pass } from '@duru/core/api/passes';
import { getElement, sumBy } from '@duru/core/collections';
import type { Estimate, PassComparison } from '@duru/core/estimate/estimate';

import { FULL_FARE_AGE } from '@duru/core/trip/ages';
import { listLegRides } from '../passes/leg-rides';
import { listSinglePassPlans } from '../passes/pass-optimiser';
import { priceSwissPass } from '../passes/pass-prices';
import type { SwissPass } from '../passes/pass-tables';
import { getNetSavingKrw } from '../passes/ride-costs';

function describeSwissPass({ travelDays, validity, priceKrw }: Pass): PassComparison['swissPass'] {
  return {
    kind: travelDays ? 'flex' : 'consecutive',
    days: travelDays ?? validity.count,
    priceKrw,
  };
}

/** The pass calculator's own comparison, for one adult and the Swiss Travel Pass alone. */
export function compareSwissPasses(
  estimate: Pick<Estimate, 'legs' | 'choices' | 'rates'>,
  passRows: readonly SwissPass[],
): PassComparison {
  const context = { ages: [FULL_FARE_AGE], rates: estimate.rates };
  const rides = listLegRides(estimate, context);
  const passes = passRows
    .map(row => priceSwissPass(row, context))
    .filter(({ family }) => family === 'swiss');
  const [bestPlan] = listSinglePassPlans(rides, passes);
  const swissBenefits = rides.flatMap(({ date, benefits }) =>
    benefits.filter(({ family }) => family === 'swiss').map(benefit => ({ ...benefit, date })),
  );
  return {
    travelDays: new Set(swissBenefits.map(({ date }) => date)).size,
    ticketsKrw: sumBy(swissBenefits, getNetSavingKrw),
    swissPass: bestPlan ? describeSwissPass(getElement(bestPlan.passes, 0)) : null,
    savingKrw: bestPlan?.netSavingKrw ?? 0,
  };
}
