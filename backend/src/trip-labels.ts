import { formatCount } from '@duru/core/text/format-count';
import { LABELS } from '@duru/core/text/labels';

const ENGLISH = {
  ...LABELS.en,
  bookings: 'Bookings',
  unscheduled: 'Unscheduled',
  day: (day: number) => `Day ${day}`,
  nights: (count: number) => formatCount(count, 'night'),
  travellers: (count: number) => formatCount(count, 'traveller'),
  confirmationCode: (code: string) => `Confirmation ${code}`,
};

const KOREAN: typeof ENGLISH = {
  ...LABELS.ko,
  bookings: '예약',
  unscheduled: '날짜 미정',
  day: day => `${day}일차`,
  nights: count => `${count}박`,
  travellers: count => `${count}명`,
  confirmationCode: code => `예약 번호 ${code}`,
};

/** The words that the exports, the guidebook and the share pages have in common. */
export const TRIP_LABELS = { en: ENGLISH, ko: KOREAN };
