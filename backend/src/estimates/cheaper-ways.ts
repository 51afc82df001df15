import type { ResponseOf } from '@duru/core/api/endpoint';
import type { listCheaperWays } from '@duru/core/api/estimates';
import { getElement, sumBy } from '@duru/core/collections';
import type { CheaperWay, Variation } from '@duru/core/estimate/cheaper-ways';
import { getChosenFlight, mergeChoices } from '@duru/core/estimate/choices';
import type { Estimate } from '@duru/core/estimate/estimate';
import { getFlightMinutes, type Leg } from '@duru/core/estimate/options';
import { recomputeEstimate } from '@duru/core/estimate/total';

import {
  applyVariation,
  getAirports,
  listFlexibleDates,
  type VariationContext,
} from './variations';

// A way is listed only when each traveller's saving is worth the change and the added time.
const MIN_SAVING_KRW = 5000;
const MIN_SAVING_KRW_PER_HOUR = 4000;

function countTravelMinutes(estimate: Estimate): number {
  const flight = getChosenFlight(estimate);
  return (flight ? getFlightMinutes(flight) : 0) + sumBy(estimate.legs, leg => leg.durationMin);
}

function compareEstimates(estimate: Estimate, variant: Estimate) {
  return {
    savingKrw: estimate.totalKrw - variant.totalKrw,
    extraMinutes: countTravelMinutes(variant) - countTravelMinutes(estimate),
  };
}

function compareBySaving(first: CheaperWay, second: CheaperWay): number {
  return second.savingKrw - first.savingKrw;
}

function isWorthwhile({ savingKrw, extraMinutes }: CheaperWay, travellers: number): boolean {
  const thresholdKrw = Math.max(MIN_SAVING_KRW, (extraMinutes / 60) * MIN_SAVING_KRW_PER_HOUR);
  return savingKrw / travellers >= thresholdKrw;
}

/** A variant with an unavailable part is left out, since its total is not comparable. */
async function priceVariants(
  estimate: Estimate,
  variations: Variation[],
  context: VariationContext,
) {
  const variants = await Promise.all(
    variations.map(variation => applyVariation(estimate, variation, context)),
  );
  return variants.filter((variant): variant is Estimate => variant?.partial === false);
}

async function listDateWays(estimate: Estimate, context: VariationContext) {
  const variations = listFlexibleDates(estimate, context.today).map((startDate): Variation => ({
    type: 'date',
    startDate,
  }));
  return (await priceVariants(estimate, variations, context)).map(variant => ({
    type: 'date' as const,
    startDate: variant.startDate,
    ...compareEstimates(estimate, variant),
  }));
}

async function listDirectionWays(
  estimate: Estimate,
  context: VariationContext,
): Promise<CheaperWay[]> {
  const variation = { type: 'direction', firstStopId: getElement(estimate.stops, -1).id } as const;
  const variants = await priceVariants(estimate, [variation], context);
  return variants.map(variant => ({ ...variation, ...compareEstimates(estimate, variant) }));
}

async function listAirportWays(
  estimate: Estimate,
  context: VariationContext,
): Promise<CheaperWay[]> {
  const variations = context.pricer
    .listAirportPairs(estimate)
    .map(({ arrival, departure }): Variation => ({
      type: 'airports',
      arrivalCode: arrival.code,
      departureCode: departure.code,
    }));
  return (await priceVariants(estimate, variations, context)).flatMap(variant => {
    const airports = getAirports(variant);
    return airports
      ? { type: 'airports', ...airports, ...compareEstimates(estimate, variant) }
      : [];
  });
}

function listLegWays(estimate: Estimate, leg: Leg): CheaperWay[] {
  return leg.options.map(({ kind }) => {
    const choices = mergeChoices(estimate.choices, { legKinds: { [leg.id]: kind } });
    const variant = recomputeEstimate({ ...estimate, choices });
    const { id: legId, fromCityId, toCityId } = leg;
    return {
      type: 'leg',
      legId,
      fromCityId,
      toCityId,
      kind,
      ...compareEstimates(estimate, variant),
    };
  });
}

function listDormBedWays(estimate: Estimate): CheaperWay[] {
  if (estimate.tripType === 'honeymoon' || estimate.tripType === 'family') {
    return [];
  }
  const variant = recomputeEstimate({ ...estimate, usesDormBeds: true });
  return [{ type: 'dormBeds', ...compareEstimates(estimate, variant) }];
}

/** The best date, direction, airports, beds and option of each leg, where they lower the total. */
export async function findCheaperWays(
  estimate: Estimate,
  context: VariationContext,
): Promise<ResponseOf<typeof listCheaperWays>> {
  if (estimate.partial) {
    return { ways: [], calendar: [] };
  }
  const dateWays = await listDateWays(estimate, context);
  const groups: CheaperWay[][] = [
    dateWays,
    await listDirectionWays(estimate, context),
    await listAirportWays(estimate, context),
    listDormBedWays(estimate),
    ...estimate.legs.map(leg => listLegWays(estimate, leg)),
  ];
  return {
    ways: groups
      .flatMap(group =>
        group
          .filter(way => isWorthwhile(way, estimate.travellers))
          .sort(compareBySaving)
          .slice(0, 1),
      )
      .sort(compareBySaving),
    calendar: dateWays,
  };
}
