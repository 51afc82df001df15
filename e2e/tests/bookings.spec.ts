import { getFormatter } from '@duru/core/format/formatter';

import { captureScreen, expandDrawer, fillDateTimeField, openTrip } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createPlannedTrip, getParisTime, getTripDate } from '../support/planned-trip';

const { formatDate, formatKrw } = getFormatter('en');

const DINNER_CRUISE = {
  type: 'tour',
  title: 'Dinner cruise',
  startAt: getParisTime(3, '20:00'),
  priceKrw: 300_000,
};

async function openBookings(page, user, bookings = []) {
  await openTrip(page, user, await createPlannedTrip(user, { bookings }), 'Bookings');
  await expandDrawer(page);
}

async function startBooking(page, type, title) {
  await page.getByRole('button', { name: 'Add a booking' }).click();
  await page.getByRole('radio', { name: type }).click();
  await page.getByLabel('Title').fill(title);
}

test('a flight from Incheon shows both local times and its duration', async ({ page, user }) => {
  await openBookings(page, user);

  await startBooking(page, 'Flight', 'KE901');
  await fillDateTimeField(page, 'Departure time', '12:00');
  await fillDateTimeField(page, 'Arrival time', '19:00');
  await captureScreen(page, 'booking-form');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('booking-row')).toContainText('12:00 → 19:00 · 14h');
});

test('a westbound flight may arrive at an earlier clock time', async ({ page, user }) => {
  await openBookings(page, user);

  await startBooking(page, 'Flight', 'AY805');
  for (const [edge, city, time] of [
    ['Departure', 'Helsinki', '10:00'],
    ['Arrival', 'Stockholm', '09:55'],
  ]) {
    await page.getByRole('button', { name: `${edge} city` }).click();
    await page.getByRole('dialog').getByLabel('Search cities').fill(city);
    await page.getByRole('dialog').getByRole('button', { name: city }).click();
    await fillDateTimeField(page, `${edge} time`, time);
  }
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('booking-row')).toContainText('10:00 → 09:55 · 55 min');
});

test('a price in euros is converted at a dated rate', async ({ page, user }) => {
  const { rates } = (await user.get('/v1/rates')).body;
  const expectedAmount = formatKrw(Math.round(12.5 * rates.EUR));
  await openBookings(page, user);

  await startBooking(page, 'Ticket', 'Museum');
  await page.getByLabel('Price for everyone').fill('12,50');
  await page.getByRole('button', { name: 'Currency: KRW' }).click();
  await page.getByRole('radio', { name: 'EUR Euro' }).click();
  await expect(page.getByText(`${expectedAmount} at the rate of`)).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('total-planned')).toContainText(expectedAmount);
});

test('the status toggle moves a price to the booked total', async ({ page, user }) => {
  await openBookings(page, user, [DINNER_CRUISE]);

  await page.getByRole('checkbox', { name: 'Booked: Dinner cruise' }).click();

  await expect(page.getByTestId('total-booked')).toContainText('300,000 won');
  await expect(page.getByTestId('total-planned')).not.toContainText('300,000');
});

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles']) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a booking keeps its local date and time', async ({ page, user }) => {
      await openBookings(page, user, [DINNER_CRUISE]);

      await expect(page.getByRole('heading', { name: formatDate(getTripDate(3)) })).toBeVisible();
      await expect(page.getByTestId('booking-row')).toContainText('20:00');
    });
  });
}

test('a tour and a lodging outside the trip get the same warning', async ({ page, user }) => {
  const startAt = getParisTime(20, '15:00');
  await openBookings(page, user, [
    { type: 'tour', title: 'Late tour', startAt },
    { type: 'lodging', title: 'Late hotel', startAt, endAt: getParisTime(21, '11:00') },
  ]);

  await expect(page.getByText("This is outside your trip's dates.")).toHaveCount(2);
});

test('"Keep as it is" clears the flag that a date change set', async ({ page, user }) => {
  const trip = await createPlannedTrip(user, {
    bookings: [{ ...DINNER_CRUISE, status: 'booked' }],
  });
  await user.postEdits(trip.id, [{ type: 'setStartDate', startDate: getTripDate(2) }]);
  await openTrip(page, user, trip, 'Bookings');
  await expandDrawer(page);
  await captureScreen(page, 'bookings-review');

  await page.getByRole('button', { name: 'Keep as it is' }).click();

  await expect
    .poll(async () => (await user.getTrip(trip.id)).bookings)
    .toMatchObject([{ needsReview: false, startAt: DINNER_CRUISE.startAt }]);
});
