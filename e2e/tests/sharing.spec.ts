import { createId } from '@duru/core/ids';

import { createUser } from '../../dev/server/test-user';
import {
  captureScreen,
  clickButton,
  expandDrawer,
  openApp,
  openTrip,
  openTripTool,
} from '../support/actions';
import { test as base, expect } from '../support/fixtures';
import { createPlannedTrip, LOUVRE } from '../support/planned-trip';

const ITEM_ID = createId();

const test = base.extend({
  trip: async ({ user }, use) =>
    use(await createPlannedTrip(user, { items: [{ ...LOUVRE, id: ITEM_ID, day: 1 }] })),
  companion: async ({ stack, user, trip }, use) => {
    const companion = await createUser(stack.apiUrl);
    await companion.joinTrip(user, trip.id);
    await use(companion);
  },
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

async function readSharedUrl(page) {
  await page.getByText('Copied to the clipboard').waitFor();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  return new URL(message.split('\n').at(-1));
}

async function renameItem(page, title) {
  await expandDrawer(page);
  await page.getByTestId('day-entry').getByRole('button', { name: LOUVRE.title }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('textbox').first().fill(title);
  await clickButton(page, 'Save');
}

test('a new phone opens an invite, and its schedule edit reaches the owner', async ({
  page,
  secondPage,
  user,
  trip,
}) => {
  await openTrip(page, user, trip, 'Days');
  await openTripTool(page, 'Share & members');
  await clickButton(page, 'Invite companions');
  const inviteUrl = await readSharedUrl(page);
  await clickButton(page, 'Back');

  await secondPage.goto(inviteUrl.pathname);
  await clickButton(secondPage, 'Start without signing in');
  await clickButton(secondPage, 'Join this trip');
  await secondPage.getByRole('tab', { name: 'Days', exact: true }).click();
  await renameItem(secondPage, 'Louvre at night');

  await expect(page.getByTestId('day-entry')).toContainText('Louvre at night');
});

test('a pasted message joins only after confirmation', async ({ page, stack, user, trip }) => {
  const { url } = await user.createLink(trip.id, { kind: 'edit' });
  await openApp(page, await createUser(stack.apiUrl));
  await clickButton(page, 'Join a trip');
  await page.getByRole('textbox', { name: 'Invite link or code' }).fill(`같이 가자!\n${url} ㅎㅎ`);
  await clickButton(page, 'Continue');
  await page.getByRole('textbox', { name: /^Nickname/ }).fill('Minji');
  expect((await user.getTrip(trip.id)).members).toHaveLength(1);
  await captureScreen(page, 'join');

  await clickButton(page, 'Join this trip');

  await expect.poll(async () => (await user.getTrip(trip.id)).members[1]?.nickname).toBe('Minji');
});

test('a revoked estimate link is no longer available', async ({ page, secondPage, user, trip }) => {
  await user.post(`/v1/trips/${trip.id}/estimates`, { startDate: trip.startDate, travellers: 2 });
  await openTrip(page, user, trip, 'Estimate');
  await expandDrawer(page);
  await captureScreen(page, 'estimate-share');
  await clickButton(page, 'Share');
  await secondPage.goto((await readSharedUrl(page)).href);
  await expect(secondPage.getByRole('heading', { name: 'Total' })).toBeVisible();

  await clickButton(page, 'Show more of the map');
  await openTripTool(page, 'Share & members');
  await page.getByTestId('link-estimate').waitFor();
  await captureScreen(page, 'share');
  await clickButton(page.getByTestId('link-estimate'), 'Revoke');
  await clickButton(page.getByRole('dialog'), 'Revoke');
  await expect(page.getByTestId('link-estimate')).toHaveCount(0);

  await secondPage.reload();
  await expect(secondPage.getByRole('heading')).toHaveText('This link is no longer available');
});

test('a removed member sees why the trip is gone, with the unsent edit', async ({
  page,
  secondPage,
  user,
  companion,
  trip,
}) => {
  await openTrip(secondPage, companion, trip, 'Days');
  await secondPage.context().setOffline(true);
  await renameItem(secondPage, 'Louvre at night');

  await openTrip(page, user, trip);
  await openTripTool(page, 'Share & members');
  await clickButton(page, 'Remove Companion 1');
  await clickButton(page.getByRole('dialog'), 'Remove');
  await expect(page.getByText('Companion 1')).toHaveCount(0);
  await secondPage.context().setOffline(false);

  await clickButton(secondPage, 'Back to Home');
  await expect(secondPage.getByText('You are no longer a member of “Spring trip”.')).toBeVisible();
  await expect(secondPage.getByText('Louvre at night')).toBeVisible();
  await captureScreen(secondPage, 'removed');
});

test('an offline edit is marked as waiting, and shown if it is refused', async ({
  page,
  user,
  companion,
  trip,
}) => {
  await openTrip(page, user, trip, 'Days');
  await page.context().setOffline(true);
  await renameItem(page, 'Louvre at night');
  await clickButton(page, 'Show more of the map');
  await expect(page.getByText('1 waiting to sync')).toBeVisible();
  await captureScreen(page, 'waiting');

  await companion.postEdits(trip.id, [{ type: 'removeScheduleItem', itemId: ITEM_ID }]);
  await page.context().setOffline(false);

  await expect(page.getByText('1 waiting to sync')).toHaveCount(0, { timeout: 40_000 });
  await captureScreen(page, 'rejected');
  await clickButton(page, 'Details');
  await expect(page.getByRole('dialog')).toContainText(
    /Louvre Museum · Louvre at night.*That is no longer in the trip/,
  );
});

test('a companion leaves the trip', async ({ page, user, companion, trip }) => {
  await openTrip(page, companion, trip);
  await openTripTool(page, 'Share & members');
  await page.getByRole('button', { name: 'Leave this trip' }).click();
  await clickButton(page.getByRole('dialog'), 'Leave');

  await expect(page.getByText('No trips yet')).toBeVisible();
  expect((await user.getTrip(trip.id)).members).toHaveLength(1);
});
