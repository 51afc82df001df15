import type { Money } from '@duru/core/money/money';
import { joinDetails } from '@duru/core/text/join-details';
import { listStays } from '@duru/core/trip/days';
import type { Stop } from '@duru/core/trip/stop';

import type { Book } from '../book';

export function describeStay({ trip, messages, formatter }: Book, stop: Stop): string {
  const stays = trip.startDate ? listStays(trip.stops, trip.startDate) : [];
  const stay = stays.find(candidate => candidate.stop === stop);
  return joinDetails([
    stay && formatter.formatDateRange(stay.checkInDate, stay.checkOutDate),
    messages.nights(stop.nights),
  ]);
}

export function describeJourney(
  { journeysByStopId, messages, formatter }: Book,
  stop: Stop,
): string | null {
  const journey = journeysByStopId.get(stop.id);
  if (!journey) {
    return null;
  }
  return joinDetails([
    messages.usualJourney(
      messages.bookingType[journey.mode],
      formatter.formatDuration(journey.durationMin),
    ),
    journey.changes > 0 && messages.changes(journey.changes),
  ]);
}

export function describePrice({ messages, formatter }: Book, price: Money): string {
  return price.amount === 0 ? messages.free : formatter.formatMoney(price);
}
