import { createId } from '@duru/core/ids';

import { captureScreen, openApp, openTrip } from '../support/actions';
import { expect, test } from '../support/fixtures';

const PLACES = [
  { title: 'Louvre', lat: 48.861, lon: 2.336 },
  { title: 'Orsay', lat: 48.86, lon: 2.327 },
];

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getMarker(page, name) {
  return page.getByTestId('map').getByLabel(name, { exact: true }).filter({ visible: true });
}

/** Drags two fingers through the positions that `getTouchPoints` gives for steps 0 to 20. */
async function dragTwoFingers(page, getTouchPoints) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openParisDay(page, user) {
  const trip = await user.createTrip();
  await user.postEdits(
    trip.id,
    PLACES.map(place => ({ type: 'addScheduleItem', item: { id: createId(), day: 1, ...place } })),
  );
  await openTrip(page, user, trip, 'Days');
}

async function openPreview(page, user) {
  await openParisDay(page, user);
  await page.getByRole('button', { name: '3D preview' }).click();
}

test.describe('gestures', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ page, user }) => {
    await openTrip(page, user, await user.createTrip());
    await expect(page.getByTestId('map-scale')).toHaveText('200 km');
  });

  test('dragging pans the map', async ({ page }) => {
    const start = await getCenter(getMarker(page, 'Paris'));

    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + 120, start.y, { steps: 12 });
    await page.mouse.up();

    await expect
      .poll(async () => (await getCenter(getMarker(page, 'Paris'))).x)
      .toBeGreaterThan(start.x + 80);
  });

  test('pinching zooms in', async ({ page }) => {
    await dragTwoFingers(page, step => [
      { x: 160 - step * 6, y: 220 },
      { x: 200 + step * 6, y: 220 },
    ]);

    await expect(page.getByTestId('map-scale')).toHaveText(/^[25]0 km$/);
  });

  test('dragging two fingers up tilts the map', async ({ page }) => {
    await dragTwoFingers(page, step => [
      { x: 100, y: 300 - step * 8 },
      { x: 240, y: 300 - step * 8 },
    ]);

    const getHorizonHeight = async () =>
      (await page.getByTestId('map-fade-top').boundingBox()).height;
    await expect.poll(getHorizonHeight).toBeGreaterThan(150);
    await captureScreen(page, 'map-tilted');
  });
});

test('tapping a cluster zooms in', async ({ page, user }) => {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Studio' }).click();
  const getScaleKm = async () => parseInt(await page.getByTestId('map-scale').textContent());
  const initialScaleKm = await getScaleKm();

  await page
    .getByRole('button', { name: /^\d\d places around/ })
    .last()
    .click();

  await expect.poll(getScaleKm).toBeLessThan(initialScaleKm);
});

test('"You are here" shows when location is allowed', async ({ page, context, user }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.858, longitude: 2.34 });
  await openParisDay(page, user);

  await page.getByRole('button', { name: 'Show my location' }).click();

  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
});

test('the map keeps working when location is refused', async ({ page, user }) => {
  await openParisDay(page, user);

  await page.getByRole('button', { name: 'Show my location' }).click();

  await expect(page.getByText('The map works without it.')).toBeVisible();
  await expect(getMarker(page, 'Louvre')).toBeInViewport();
});

test('with reduced motion, the 3D preview waits and steps on request', async ({ page, user }) => {
  await openPreview(page, user);
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Next place' }).click();

  await expect(page.getByRole('heading', { name: 'Orsay' })).toBeVisible();
  await expect
    .poll(async () => Math.round((await getCenter(getMarker(page, 'Orsay'))).x))
    .toBe(page.viewportSize().width / 2);
  await captureScreen(page, 'day-preview');
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the 3D preview plays to the last item by itself', async ({ page, user }) => {
    await openPreview(page, user);

    await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Orsay' })).toBeVisible();
  });
});
