import { addDays } from '@duru/core/time/dates';

import {
  captureScreen,
  expandDrawer,
  fillDateTimeField,
  getFutureDate,
  openTrip,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

const REQUEST = { startDate: getFutureDate(120), travellers: 2 };
const LISBON = { stops: [{ cityId: 'lisbon', nights: 3 }] };

async function openEstimate(page, user, tripFields = {}) {
  const trip = await user.createTrip({ ...REQUEST, ...tripFields });
  const { estimate } = (await user.post(`/v1/trips/${trip.id}/estimates`, REQUEST)).body;
  await openTrip(page, user, trip, 'Estimate');
  await page.getByTestId('estimate-total').waitFor();
  await expandDrawer(page);
  return { trip, estimate };
}

function createTestWithProviders(flightProvider: string, lodgingProvider: string) {
  const environment = {
    DEV_FLIGHT_PROVIDER: flightProvider,
    DEV_LODGING_PROVIDER: lodgingProvider,
  };
  return test.extend({ serverEnvironment: [environment, { scope: 'worker' }] });
}

const fixedPriceTest = createTestWithProviders('fixed', 'fixed');
const failingFlightsTest = createTestWithProviders('failing', 'fixed');

test.describe('with fixed prices', () => {
  // In one worker, these tests share one stack.
  test.describe.configure({ mode: 'default' });

  fixedPriceTest('two travellers and three nights total 2,300,000 won', async ({ page, user }) => {
    await openTrip(page, user, await user.createTrip({ ...LISBON, travellers: 2 }), 'Estimate');
    await fillDateTimeField(page, 'Start date', REQUEST.startDate);

    await page.getByRole('button', { name: 'Get estimate' }).click();

    await expect(page.getByTestId('estimate-total')).toHaveText('2,300,000 won');
  });

  fixedPriceTest('a choice changes the total before the server answers', async ({ page, user }) => {
    await openEstimate(page, user, LISBON);
    await page.route('**/choices', () => {});

    await page.getByRole('radio', { name: /Test Air B/ }).click();

    await expect(page.getByTestId('estimate-total')).toHaveText('2,700,000 won');
  });
});

failingFlightsTest(
  'a failed provider gives a partial total and a retry',
  async ({ page, user }) => {
    await openEstimate(page, user, LISBON);

    await page.getByRole('button', { name: 'Unavailable — retry' }).click();

    await expect(page.getByText('Still no prices')).toBeVisible();
    await expect(page.getByText('Partial total')).toBeVisible();
    await captureScreen(page, 'estimate-partial');
  },
);

test('resending after a lost answer uses only the free estimate', async ({ page, user }) => {
  await openTrip(page, user, await user.createTrip(), 'Estimate');
  await page.route('**/estimates', route => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Get estimate' }).click();
  await expect(page.getByText('Needs connection')).toBeVisible();

  await page.getByRole('button', { name: 'Get estimate' }).click();

  await expect(page.getByTestId('estimate-total')).toBeVisible();
});

test('a second estimate without a pack opens Packs', async ({ page, user }) => {
  await openEstimate(page, user);

  await page.getByRole('button', { name: /Change date or party/ }).click();
  await page.getByRole('button', { name: 'Get estimate' }).click();

  await expect(page.getByRole('heading', { name: 'Packs', exact: true })).toBeVisible();
});

test('an added lodging appears in Bookings between the two flights', async ({ page, user }) => {
  const { trip, estimate } = await openEstimate(page, user, LISBON);

  for (const testId of ['flight-option', 'lodging-option']) {
    await page.getByTestId(testId).first().getByRole('button', { name: 'Add to bookings' }).click();
  }
  await page.getByRole('tab', { name: 'Bookings' }).click();

  const { name } = estimate.lodgings[trip.stops[0].id][0];
  await expect(
    page
      .getByText(/ICN → LIS|LIS → ICN/)
      .or(page.getByText(name))
      .filter({ visible: true }),
  ).toContainText(['ICN → LIS', name, 'LIS → ICN']);
});

test('a date from the price calendar moves the trip and its estimate', async ({ page, user }) => {
  const { trip } = await openEstimate(page, user);
  await page.getByRole('button', { name: /Cheaper ways/ }).click();

  await page.getByRole('dialog').getByRole('radio').last().click();
  await page
    .getByRole('button', { name: /^Apply/ })
    .last()
    .click();

  await expect(page.getByText('Estimate updated')).toBeVisible();
  await expect(page.getByText('Out of date')).toBeHidden();
  await expect
    .poll(async () => (await user.getTrip(trip.id)).startDate)
    .toBe(addDays(REQUEST.startDate, 14));
});

test('changing the route marks the estimate out of date', async ({ page, user }) => {
  const trip = await user.createTrip(REQUEST);
  await user.post(`/v1/trips/${trip.id}/estimates`, REQUEST);
  const step = { type: 'removeStop', stopId: trip.stops[1].id };
  await user.postEdits(trip.id, [{ type: 'changeRoute', steps: [step] }]);

  await openTrip(page, user, trip, 'Estimate');

  await expect(page.getByText('Out of date')).toBeVisible();
  await captureScreen(page, 'estimate-out-of-date');
});

test('the estimate is readable after a restart without the server', async ({ page, user }) => {
  const { trip, estimate } = await openEstimate(page, user);
  await page.route('**/v1/**', route => route.abort());

  await openTrip(page, user, trip, 'Estimate');

  await expect(page.getByTestId('estimate-total')).toContainText(
    estimate.totalKrw.toLocaleString('en'),
  );
});

test('a flight that leaves no time for its transfer has a warning', async ({ page, user }) => {
  await openEstimate(page, user, { stops: [{ cityId: 'isle-of-skye', nights: 3 }] });

  await expect(page.getByText(/^(Lands late|Leaves early): .*Isle of Skye/).first()).toBeVisible();
});
