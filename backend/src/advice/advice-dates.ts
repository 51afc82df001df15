import { listAdjacentPairs } from '@duru/core/collections';
import { foldText } from '@duru/core/text/normalize';
import { addDays } from '@duru/core/time/dates';
import { getLocalDate } from '@duru/core/time/zoned-time';
import type { Booking } from '@duru/core/trip/booking';
import { BOOKING_PERIODS } from '@duru/core/trip/booking-advice';

import type { Catalogue } from '../catalogue/catalogue';

/** By booking id. A booking that needs no advance purchase has no entry. */
export type AdviceDates = Record<string, string>;

type OperatorSource = Pick<Catalogue, 'findOperator' | 'tables'>;

/** Typical booking windows, for a booking whose operator is unknown. */
const DEFAULT_WINDOW_DAYS = { train: 90, bus: 30, ferry: 30 } as const;

/** A booking entered by hand has no `operatorId`, but one or two words of its title may be one. */
function findOperatorIdInTitle({ title, type }: Booking, operators: OperatorSource) {
  const words = foldText(title).split(/[^a-z0-9]+/);
  return [...listAdjacentPairs(words).map(pair => pair.join('-')), ...words]
    .filter(id => operators.findOperator(id))
    .find(id =>
      operators.tables.connections.some(({ operator, mode }) => operator === id && mode === type),
    );
}

function getDaysAhead(booking: Booking, operators: OperatorSource): number {
  const { type } = booking;
  switch (type) {
    case 'flight':
    case 'lodging':
      return BOOKING_PERIODS[type].firstDaysAhead;
    case 'train':
    case 'bus':
    case 'ferry': {
      const operatorId = booking.operatorId ?? findOperatorIdInTitle(booking, operators);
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
