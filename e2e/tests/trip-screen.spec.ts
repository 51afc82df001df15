import {
  captureScreen,
  clickButton,
  expandDrawer,
  openApp,
  openTab,
  openTrip,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createPlannedTrip, LOUVRE } from '../support/planned-trip';

/** Waits until the app has mounted `text` out of view. */
function waitForPreload(page, text) {
  return page
    .locator(`text=${text}`)
    .filter({ visible: false })
    .first()
    .waitFor({ state: 'attached' });
}

test('a trip opens on its Route panel', async ({ page, user }) => {
  await openTrip(page, user, await user.createTrip());

  await expect(page.getByRole('tab', { name: 'Route', selected: true })).toBeVisible();
  await captureScreen(page, 'trip');
});

test('the grip expands the drawer without dragging', async ({ page, user }) => {
  await openTrip(page, user, await user.createTrip());

  await expandDrawer(page);

  const { y } = await page.getByRole('tab', { name: 'Route' }).boundingBox();
  expect(y).toBeLessThan(150);
});

test('the tools sheet lists every trip tool', async ({ page, user }) => {
  await openTrip(page, user, await user.createTrip());

  await page.getByRole('button', { name: 'Trip tools' }).click();

  await expect(page.getByRole('dialog').getByRole('button')).toContainText([
    'Assistant',
    'Trip check',
    'Share & members',
    'Passes',
    'Guidebook',
    'Shared costs',
    'Checklist',
    'Export',
  ]);
  await captureScreen(page, 'trip-tools');
});

test.describe('preloading', () => {
  test('another trip opens in place of the preloaded one', async ({ page, user }) => {
    await createPlannedTrip(user);
    const otherTrip = await user.createTrip({ stops: [{ cityId: 'prague', nights: 3 }] });
    await openApp(page, user);
    await waitForPreload(page, 'Edit route');

    await page.getByTestId(`trip-card-${otherTrip.id}`).click();

    await expect(page.getByTestId('timeline-stop')).toHaveText([/Prague/]);
  });

  test('the preloaded estimate form follows a change to the trip', async ({ page, user }) => {
    const trip = await user.createTrip();
    await openTrip(page, user, trip);
    await waitForPreload(page, 'Your first estimate');

    await user.postEdits(trip.id, [{ type: 'updateTrip', changes: { travellers: 7 } }]);
    await page.getByText('7 travellers').waitFor();
    await openTab(page, 'Estimate');

    await expect(page.getByText('7', { exact: true })).toBeVisible();
  });

  test('the preloaded guide opens on the place that is asked for', async ({ page, user }) => {
    const trip = await createPlannedTrip(user, { items: [{ ...LOUVRE, day: 1 }] });
    await openTrip(page, user, trip, 'Days');
    await waitForPreload(page, 'Sparkles for five minutes');

    await page.getByTestId('day-entry').getByRole('button').click();
    await clickButton(page, 'Hours and admission');

    await expect(page.getByRole('heading', { name: 'Louvre Museum' })).toBeVisible();
  });
});
