import { sumBy } from '../collections';
import { roundToHundredKrw } from '../money/money';
import { getChosenFlight, getChosenLegOption, getChosenLodging, listLodgingStays } from './choices';
import type { Estimate } from './estimate';
import type { LodgingOption } from './options';

export const TRAVELLERS_PER_ROOM = 2;

export interface Party {
  travellers: number;
  roomCount?: number | null;
  usesDormBeds?: boolean;
}

export interface PricedStay extends Pick<LodgingOption, 'nightlyKrw' | 'dormBedKrw'> {
  nights: number;
}

/** Amounts for the whole party, except `perPersonKrw`. */
export interface Total {
  flightsKrw: number;
  lodgingKrw: number;
  legsKrw: number;
  totalKrw: number;
  perPersonKrw: number;
}

export function countRooms({ travellers, roomCount }: Party): number {
  return Math.min(travellers, roomCount ?? Math.ceil(travellers / TRAVELLERS_PER_ROOM));
}

export function computeStayKrw(
  { nightlyKrw, dormBedKrw, nights }: PricedStay,
  party: Party,
): number {
  return party.usesDormBeds && dormBedKrw !== null
    ? dormBedKrw * nights * party.travellers
    : nightlyKrw * nights * countRooms(party);
}

/** flight × travellers + Σ nightly × nights × rooms + Σ fare × travellers, rounded to 100 won. */
export function computeTotal(
  prices: { flightKrw: number; stays: PricedStay[]; legFaresKrw: number[] },
  party: Party,
): Total {
  const flightsKrw = prices.flightKrw * party.travellers;
  const lodgingKrw = sumBy(prices.stays, stay => computeStayKrw(stay, party));
  const legsKrw = sumBy(prices.legFaresKrw, fareKrw => fareKrw * party.travellers);
  const totalKrw = roundToHundredKrw(flightsKrw + lodgingKrw + legsKrw);
  const perPersonKrw = roundToHundredKrw(totalKrw / party.travellers);
  return { flightsKrw, lodgingKrw, legsKrw, totalKrw, perPersonKrw };
}

/** The total of the chosen options. An unavailable part counts as zero. */
export function computeEstimateTotal(estimate: Omit<Estimate, 'totalKrw'>): Total {
  const stays = listLodgingStays(estimate).flatMap(({ stop, nights }) => {
    const lodging = getChosenLodging(estimate, stop.id);
    return lodging ? [{ ...lodging, nights }] : [];
  });
  const legFaresKrw = estimate.legs.map(leg => getChosenLegOption(leg, estimate.choices).fareKrw);
  const flightKrw = getChosenFlight(estimate)?.priceKrw ?? 0;
  return computeTotal({ flightKrw, stays, legFaresKrw }, estimate);
}

/** Recomputes each leg's figures and `totalKrw`, after the choices or the rooms have changed. */
export function recomputeEstimate(estimate: Omit<Estimate, 'totalKrw'>): Estimate {
  return {
    ...estimate,
    legs: estimate.legs.map(leg => {
      const { mode, fareKrw, durationMin, changes } = getChosenLegOption(leg, estimate.choices);
      return { ...leg, mode, fareKrw, durationMin, changes };
    }),
    totalKrw: computeEstimateTotal(estimate).totalKrw,
  };
}

/** Rooms and dorm beds are settings of the trip, so changing them needs no new estimate. */
export function applyRoomSettings(
  estimate: Estimate,
  { roomCount, usesDormBeds }: Pick<Estimate, 'roomCount' | 'usesDormBeds'>,
): Estimate {
  return recomputeEstimate({ ...estimate, roomCount, usesDormBeds });
}
