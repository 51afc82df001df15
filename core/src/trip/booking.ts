import { z } from 'zod';

import { LIMITS } from '../limits';
import { moneySchema } from '../money/money';
import {
  createTextSchema,
  dateSchema,
  httpsUrlSchema,
  idSchema,
  instantSchema,
  krwSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  slugSchema,
  timeZoneSchema,
  titleSchema,
} from '../schemas';

/** Declared in the order that breaks ties between bookings with the same `startAt`. */
export const bookingTypeSchema = z.enum([
  'flight',
  'train',
  'bus',
  'ferry',
  'lodging',
  'tour',
  'ticket',
]);
export type BookingType = z.infer<typeof bookingTypeSchema>;

export const bookingStatusSchema = z.enum(['planned', 'booked', 'cancelled']);

export const bookingFieldsSchema = z.object({
  type: bookingTypeSchema,
  title: titleSchema,
  /** Stored as a zoned time in `timeZone`. */
  startAt: instantSchema,
  timeZone: timeZoneSchema,
  /** Stored as a zoned time in `endTimeZone`, or in `timeZone` when that is null. */
  endAt: instantSchema.nullable(),
  endTimeZone: timeZoneSchema.nullable(),
  /** For the whole party, converted when the price was entered. */
  priceKrw: krwSchema.nullable(),
  /** The price as entered, when that was not in won. */
  price: moneySchema.nullable(),
  status: bookingStatusSchema,
  note: noteSchema,
  confirmationCode: createTextSchema(LIMITS.titleLength),
  address: createTextSchema(LIMITS.titleLength),
  freeCancellationDate: dateSchema.nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  url: httpsUrlSchema.nullable(),
  operatorId: slugSchema.nullable(),
  /** Identifies the estimate option that this came from, so that it is added at most once. */
  sourceKey: createTextSchema(300).nullable(),
  /**
   * The part of the route that the booking follows when dates or stops change. `arrival` and `stay`
   * refer to `stopId`. With null, it follows the stop that covers its date.
   */
  anchor: z.enum(['tripStart', 'tripEnd', 'arrival', 'stay']).nullable(),
  stopId: idSchema.nullable(),
  /** Set when the route changed and this booking could not follow it. */
  needsReview: z.boolean(),
});

export const BOOKING_DEFAULTS = {
  endAt: null,
  endTimeZone: null,
  priceKrw: null,
  price: null,
  status: 'planned',
  note: '',
  confirmationCode: '',
  address: '',
  freeCancellationDate: null,
  lat: null,
  lon: null,
  url: null,
  operatorId: null,
  sourceKey: null,
  anchor: null,
  stopId: null,
  needsReview: false,
} as const;

export const newBookingSchema = bookingFieldsSchema
  .partial()
  .required({ type: true, title: true, startAt: true, timeZone: true })
  .extend({ id: idSchema });
export type NewBooking = z.infer<typeof newBookingSchema>;

export const bookingSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  ...bookingFieldsSchema.shape,
  /** When to book. The server includes it only for a reader with a pack. */
  adviceDate: dateSchema.nullable().optional(),
});
export type Booking = z.infer<typeof bookingSchema>;

export function isTransportBooking({ type }: Pick<Booking, 'type'>): boolean {
  return type === 'flight' || type === 'train' || type === 'bus' || type === 'ferry';
}

export function findBookingFromSource(
  bookings: readonly Booking[],
  sourceKey: string,
): Booking | undefined {
  return bookings.find(
    booking => booking.sourceKey === sourceKey && booking.status !== 'cancelled',
  );
}

export function hasBookingFromSource(bookings: readonly Booking[], sourceKey: string): boolean {
  return findBookingFromSource(bookings, sourceKey) !== undefined;
}

export function compareBookings(first: Booking, second: Booking): number {
  const types = bookingTypeSchema.options;
  return (
    Date.parse(first.startAt) - Date.parse(second.startAt) ||
    types.indexOf(first.type) - types.indexOf(second.type)
  );
}
