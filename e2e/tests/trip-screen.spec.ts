import { captureScreen, expandDrawer, openTrip } from '../support/actions';
import { expect, test } from '../support/fixtures';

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
