import { createId } from '@duru/core/ids';

export const FLIGHT = {
  type: 'flight',
  title: 'KE901 인천 → 파리',
  startAt: '2027-05-01T12:00:00+09:00',
  timeZone: 'Asia/Seoul',
  endAt: '2027-05-01T19:00:00+02:00',
  endTimeZone: 'Europe/Paris',
};

export function createBookingEdit(fields = {}) {
  return { type: 'addBooking', booking: { id: createId(), ...FLIGHT, ...fields } };
}

export function createItemEdit(fields) {
  return { type: 'addScheduleItem', item: { id: createId(), title: 'Picnic', ...fields } };
}
