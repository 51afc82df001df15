import { readFile } from 'node:fs/promises';

import { createUser } from '../../dev/server/test-user';
import { captureScreen, openApp, openTab, renameTrip } from '../support/actions';
import { expect, test } from '../support/fixtures';

/** Protects `user` through the API, and returns the address. */
async function protectAccount(user, { mailCatcher }, email = `${user.accountId}@example.com`) {
  await user.post('/v1/recovery/codes', { email });
  await user.post('/v1/me/email', { email, code: mailCatcher.findLatestCode(email) });
  return email;
}

async function requestCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByText(`We sent a code to ${email}`).waitFor();
}

async function submitCode(page, code) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Confirm' }).click();
}

test('a new phone gets its trips back from Start, after one wrong code', async ({
  page,
  stack,
  user,
}) => {
  const trip = await user.createTrip();
  const email = await protectAccount(user, stack);
  await page.goto('/');
  await page.getByRole('button', { name: 'I already have trips' }).click();
  await requestCode(page, email);

  await submitCode(page, '0000 0000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await captureScreen(page, 'recovery-code');
  await submitCode(page, stack.mailCatcher.findLatestCode(email));

  await expect(page.getByTestId(`trip-card-${trip.id}`)).toBeVisible();
});

test("merging keeps the phone's unsent edits and signs the lost phone out", async ({
  page,
  stack,
  user,
}) => {
  const lostPhone = await createUser(stack.apiUrl);
  const oldTrip = await lostPhone.createTrip({ title: 'Old trip' });
  const email = await protectAccount(lostPhone, stack);
  const trip = await user.createTrip();
  await page.route('**/edits', route => route.abort());
  await openApp(page, user);
  await renameTrip(page, trip, 'Unsent title');

  await openTab(page, 'Me');
  await page.getByRole('button', { name: 'Protect my trips' }).click();
  await requestCode(page, email);
  await page.getByRole('checkbox', { name: 'Sign out my other phones' }).click();
  await submitCode(page, stack.mailCatcher.findLatestCode(email));
  await expect(page.getByText(`Protected with ${email}`)).toBeVisible();
  await page.unroute('**/edits');
  await page.reload();

  await expect(page.getByTestId(`trip-card-${oldTrip.id}`)).toBeVisible();
  await expect.poll(async () => (await user.getTrip(trip.id)).title).toBe('Unsent title');
  expect((await lostPhone.get('/v1/me')).status).toBe(401);
});

test('a phone learns its new account id after a merge that it did not see', async ({
  page,
  stack,
  user,
}) => {
  const protectedUser = await createUser(stack.apiUrl);
  await protectedUser.createTrip();
  const email = await protectAccount(protectedUser, stack);
  await protectAccount(user, stack, email);

  await openApp(page, user);

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('duru.credentials')))
    .toContain(protectedUser.accountId);
});

test('the chosen language survives a restart', async ({ page, user }) => {
  await openApp(page, user);
  await openTab(page, 'Me');

  await openTab(page, '한국어');
  await expect(page.getByText('내 여행 보호하기')).toBeVisible();
  await captureScreen(page, 'me-ko');
  await page.reload();

  await expect(page.getByRole('tab', { name: '내 정보' })).toBeVisible();
});

test('a deleted trip can be restored', async ({ page, user }) => {
  const trip = await user.createTrip();
  await user.delete(`/v1/trips/${trip.id}`);
  await openApp(page, user);
  await openTab(page, 'Me');

  await page.getByRole('button', { name: 'Recently deleted trips' }).click();
  await page.getByRole('button', { name: `Restore ${trip.title}` }).click();
  await expect(page.getByText('No deleted trips')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'Home');

  await expect(page.getByTestId(`trip-card-${trip.id}`)).toBeVisible();
});

test("the export is saved as a file with the user's trips", async ({ page, user }) => {
  const trip = await user.createTrip();
  await openApp(page, user);
  await openTab(page, 'Me');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export all my data' }).click();

  const { records } = JSON.parse(await readFile(await (await downloadEvent).path(), 'utf8'));
  expect(records.trips).toMatchObject([{ id: trip.id }]);
});

test('deleting the account leaves nothing for the next one', async ({ page, user }) => {
  const trip = await user.createTrip();
  await openApp(page, user);
  await page.getByTestId(`trip-card-${trip.id}`).waitFor();
  await openTab(page, 'Me');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByRole('button', { name: 'Start without signing in' }).click();

  await expect(page.getByText('No trips yet — describe one or draw a route')).toBeVisible();
  expect((await user.get('/v1/me')).status).toBe(401);
});
