import { createId } from '@duru/core/ids';

import { captureScreen, expandDrawer, getFutureDate, openTrip } from '../support/actions';
import { expect, test } from '../support/fixtures';

const PARIS_ITEMS = [
  { title: 'Arc de Triomphe', titleKo: '개선문', lat: 48.8738, lon: 2.295 },
  { title: 'Louvre', titleKo: '루브르 박물관', lat: 48.8611, lon: 2.3364 },
  { title: 'Palais-Royal', titleKo: '팔레 루아얄', lat: 48.865, lon: 2.3378 },
];

/** Opens day 1 of a trip to `cityId` that has `items` and, if given, that night's `lodging`. */
async function openDay(page, user, { cityId = 'paris', items = PARIS_ITEMS, lodging } = {}) {
  const startDate = getFutureDate(60);
  const trip = await user.createTrip({ startDate, stops: [{ cityId, nights: 3 }] });
  const edits = items.map(item => ({
    type: 'addScheduleItem',
    item: { id: createId(), day: 1, ...item },
  }));
  if (lodging) {
    const times = { startAt: `${startDate}T20:00:00Z`, timeZone: 'Europe/Paris' };
    edits.push({
      type: 'addBooking',
      booking: { id: createId(), type: 'lodging', ...times, ...lodging },
    });
  }
  await user.postEdits(trip.id, edits);
  await openTrip(page, user, trip, 'Days');
  return trip;
}

const getLineOneButton = page =>
  page.getByRole('button', { name: /^Directions: Metro 1, \d+ min/ });

test('line chips in Paris open into steps', async ({ page, user }) => {
  await openDay(page, user);

  await getLineOneButton(page).click();

  await expect(page.getByText('towards Château de Vincennes')).toBeVisible();
  await expect(page.getByText(/6 stops/)).toBeVisible();
  await captureScreen(page, 'transit-steps');
});

test("a ride's chip has its line's colour", async ({ page, user }) => {
  await openDay(page, user);

  await expect(page.getByTestId('line-chip')).toHaveCSS('background-color', 'rgb(255, 190, 0)');
});

test('a short hop is a walk', async ({ page, user }) => {
  await openDay(page, user);

  await expect(page.getByText(/^Walk 7 min/)).toBeVisible();
});

test("directions lead from and to the night's lodging", async ({ page, user }) => {
  await openDay(page, user, { lodging: { title: 'Hotel', lat: 48.8422, lon: 2.3219 } });
  await expandDrawer(page);

  await expect(page.getByRole('button', { name: /^Directions:/ })).toHaveCount(3);
  await captureScreen(page, 'transit-lodging');
});

test('directions survive a restart without the server', async ({ page, user }) => {
  const trip = await openDay(page, user);
  await getLineOneButton(page).waitFor();

  await page.route('**/v1/**', route => route.abort());
  await openTrip(page, user, trip, 'Days');

  await expect(getLineOneButton(page)).toBeVisible();
});

test('a day edited offline keeps its other directions after a restart', async ({ page, user }) => {
  const trip = await openDay(page, user);
  await getLineOneButton(page).waitFor();
  await page.route('**/v1/**', route => route.abort());
  await expandDrawer(page);
  await page
    .getByTestId('day-entry')
    .getByRole('button', { name: /Palais-Royal/ })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Remove/ })
    .click();
  await expect(page.getByTestId('day-entry')).toHaveCount(2);

  await openTrip(page, user, trip, 'Days');

  await expect(getLineOneButton(page)).toBeVisible();
});

test('a city without a network shows a labelled straight line', async ({ page, user }) => {
  const items = [
    { title: 'Market square', lat: 47.562, lon: 13.649 },
    { title: 'Salt mine funicular', lat: 47.556, lon: 13.645 },
  ];
  const directionsResponse = page.waitForResponse('**/v1/directions');
  await openDay(page, user, { cityId: 'hallstatt', items });
  await directionsResponse;

  await expect(page.getByText('730 m in a straight line')).toBeVisible();
});

test("the guide shows a city's fares without a pack", async ({ page, user }) => {
  await openDay(page, user, { items: PARIS_ITEMS.slice(0, 1) });

  await page.getByRole('button', { name: 'Paris guide' }).click();
  await page.getByRole('tab', { name: 'Around' }).click();

  await expect(page.getByText('Pass · Monday to Sunday · 2026 fare, checked')).toBeVisible();
  await captureScreen(page, 'getting-around');
});
