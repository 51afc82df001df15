import { getElement, groupBy } from '@duru/core/collections';
import type { Booking } from '@duru/core/trip/booking';
import { listAdvisedBookings } from '@duru/core/trip/booking-advice';

import { getDeviceDate } from '../../lib/device-date';
import type { Reminder } from '../../platform/platform';

/** Android keeps at most 50 pending notifications, and iOS 64. */
const MAX_REMINDER_COUNT = 45;
const REMINDER_CLOCK_TIME = '10:00';

interface ReminderOptions {
  now: Date;
  /** When the account's last pack expires, in milliseconds since the epoch. */
  packExpiryTimestamp: number;
  title: string;
}

/** The nearest reminders: one for each trip and advice date, in the phone's time zone. */
export function planReminders(
  bookings: readonly Booking[],
  { now, packExpiryTimestamp, title }: ReminderOptions,
): Reminder[] {
  const reminders = listAdvisedBookings(bookings, getDeviceDate(now))
    .map(({ tripId, adviceDate, title: body }) => {
      const timestamp = Date.parse(`${adviceDate}T${REMINDER_CLOCK_TIME}:00`);
      return { id: `${tripId}:${adviceDate}`, tripId, title, body, timestamp };
    })
    .filter(({ timestamp }) => timestamp > now.getTime() && timestamp < packExpiryTimestamp);
  return [...groupBy(reminders, reminder => reminder.id).values()]
    .slice(0, MAX_REMINDER_COUNT)
    .map(group => ({ ...getElement(group, 0), body: group.map(({ body }) => body).join(', ') }));
}
