import { createId } from '@duru/core/ids';

import {
  captureScreen,
  clickButton,
  expandDrawer,
  fillDateTimeField,
  getFutureDate,
  openApp,
  openTrip,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

const expectStops = (page, cityNames) =>
  expect(page.getByTestId('stop-row')).toHaveText(cityNames.map(name => new RegExp(name)));
const listRoute = trip => trip?.stops.map(stop => `${stop.cityId} ${stop.nights}`);
const pollSavedRoute = user =>
  expect.poll(async () => listRoute((await user.get('/v1/trips')).body.trips[0]));

async function addCities(page, queries) {
  for (const query of queries) {
    await clickButton(page, 'Add a city');
    await page.getByRole('textbox', { name: 'Search cities' }).fill(query);
    await page.getByRole('dialog').getByRole('button').filter({ hasText: /\w/ }).first().click();
  }
}

async function openStudio(page, user) {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Studio' }).click();
}

test('three tapped cities with 3, 2 and 4 nights are saved as a trip', async ({ page, user }) => {
  await openStudio(page, user);

  for (const cityId of ['london', 'paris', 'rome']) {
    await page.getByTestId(`map-marker-${cityId}`).click();
  }
  for (const [city, nights] of [
    ['London', 3],
    ['Paris', 2],
    ['Rome', 4],
  ]) {
    const row = page.getByTestId('stop-row').filter({ hasText: city });
    const difference = nights - parseInt(await row.getByText(/\d nights?/).innerText(), 10);
    for (let step = 0; step < Math.abs(difference); step++) {
      await clickButton(page, `${difference > 0 ? 'Increase' : 'Decrease'} nights in ${city}`);
    }
  }
  await expect(page.getByRole('heading', { name: '3 stops · 9 nights' })).toBeVisible();
  await captureScreen(page, 'studio');
  await clickButton(page, 'Save');

  await expect(page.getByTestId('timeline-stop')).toHaveCount(3);
  await pollSavedRoute(user).toEqual(['london 3', 'paris 2', 'rome 4']);
});

test('a suggestion shows its basis and is appended with its travel time', async ({
  page,
  user,
}) => {
  await openStudio(page, user);
  await addCities(page, ['로마']);

  const nextStops = page.getByRole('group', { name: 'Next stops' });
  await expect(nextStops).toContainText(/\d+ Duru routes/);
  await nextStops.getByRole('button', { name: /Florence · \d+%/ }).click();

  await expectStops(page, ['Rome.*Train · 1h', 'Florence']);
});

test('the draft survives a restart', async ({ page, user }) => {
  await openStudio(page, user);
  await addCities(page, ['ㅍㄹ', 'Nice']);
  await expectStops(page, ['Paris.*Direct', 'Nice']);

  await openStudio(page, user);

  await expectStops(page, ['Paris', 'Nice']);
});

test('a route drawn and saved offline reaches the server later', async ({
  page,
  context,
  user,
}) => {
  await openStudio(page, user);
  await context.setOffline(true);

  await addCities(page, ['Paris']);
  await clickButton(page, 'Save');
  await expect(page.getByTestId('timeline-stop')).toContainText('Paris');
  await context.setOffline(false);

  await pollSavedRoute(user).toEqual(['paris 4']);
});

test('Best order shows the time saved and can be undone', async ({ page, user }) => {
  await openStudio(page, user);
  await addCities(page, ['Rome', 'Venice', 'Florence']);
  await expandDrawer(page);

  await clickButton(page, 'Best order');
  await page.getByRole('checkbox', { name: 'Start in Rome' }).click();
  await expect(page.getByText(/^Saves \d+h/)).toBeVisible();
  await clickButton(page, 'Use this order');
  await expectStops(page, ['Rome', 'Florence', 'Venice']);

  await clickButton(page, 'Undo');
  await expectStops(page, ['Rome', 'Venice', 'Florence']);
});

test('stops are reordered by dragging and by buttons', async ({ page, user }) => {
  await openTrip(page, user, await user.createTrip());
  await clickButton(page, 'Edit route');
  await page.getByRole('group', { name: 'Next stops' }).waitFor();
  await expandDrawer(page);

  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = await handles.last().boundingBox();
  const getRowWidth = async () => (await page.getByTestId('stop-row').first().boundingBox()).width;
  const restingWidth = await getRowWidth();
  await page.mouse.down();
  // The row grows once the drag has started.
  await expect.poll(getRowWidth).toBeGreaterThan(restingWidth);
  await page.mouse.move(target.x + 20, target.y + 50, { steps: 20 });
  await page.mouse.up();
  await expectStops(page, ['Interlaken', 'Rome', 'Paris']);

  await page.getByRole('button', { name: /^Paris: move/ }).click();
  await clickButton(page, 'Move earlier');
  await expectStops(page, ['Interlaken', 'Paris', 'Rome']);
});

test('the 60-night limit is explained', async ({ page, user }) => {
  const stops = ['paris', 'nice', 'milan', 'rome', 'naples'].map(cityId => ({
    cityId,
    nights: 12,
  }));
  await openTrip(page, user, await user.createTrip({ stops }));
  await clickButton(page, 'Edit route');

  await clickButton(page, 'Increase nights in Paris');

  await expect(page.getByText('A trip can have at most 60 nights.')).toBeVisible();
});

test("saving a route keeps a companion's change", async ({ page, user }) => {
  const trip = await user.createTrip();
  await openTrip(page, user, trip);
  await clickButton(page, 'Edit route');
  await clickButton(page, 'Remove Paris');
  const steps = [{ type: 'setStopNights', stopId: trip.stops[2].id, nights: 7 }];
  await user.postEdits(trip.id, [{ type: 'changeRoute', steps }]);

  await clickButton(page, 'Save');

  await pollSavedRoute(user).toEqual(['interlaken 2', 'rome 7']);
});

test('a new start date first shows what will move', async ({ page, user }) => {
  const trip = await user.createTrip({ startDate: getFutureDate(60) });
  const booking = {
    id: createId(),
    type: 'ticket',
    title: 'Louvre',
    status: 'booked',
    startAt: `${getFutureDate(61)}T10:00:00Z`,
    timeZone: 'Europe/Paris',
  };
  await user.postEdits(trip.id, [
    { type: 'addScheduleItem', item: { id: createId(), day: 2, title: 'Picnic' } },
    { type: 'addBooking', booking },
  ]);
  await openTrip(page, user, trip);

  await page.getByRole('button', { name: /^Edit trip details/ }).click();
  await fillDateTimeField(page, 'Start date', getFutureDate(70));
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    /1 booking keeps its date.*Louvre.*1 plan moves.*Picnic/,
  );
  await captureScreen(page, 'what-will-move');
  await clickButton(page, 'Apply the change');

  await expect
    .poll(() => user.getTrip(trip.id))
    .toMatchObject({ startDate: getFutureDate(70), bookings: [{ needsReview: true }] });
});
