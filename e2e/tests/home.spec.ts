import { captureScreen, getFutureDate, openApp } from '../support/actions';
import { expect, test } from '../support/fixtures';

const EMPTY_MESSAGE = 'No trips yet — describe one or draw a route';

async function chooseTripOption(page, title, option) {
  await page.getByRole('button', { name: `Options for ${title}`, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

async function listServerTitles(user) {
  const { body } = await user.get('/v1/trips');
  return body.trips.map(trip => trip.title).sort();
}

test('acceptance 1: a fresh install opens Home, empty, without asking who the user is', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Start without signing in' }).click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveAccessibleName('Describe your trip');
  await captureScreen(page, 'home-empty');
});

test('chips appear while a request is typed', async ({ page, user }) => {
  await openApp(page, user);

  await page.getByRole('textbox').pressSequentially('Italy 9 days in April');

  await expect(page.getByRole('listitem')).toContainText(['Italy', '8 nights', 'April']);
});

test('an example request leads to routes', async ({ page, user }) => {
  await openApp(page, user);
  await page.getByRole('button', { name: 'Spain and Portugal 2 weeks' }).click();
  const matchRequest = page.waitForRequest('**/v1/routes/match');

  await page.getByRole('button', { name: 'Find routes' }).click();

  expect((await matchRequest).postDataJSON().text).toBe(
    'Spain and Portugal 2 weeks winter honeymoon',
  );
});

test('a request outside Europe is explained', async ({ page, user }) => {
  await openApp(page, user);
  const parseResponse = page.waitForResponse('**/v1/requests/parse');
  await page.getByRole('textbox').fill('Osaka 3 nights');
  await parseResponse;

  await page.getByRole('button', { name: 'Find routes' }).click();

  await expect(page.getByText('Duru plans trips in Europe.')).toBeVisible();
});

test('the nearest trip comes first, with its countdown', async ({ page, user }) => {
  await user.createTrip({ title: 'Sooner', startDate: getFutureDate(20) });
  await user.createTrip({ title: 'Someday' });
  await user.createTrip({ title: 'Later', startDate: getFutureDate(90) });

  await openApp(page, user);

  await expect(page.getByTestId(/^trip-card-/)).toHaveCount(3);
  const cards = await page.getByTestId(/^trip-card-/).evaluateAll(elements =>
    elements.map(element => ({
      y: element.getBoundingClientRect().y,
      text: element.textContent,
    })),
  );
  expect(cards.sort((first, second) => first.y - second.y)[0].text).toMatch(/Sooner.*In \d+ days/);
});

test('a renamed trip reaches the server', async ({ page, user }) => {
  await user.createTrip();
  await openApp(page, user);

  await chooseTripOption(page, 'Spring trip', 'Rename');
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Our honeymoon');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => listServerTitles(user)).toEqual(['Our honeymoon']);
});

test('a trip duplicated offline syncs on reconnecting', async ({ page, context, user }) => {
  await user.createTrip();
  await openApp(page, user);
  await page.getByText('Spring trip').waitFor();
  await context.setOffline(true);

  await chooseTripOption(page, 'Spring trip', 'Duplicate');
  await expect(page.getByText('Spring trip (copy)')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => listServerTitles(user)).toEqual(['Spring trip', 'Spring trip (copy)']);
});

test('Undo restores a trip that the server has deleted', async ({ page, user }) => {
  const trip = await user.createTrip();
  await openApp(page, user);
  await chooseTripOption(page, 'Spring trip', 'Delete');
  await expect.poll(() => listServerTitles(user)).toEqual([]);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId(`trip-card-${trip.id}`)).toBeVisible();
});
