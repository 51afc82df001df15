import type { Language } from '@duru/core/language';
import type { Booking } from '@duru/core/trip/booking';

import { TRIP_LABELS } from '../trip-labels';

/** XML and iCalendar forbid these characters, and their parsers reject a file that has one. */
export function removeControlCharacters(text: string): string {
  return text.replace(/(?![\t\n\r])[\p{Cc}\uFFFE\uFFFF]/gu, '');
}

export function describeBooking(booking: Booking, language: Language): string {
  const labels = TRIP_LABELS[language];
  const { type, status, confirmationCode, note } = booking;
  return [
    `${labels.bookingType[type]} · ${labels.bookingStatus[status]}`,
    confirmationCode && labels.confirmationCode(confirmationCode),
    note,
  ]
    .filter(Boolean)
    .join('\n');
}
