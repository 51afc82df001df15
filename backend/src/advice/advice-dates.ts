import { addDays } from '@duru/core/time/dates';
import { getLocalDate } from '@duru/core/time/zoned-time';
import type { Booking } from '@duru/core/trip/booking';
import { BOOKING_PERIODS } from '@duru/core/trip/booking-advice';

import type { Catalogue } from '../catalogue/catalogue';

/** By booking id. A booking that needs no advance purchase has no entry. */
export type AdviceDates = Record<string, string>;

type OperatorSource = Pick<Catalogue, 'findOperator'>;

/** Typical booking windows, for a booking whose operator is unknown. */
const DEFAULT_WINDOW_DAYS = { train: 90, bus: 30, ferry: 30 } as const;

function getDaysAhead({ type, operatorId }: Booking, operators: OperatorSource): number {
  switch (type) {
    case 'flight':
    case 'lodging':
      return BOOKING_PERIODS[type].firstDaysAhead;
    case 'train':
    case 'bus':
    case 'ferry': {
      const operator = operatorId ? operators.findOperator(operatorId) : undefined;
      return operator?.bookingWindowDays ?? DEFAULT_WINDOW_DAYS[type];
    }
    case 'tour':
    case 'ticket':
      return 0;
  }
}

export function computeAdviceDates(
  bookings: readonly Booking[],
  operators: OperatorSource,
): AdviceDates {
  const outboundFlight = bookings.find(
    ({ type, anchor }) => type === 'flight' && anchor === 'tripStart',
  );
  const adviceDates: AdviceDates = {};
  for (const booking of bookings) {
    // The flight home is on the same ticket as the outbound flight.
    const isReturnFlight = booking.type === 'flight' && booking.anchor === 'tripEnd';
    const { startAt } = isReturnFlight && outboundFlight ? outboundFlight : booking;
    const daysAhead = getDaysAhead(booking, operators);
    if (daysAhead > 0) {
      adviceDates[booking.id] = addDays(getLocalDate(startAt), -daysAhead);
    }
  }
  return adviceDates;
}
