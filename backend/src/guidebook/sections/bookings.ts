import { groupBy } from '@duru/core/collections';
import { joinDetails } from '@duru/core/text/join-details';
import { getLocalDate, getLocalTime } from '@duru/core/time/zoned-time';
import { isTransportBooking, type Booking } from '@duru/core/trip/booking';

import type { Book } from '../book';
import { drawParagraphs, drawSubheading, drawTableRow } from '../layout/rows';
import { CONTENT_WIDTH, STYLES } from '../layout/theme';

const TIME_WIDTH = 38;
const STATUS_WIDTH = 78;

export function getEndLabel({ messages }: Book, booking: Booking): string {
  if (booking.type === 'lodging') {
    return messages.lodgingEdge.end;
  }
  return isTransportBooking(booking) ? messages.arrives : messages.ends;
}

function describeEnd(book: Book, booking: Booking): string | null {
  const { startAt, endAt } = booking;
  if (!endAt) {
    return null;
  }
  const endDate = getLocalDate(endAt);
  const datePrefix =
    endDate === getLocalDate(startAt) ? '' : `${book.formatter.formatDate(endDate)} `;
  return `${getEndLabel(book, booking)} ${datePrefix}${getLocalTime(endAt)}`;
}

function drawBooking(book: Book, booking: Booking): void {
  const { writer, messages, formatter } = book;
  const { confirmationCode, priceKrw, status } = booking;
  drawTableRow(writer, [
    { paragraphs: [[STYLES.strong, getLocalTime(booking.startAt)]] },
    {
      left: TIME_WIDTH,
      right: STATUS_WIDTH,
      paragraphs: [
        [STYLES.strong, booking.title],
        [
          STYLES.caption,
          joinDetails([messages.bookingType[booking.type], describeEnd(book, booking)]),
        ],
        [STYLES.label, confirmationCode && messages.confirmationCode(confirmationCode)],
        [STYLES.body, booking.address],
        [STYLES.body, booking.note],
      ],
    },
    {
      left: CONTENT_WIDTH - STATUS_WIDTH,
      anchor: 'end',
      paragraphs: [
        [
          status === 'booked' ? STYLES.strongCaption : STYLES.warning,
          messages.bookingStatus[status],
        ],
        [STYLES.caption, priceKrw !== null && formatter.formatKrw(priceKrw)],
      ],
    },
  ]);
}

export function drawBookings(book: Book): void {
  const { trip, writer, messages, formatter } = book;
  const bookings = trip.bookings.filter(booking => booking.status !== 'cancelled');
  drawParagraphs(writer, [
    STYLES.lead,
    bookings.length > 0 ? messages.localTimes : messages.noBookings,
  ]);
  for (const [date, group] of groupBy(bookings, booking => getLocalDate(booking.startAt))) {
    drawSubheading(writer, formatter.formatDateWithWeekday(date));
    group.forEach(booking => drawBooking(book, booking));
  }
}
