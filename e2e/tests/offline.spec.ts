import { captureScreen, expandDrawer, openTab, renameTrip } from '../support/actions';
import { HOTEL, openToday } from '../support/current-trip';
import { expect, test } from '../support/fixtures';
import { blockServer } from '../support/offline';

async function expectFullDay(page) {
  await expect(page.getByText(/^Today · Day 2/)).toBeVisible();
  await expect(page.getByTestId('map').getByText('Eiffel Tower').first()).toBeVisible();
  await expect(page.getByTestId('day-entry')).toContainText([
    'Louvre Museum',
    'Eiffel Tower',
    'Seine cruise',
  ]);
  await expect(page.getByTestId('tonight')).toContainText(HOTEL.confirmationCode);
  await expect(page.getByTestId('day-fact')).toHaveCount(3);
  await expect(page.getByText(/straight line/)).toHaveCount(0);
}

test('in airplane mode, two cold starts open Today with its map, schedule and bookings', async ({
  page,
  user,
}) => {
  await openToday(page, user);
  await expect(page.getByText(/^Ready for offline/)).toBeVisible();
  await blockServer(page);

  await page.reload();
  await expectFullDay(page);
  await page.reload();
  await expectFullDay(page);
  await captureScreen(page, 'today-offline');
});

test('a guide that was never opened opens after the signal is lost', async ({
  page,
  context,
  user,
}) => {
  const { places } = (await user.get('/v1/cities/interlaken/places')).body;
  await openToday(page, user, 3);
  await expect(page.getByText(/^Ready for offline/)).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Next day' }).click();
  await expandDrawer(page);
  await page.getByRole('button', { name: 'City guide' }).click();

  await expect(page.getByRole('button', { name: places[0].name }).first()).toBeVisible();
});

test('an offline edit survives a kill and syncs later', async ({ page, user }) => {
  const trip = await openToday(page, user);
  await expect(page.getByTestId('tonight')).toBeVisible();
  const unblockServer = await blockServer(page);
  await openTab(page, 'Home');
  await renameTrip(page, trip, 'Renamed offline');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Renamed offline' })).toBeVisible();
  await unblockServer();

  await expect.poll(async () => (await user.getTrip(trip.id)).title).toBe('Renamed offline');
});

test('a failed keychain read offers a retry and signs nobody out', async ({ page, user }) => {
  await openToday(page, user);
  await expect(page.getByTestId('tonight')).toBeVisible();
  const writeCredentials = text =>
    page.evaluate(value => localStorage.setItem('duru.credentials', value), text);

  await writeCredentials('unreadable');
  await page.reload();
  await expect(page.getByText("Duru couldn't open your account")).toBeVisible();
  await writeCredentials(JSON.stringify({ accountId: user.accountId, token: user.token }));
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('tonight')).toBeVisible();
});
