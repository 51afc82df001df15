import { getElement, sumBy } from '../collections';
import type { EditDraft } from '../edits/edit';
import {
  getChosenFlight,
  getChosenLegOption,
  getChosenLodging,
  listLodgingStays,
} from '../estimate/choices';
import {
  createFlightBookings,
  createLegBookings,
  createLodgingBooking,
  type BookingContext,
  type OptionBooking,
} from '../estimate/option-bookings';
import { DEPARTURE_TRANSFER_ID } from '../estimate/options';
import { splitMoney } from '../expenses/split';
import { createId } from '../ids';
import { convertToKrw, type Money, type Rates } from '../money/money';
import { findBookingFromSource, type Booking } from '../trip/booking';

/** A chosen option that is paid for at once: the round trip, one stay, or one vehicle of a leg. */
export interface Purchase {
  kind: 'flights' | 'lodging' | 'legs';
  /** Null for the flights. */
  cityId: string | null;
  options: OptionBooking[];
}

export function listPurchases(context: BookingContext): Purchase[] {
  const { estimate } = context;
  const flight = getChosenFlight(estimate);
  const flights: Purchase[] = flight
    ? [{ kind: 'flights', cityId: null, options: createFlightBookings(flight, context) }]
    : [];
  const stays = listLodgingStays(estimate).flatMap((stay): Purchase[] => {
    const lodging = getChosenLodging(estimate, stay.stop.id);
    return lodging && stay.nights > 0
      ? [
          {
            kind: 'lodging',
            cityId: stay.stop.cityId,
            options: [createLodgingBooking(lodging, stay, context)],
          },
        ]
      : [];
  });
  const rides = estimate.legs.flatMap(leg => {
    const cityId = leg.id === DEPARTURE_TRANSFER_ID ? leg.fromCityId : leg.toCityId;
    return createLegBookings(leg, getChosenLegOption(leg, estimate.choices), context).map(
      (option): Purchase => ({ kind: 'legs', cityId, options: [option] }),
    );
  });
  return [...flights, ...stays, ...rides];
}

/** A planned booking only holds a copy of the typical price, so its price is not a paid one. */
function findPaidKrw({ sourceKey }: OptionBooking, bookings: readonly Booking[]): number | null {
  const booking = findBookingFromSource(bookings, sourceKey);
  return booking?.status === 'booked' ? booking.priceKrw : null;
}

export function pricePurchase({ options }: Purchase, bookings: readonly Booking[]) {
  return {
    typicalKrw: sumBy(options, option => option.priceKrw ?? 0),
    priceKrw: sumBy(options, option => findPaidKrw(option, bookings) ?? option.priceKrw ?? 0),
    isPaid: options.every(option => findPaidKrw(option, bookings) !== null),
  };
}

/** Marks the purchase's bookings as booked, adding any that are missing, and divides `paid` among them. */
export function createPaymentEdits(
  { options }: Purchase,
  paid: Money,
  bookings: readonly Booking[],
  rates: Rates,
): EditDraft[] {
  const amounts = splitMoney(
    paid,
    options.map(() => 1),
  );
  return options.map((option, index) => {
    const price = { amount: getElement(amounts, index), currency: paid.currency };
    const changes = {
      status: 'booked',
      priceKrw: convertToKrw(price, rates),
      price: paid.currency === 'KRW' ? null : price,
    } as const;
    const booking = findBookingFromSource(bookings, option.sourceKey);
    return booking
      ? { type: 'updateBooking', bookingId: booking.id, changes }
      : { type: 'addBooking', booking: { ...option, ...changes, id: createId() } };
  });
}
