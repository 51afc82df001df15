import {
  passFamilySchema,
  type PassFamily,
  type PassRide,
  type PassUse,
} from '@duru/core/api/passes';
import { convertToKrw, roundToHundredKrw, type Money } from '@duru/core/money/money';

import { countAges } from '@duru/core/trip/ages';
import { EURAIL_AGES, hasSwissFamilyCard, SWISS_AGES } from './ages';
import type { PricingContext } from './pass-prices';

/** What one adult pays for a ride. */
export interface Tariff {
  /** Includes any compulsory reservation. */
  fare: Money;
  passReservationEur: number;
  hasChildFares: boolean;
  /** The share of the fare that each family takes off, from 0 to 1. */
  discounts: Record<PassFamily, number>;
}

/** What a pass of `family` would change on a ride, for the whole party. */
export type Benefit = Omit<PassUse, 'rideId'>;

export interface Ride extends Omit<PassRide, 'families'> {
  /** The day after `date` for an overnight ride. */
  arrivalDate: string;
  benefits: Benefit[];
}

const CHILD_FARE_SHARE = 0.5;

export function getNetSavingKrw({ coveredKrw, reservationKrw }: Benefit): number {
  return coveredKrw - reservationKrw;
}

export function computeRideCosts(
  { fare, passReservationEur, hasChildFares, discounts }: Tariff,
  { ages, rates }: PricingContext,
): Pick<Ride, 'ticketsKrw' | 'benefits'> {
  const toKrw = (money: Money) => roundToHundredKrw(convertToKrw(money, rates));
  const fareKrw = toKrw(fare);
  const seatKrw = toKrw({ amount: passReservationEur, currency: 'EUR' });
  const { child, youth } = discounts.half_fare > 0 ? SWISS_AGES : EURAIL_AGES;
  const adultCount = hasChildFares ? countAges(ages, youth) : ages.length;
  const childCount = hasChildFares ? countAges(ages, child, youth) : 0;
  const ticketsKrw = roundToHundredKrw(fareKrw * (adultCount + childCount * CHILD_FARE_SHARE));

  const computeBenefit = (family: PassFamily): Benefit => {
    const adultShare = 1 - discounts[family];
    const areChildrenFree = family !== 'eurail' && hasSwissFamilyCard(ages);
    const childShare = areChildrenFree ? 0 : Math.min(adultShare, CHILD_FARE_SHARE);
    const remainingKrw = roundToHundredKrw(
      Math.max(0, fareKrw - seatKrw) * (adultCount * adultShare + childCount * childShare),
    );
    return {
      family,
      coveredKrw: ticketsKrw - remainingKrw,
      reservationKrw: seatKrw * (adultCount + childCount),
    };
  };
  const families = passFamilySchema.options.filter(family => discounts[family] > 0);
  return { ticketsKrw, benefits: families.map(computeBenefit) };
}
