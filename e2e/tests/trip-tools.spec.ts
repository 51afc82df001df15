import { createId } from '@duru/core/ids';
import { addDays, getWeekdayIndex } from '@duru/core/time/dates';

import { expandDrawer, getButton, getFutureDate, openTrip, openTripTool } from '../support/actions';
import { expect, test } from '../support/fixtures';

const MONDAY = addDays(getFutureDate(120), -getWeekdayIndex(getFutureDate(120)));

function createTrip(user, cityId = 'paris') {
  return user.createTrip({ startDate: MONDAY, travellers: 2, stops: [{ cityId, nights: 3 }] });
}

async function openExpenseForm(page, amount) {
  await openTripTool(page, 'Shared costs');
  await getButton(page, 'Add an expense').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
}

test('adding the lodging from its finding clears the finding', async ({ page, user }) => {
  await openTrip(page, user, await createTrip(user), 'Route');
  await page.getByRole('button', { name: /^Trip check \d+ things/ }).click();

  await getButton(page, 'Add lodging: Paris').click();
  await page.getByRole('textbox').first().fill('Hotel');
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('finding-missingTicket').first()).toBeVisible();
  await expect(page.getByTestId('finding-missingBed')).toBeHidden();
});

test('one tap moves a museum from its closing day', async ({ page, user }) => {
  const trip = await createTrip(user);
  const item = { id: createId(), title: 'Louvre', placeId: 'paris.louvre-museum', day: 2 };
  await user.postEdits(trip.id, [{ type: 'addScheduleItem', item }]);
  await openTrip(page, user, trip);
  await openTripTool(page, 'Trip check');

  await page.getByRole('button', { name: /^Move to Wed/ }).click();

  await expect.poll(async () => (await user.getTrip(trip.id)).schedule[0].day).toBe(3);
});

test('ticking the UK ETA clears its finding', async ({ page, user }) => {
  await openTrip(page, user, await createTrip(user, 'london'));
  await openTripTool(page, 'Trip check');

  await page.getByRole('button', { name: /^Open checklist/ }).click();
  await page.getByRole('checkbox', { name: /^Get a UK ETA/ }).click();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('finding-missingBed')).toBeVisible();
  await expect(page.getByTestId('finding-ukEta')).toBeHidden();
});

test('an own packing item reaches the server', async ({ page, user }) => {
  const trip = await createTrip(user);
  await openTrip(page, user, trip);
  await openTripTool(page, 'Checklist');

  await page.getByRole('tab', { name: 'Packing' }).click();
  await page.getByRole('textbox', { name: 'Add something to pack' }).fill('Tripod');
  await getButton(page, 'Add').click();

  await expect
    .poll(async () => (await user.getTrip(trip.id)).checklist)
    .toMatchObject([{ kind: 'packing', title: 'Tripod' }]);
});

test('a phone that never fetched rates logs euros offline', async ({ page, user, context }) => {
  const trip = await createTrip(user);
  await page.route('**/v1/rates', route => route.abort());
  await openTrip(page, user, trip);
  await context.setOffline(true);

  await openExpenseForm(page, '€163.21');
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('spent-total')).toHaveText(/^\d{3},\d{3} won$/);
  await context.setOffline(false);
  await expect
    .poll(async () => (await user.getTrip(trip.id)).expenses)
    .toMatchObject([{ price: { amount: 163.21, currency: 'EUR' } }]);
});

test('shares that do not add up are not saved', async ({ page, user }) => {
  await openTrip(page, user, await createTrip(user));
  await openExpenseForm(page, '100000');
  await page.getByRole('tab', { name: 'By amount' }).click();
  await page.getByRole('textbox', { name: 'Traveller 1' }).fill('70000');

  await getButton(page, 'Save').click();

  await expect(page.getByText('The shares must add up to the amount.')).toBeVisible();
});

test('a split by amount is settled by one transfer', async ({ page, user }) => {
  await openTrip(page, user, await createTrip(user));
  await openExpenseForm(page, '100000');
  await page.getByRole('tab', { name: 'By amount' }).click();
  await page.getByRole('textbox', { name: 'Traveller 1' }).fill('70000');
  await page.getByRole('textbox', { name: 'Traveller 2' }).fill('30000');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Settle up' }).click();
  await expect(page.getByTestId('transfer')).toContainText(
    /Traveller 2 → Traveller 1\s*30,000 won/,
  );

  await page.getByRole('button', { name: /^Mark as sent/ }).click();

  await expect(page.getByText('Nobody owes anything.')).toBeVisible();
});

test('spending is shown against the budget', async ({ page, user }) => {
  await openTrip(page, user, await createTrip(user));
  await openExpenseForm(page, '100000');
  await getButton(page, 'Save').click();

  await getButton(page, 'Set budget').click();
  await page.getByRole('dialog').getByRole('textbox').fill('500만');
  await getButton(page, 'Save').click();

  await expect(page.getByText('4,900,000 won left of 5,000,000 won')).toBeVisible();
});

test('a paid price replaces the typical one in the true budget', async ({ page, user }) => {
  const trip = await createTrip(user);
  await user.post(`/v1/trips/${trip.id}/estimates`, { startDate: MONDAY, travellers: 2 });
  await openTrip(page, user, trip, 'Estimate');
  await expandDrawer(page);
  await page.getByRole('button', { name: /^True budget/ }).click();

  await page.getByRole('button', { name: /^Round-trip flights/ }).click();
  await page.getByRole('textbox', { name: 'Paid for everyone' }).fill('1234000');
  await getButton(page, 'Save').click();

  await expect(page.getByText('1,234,000 won', { exact: true })).toBeVisible();
});
