import { getFormatter } from '@duru/core/format/formatter';

import { createUser } from '../../dev/server/test-user';
import {
  captureScreen,
  expandDrawer,
  getFutureDate,
  openApp,
  openTrip,
  openTripTool,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createPlannedTrip } from '../support/planned-trip';

const { formatDateRange, formatDateWithYear } = getFormatter('en');

test.use({ timezoneId: 'UTC' });

const BOOKINGS = [
  { type: 'train', title: 'Lyria', startAt: `${getFutureDate(20)}T10:00:00Z` },
  { type: 'flight', title: 'KE902', startAt: `${getFutureDate(120)}T10:00:00Z` },
];

async function openPacks(page, user) {
  await openTrip(page, user, await user.createTrip());
  await openTripTool(page, 'Passes');
  await page.getByRole('button', { name: 'See packs' }).click();
}

async function openBookings(page, user) {
  await openTrip(
    page,
    user,
    await createPlannedTrip(user, { startDate: null, bookings: BOOKINGS }),
    'Bookings',
  );
  await expandDrawer(page);
}

function listReminderBodies(page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('duru.reminders')).map(({ body }) => body),
  );
}

test('acceptance 10: a pack bought today expires in 365 days and cannot be renewed', async ({
  page,
  user,
}) => {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: /^Packs/ }).click();

  await page.getByRole('button', { name: 'Buy Self Pack' }).click();

  await expect(page.getByTestId('active-pack')).toContainText(
    `Expires ${formatDateWithYear(getFutureDate(365))}`,
  );
  await expect(page.getByRole('button', { name: /renew|Buy Self Pack/i })).toHaveCount(0);
  await captureScreen(page, 'packs');
});

test('buying a pack returns to the screen that needed it, with its advice', async ({
  page,
  user,
}) => {
  await openBookings(page, user);

  await page.getByRole('button', { name: 'Know when to book' }).click();
  await page.getByRole('button', { name: 'Buy Self Pack' }).click();

  await expect(page.getByTestId('booking-row')).toContainText([
    'Book now',
    `Book ${formatDateRange(getFutureDate(30), getFutureDate(60))}`,
  ]);
});

test('a purchase cut off before the server answered completes at the next start', async ({
  page,
  user,
}) => {
  await openPacks(page, user);
  await page.route('**/v1/packs', route => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Buy Self Pack' }).click();
  await expect(page.getByText('If you paid, your pack arrives')).toBeVisible();

  await page.goto('/');

  await expect.poll(async () => (await user.get('/v1/me')).body.packs).toHaveLength(1);
});

test('restoring brings the pack to a new account', async ({ page, user, stack }) => {
  await openPacks(page, user);
  await page.getByRole('button', { name: 'Buy Self Pack' }).click();
  await page.getByText('Your Self Pack is ready').waitFor();

  await openPacks(page, await createUser(stack.apiUrl));
  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByTestId('pass-recommendation')).toBeVisible();
});

test('a reminder is cancelled when its item is booked', async ({ page, user }) => {
  await user.buyPack('self');
  await openBookings(page, user);
  await page.getByRole('button', { name: 'Remind me on these dates' }).click();
  await expect.poll(() => listReminderBodies(page)).toEqual(['KE902']);

  await page.getByTestId('booking-row').filter({ hasText: 'KE902' }).getByRole('checkbox').click();

  await expect.poll(() => listReminderBodies(page)).toEqual([]);
});

test('refusing notifications keeps the advice', async ({ page, user }) => {
  await page.addInitScript(() => localStorage.setItem('duru.reminderPermission', 'denied'));
  await user.buyPack('self');
  await openBookings(page, user);

  await page.getByRole('button', { name: 'Remind me on these dates' }).click();

  await expect(page.getByTestId('book-next')).toContainText(/Lyria.*KE902.*Notifications are off/);
});
