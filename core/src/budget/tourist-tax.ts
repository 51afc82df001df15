import { convertToKrw, type Rates } from '../money/money';
import { countAges } from '../trip/ages';
import type { KrwRange } from './krw-range';

export const TOURIST_TAX_BASES = ['person_night', 'room_night', 'percent'] as const;

export interface TouristTax {
  cityId: string;
  basis: (typeof TOURIST_TAX_BASES)[number];
  /** From the lowest to the highest class or season: in `currency`, or a percentage of the room price. */
  low: number;
  high: number;
  currency: string;
  /** Later nights are exempt. */
  maxNights: number | null;
  /** Younger guests are exempt. */
  minAge: number;
}

interface TaxedStay {
  nights: number;
  ages: readonly number[];
  roomCount: number;
  lodgingKrw: number;
}

export function computeTouristTax(tax: TouristTax, stay: TaxedStay, rates: Rates): KrwRange {
  const taxedNights = Math.min(stay.nights, tax.maxNights ?? stay.nights);
  const computeKrw = (rate: number) => {
    if (tax.basis === 'percent') {
      return (
        taxedNights && Math.round((stay.lodgingKrw * (taxedNights / stay.nights) * rate) / 100)
      );
    }
    const unitCount =
      tax.basis === 'room_night' ? stay.roomCount : countAges(stay.ages, tax.minAge);
    return convertToKrw({ amount: rate * unitCount * taxedNights, currency: tax.currency }, rates);
  };
  return { lowKrw: computeKrw(tax.low), highKrw: computeKrw(tax.high) };
}
