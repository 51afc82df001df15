import { getOpeningIntervals } from '@duru/core/catalogue/opening-hours';
import { getCityIdOfPlace, type Place } from '@duru/core/catalogue/place';
import { formatOpeningIntervals } from '@duru/core/format/opening-hours';
import { joinDetails } from '@duru/core/text/join-details';
import type { DayEntry } from '@duru/core/trip/day-rows';
import type { BookingEntry } from '@duru/core/trip/day-timeline';
import type { TripDay } from '@duru/core/trip/days';
import { getItemTitle, type ScheduleItem } from '@duru/core/trip/schedule-item';

import type { Book } from '../book';
import type { Paragraph } from '../layout/rows';
import { STYLES } from '../layout/theme';
import { getEndLabel } from './bookings';
import { describeJourney, describePrice } from './descriptions';

function findPlace({ guidesByCityId }: Book, placeId: string): Place | undefined {
  return guidesByCityId.get(getCityIdOfPlace(placeId))?.places.find(({ id }) => id === placeId);
}

export function describeItem(book: Book, item: ScheduleItem, date: string | null): Paragraph[] {
  const { messages, formatter, language } = book;
  const title = getItemTitle(item, language);
  const place = item.placeId ? findPlace(book, item.placeId) : undefined;
  const intervals = place && date ? getOpeningIntervals(place, date) : null;
  const hours = formatOpeningIntervals(intervals ?? [], language);
  const facts = joinDetails([
    place?.name !== title && place?.name,
    item.durationMin !== null && formatter.formatDuration(item.durationMin),
    hours && messages.openHours(hours),
    place?.admission && describePrice(book, place.admission),
    place?.bookAhead && messages.bookAhead[place.bookAhead],
  ]);
  return [
    [STYLES.strong, title],
    [STYLES.caption, facts],
    [STYLES.warning, intervals?.length === 0 && messages.closedThatDay],
    [STYLES.body, item.note],
  ];
}

function describeBookingEdge(book: Book, { booking, edge }: BookingEntry): string {
  const { lodgingEdge, bookingType } = book.messages;
  return booking.type === 'lodging'
    ? lodgingEdge[edge]
    : joinDetails([bookingType[booking.type], edge === 'end' && getEndLabel(book, booking)]);
}

export function describeEntry(book: Book, entry: DayEntry, tripDay: TripDay): Paragraph[] {
  const { messages } = book;
  switch (entry.kind) {
    case 'item':
      return describeItem(book, entry.item, tripDay.date);
    case 'booking': {
      const { title, address, confirmationCode } = entry.booking;
      return [
        [STYLES.strong, title],
        [STYLES.caption, joinDetails([describeBookingEdge(book, entry), address])],
        [STYLES.label, confirmationCode && messages.confirmationCode(confirmationCode)],
      ];
    }
    case 'lodging':
      return [
        [STYLES.strong, entry.booking.title],
        [
          STYLES.caption,
          joinDetails([
            messages.lodgingEdge[entry.edge],
            entry.edge === 'night' && entry.booking.address,
          ]),
        ],
      ];
    case 'transfer':
      return [
        [
          STYLES.label,
          `${book.getCityName(entry.fromCityId)} → ${book.getCityName(entry.toCityId)}`,
        ],
        [STYLES.caption, describeJourney(book, tripDay.stop)],
      ];
  }
}
