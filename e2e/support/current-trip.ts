import { openApp, openTab } from './actions';
import { createPlannedTrip, EIFFEL_TOWER, getParisTime, LOUVRE } from './planned-trip';

export const HOTEL = {
  type: 'lodging',
  title: 'Test Hotel Bastille',
  status: 'booked',
  address: '12 Rue de la Roquette, 75011 Paris',
  confirmationCode: 'HX-48213',
  startAt: getParisTime(1, '15:00'),
  endAt: getParisTime(4, '11:00'),
  lat: 48.8538,
  lon: 2.3709,
};

/** Moves the phone's clock, which keeps running. */
export function setParisTime(page, day, clockTime) {
  return page.clock.setSystemTime(new Date(getParisTime(day, clockTime)));
}

/** Opens Today at 10:00 in Paris on `day` of a trip whose second day is planned. */
export async function openToday(page, user, day = 2) {
  const trip = await createPlannedTrip(user, {
    items: [
      { ...LOUVRE, day: 2, startTime: '09:30', durationMin: 150 },
      { ...EIFFEL_TOWER, day: 2, startTime: '14:00' },
    ],
    bookings: [HOTEL, { type: 'tour', title: 'Seine cruise', startAt: getParisTime(2, '20:00') }],
  });
  await setParisTime(page, day, '10:00');
  await openApp(page, user);
  await openTab(page, /^(Today|오늘)$/);
  return trip;
}
