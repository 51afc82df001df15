import { LIMITS } from '@duru/core/limits';
import type { Rates } from '@duru/core/money/money';
import {
  moneyInputSchema,
  parseMoneyInput,
  toMoneyInput,
  type MoneyInput,
} from '@duru/core/money/money-input';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { bookingFieldsSchema, type Booking } from '@duru/core/trip/booking';
import { findKrwAmount } from '@duru/core/trip/booking-rules';
import type { z } from 'zod';

import { pinSchema, toPin } from '../../lib/pin';
import type { RootParams } from '../../navigation/routes';
import { createTiming, findEndProblem, timingSchema, toTiming } from './booking-timing';
import type { TripRoute } from './zone-cities';

const valuesSchema = bookingFieldsSchema
  .pick({
    title: true,
    status: true,
    note: true,
    confirmationCode: true,
    address: true,
    freeCancellationDate: true,
  })
  .extend({ timing: timingSchema, price: moneyInputSchema, pin: pinSchema });
export type BookingFormValues = z.infer<typeof valuesSchema>;

export function toPriceFields(input: MoneyInput, rates: Rates | undefined) {
  const money = parseMoneyInput(input);
  return {
    price: money?.currency === 'KRW' ? null : money,
    priceKrw: money && findKrwAmount(money, rates),
  };
}

export function createBookingFormSchema(trip: TripRoute, rates: Rates | undefined) {
  return valuesSchema.extend({
    price: moneyInputSchema.refine(
      input => (toPriceFields(input, rates).priceKrw ?? 0) <= LIMITS.priceKrw,
      `must not exceed ${LIMITS.priceKrw} won`,
    ),
    timing: timingSchema.refine(
      timing => !findEndProblem(trip, timing),
      'must end after it starts',
    ),
  });
}

export function createNewBookingValues(
  trip: TripRoute,
  { type = 'tour', title = '', startDate, endDate }: Omit<RootParams['EditBooking'], 'tripId'>,
): BookingFormValues {
  const date = startDate ?? trip.startDate ?? getDateInZone(new Date(), KOREA_TIME_ZONE);
  const timing = createTiming(trip, type, date);
  return {
    title,
    timing: { ...timing, endDate: endDate ?? timing.endDate },
    status: 'planned',
    price: { text: '', currency: 'KRW' },
    confirmationCode: '',
    freeCancellationDate: null,
    address: '',
    pin: null,
    note: '',
  };
}

export function toBookingValues(trip: TripRoute, booking: Booking): BookingFormValues {
  const { title, status, confirmationCode, freeCancellationDate, address, note, priceKrw } =
    booking;
  const money = booking.price ?? (priceKrw === null ? null : { amount: priceKrw, currency: 'KRW' });
  return {
    title,
    timing: toTiming(trip, booking),
    status,
    price: money ? toMoneyInput(money) : { text: '', currency: 'KRW' },
    confirmationCode,
    freeCancellationDate,
    address,
    pin: toPin(booking),
    note,
  };
}
