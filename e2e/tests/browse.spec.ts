import { captureScreen, getFutureDate, openApp } from '../support/actions';
import { expect, test } from '../support/fixtures';

async function openBrowse(page, user, sectionLabel) {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByRole('tab', { name: sectionLabel }).click();
}

test('a filtered route is copied into a new trip', async ({ page, user }) => {
  const [route] = (await user.get('/v1/browse/routes?season=winter&tripType=honeymoon')).body.items;
  await openBrowse(page, user, 'Routes');

  await page.getByRole('radio', { name: 'Winter' }).click();
  await page.getByRole('radio', { name: 'Honeymoon' }).click();
  await page.getByTestId('browse-card').filter({ hasText: route.title }).click();
  await expect(page.getByTestId('timeline-stop')).toHaveCount(route.stops.length);
  await page.getByRole('button', { name: 'Use this route' }).click();

  await expect(page.getByRole('button', { name: 'Edit route' })).toBeVisible();
  await expect
    .poll(async () => (await user.get('/v1/trips')).body.trips)
    .toMatchObject([
      { title: route.title, season: 'winter', tripType: 'honeymoon', stops: route.stops },
    ]);
});

test("a real estimate is listed without its trip's title", async ({ page, user }) => {
  const trip = await user.createTrip({ title: 'Private title' });
  const request = { startDate: getFutureDate(90), travellers: 7 };
  const { estimate } = (await user.post(`/v1/trips/${trip.id}/estimates`, request)).body;

  await openBrowse(page, user, 'Estimates');

  const card = page.getByTestId('browse-card').first();
  await expect(card).toContainText(`${estimate.totalKrw.toLocaleString('en')} won`);
  await expect(card).not.toContainText('Private title');
  await captureScreen(page, 'browse-estimates');
});

test('a city guide opens with no trip', async ({ page, user }) => {
  await openBrowse(page, user, 'City guides');

  await page.getByRole('textbox', { name: 'Search cities' }).fill('프라하');
  await page.getByRole('button', { name: /^Prague/ }).click();

  await expect(page.getByRole('button', { name: /Charles Bridge/ }).first()).toBeVisible();
});
