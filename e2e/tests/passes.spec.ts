import { expandDrawer, getFutureDate, openTrip, openTripTool } from '../support/actions';
import { expect, test } from '../support/fixtures';

const LONG_RAIL_ROUTE = ['london', 'amsterdam', 'paris', 'zermatt', 'munich'];
const START_DATE = getFutureDate(2);

async function createTrip(user, cityIds) {
  await user.buyPack('self');
  return user.createTrip({
    startDate: START_DATE,
    travellers: 2,
    stops: cityIds.map(cityId => ({ cityId, nights: 2 })),
  });
}

async function openPasses(page, user, cityIds) {
  await openTrip(page, user, await createTrip(user, cityIds));
  await openTripTool(page, 'Passes');
}

test('acceptance 7: rail legs above the pass price show what the pass saves', async ({
  page,
  user,
}) => {
  await openPasses(page, user, LONG_RAIL_ROUTE);

  await expect(page.getByTestId('pass-plan-eurail-flex-4')).toContainText(
    /Pass saves [\d,]+ won.*Compulsory seat reservations.*Net saving/,
  );
});

test('ticking mountain railways changes the recommendation', async ({ page, user }) => {
  await openPasses(page, user, ['lucerne', 'interlaken']);
  await expect(page.getByTestId('pass-recommendation')).toContainText('Separate tickets');

  await page.getByRole('button', { name: 'Swiss mountain railways' }).click();
  await page.getByRole('checkbox', { name: 'Jungfraujoch' }).click();
  await page.getByRole('checkbox', { name: 'Rigi' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('pass-recommendation')).toContainText('Swiss Half Fare Card');
});

test('a free child halves the pass price for two', async ({ page, user }) => {
  await openPasses(page, user, ['rome', 'florence']);
  const readPassPrice = async () => {
    const text = await page.getByTestId('pass-plan-eurail-flex-4').textContent();
    return Number(/Pass price([\d,]+)/.exec(text)[1].replaceAll(',', ''));
  };
  const priceForAdults = await readPassPrice();

  await page.getByRole('button', { name: "Travellers' ages" }).click();
  await page.getByLabel('Traveller 2').fill('8');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect.poll(readPassPrice).toBeCloseTo(priceForAdults / 2, -3);
});

test("a pass that pays is among the estimate's cheaper ways", async ({ page, user }) => {
  const trip = await createTrip(user, LONG_RAIL_ROUTE);
  await user.post(`/v1/trips/${trip.id}/estimates`, { startDate: START_DATE, travellers: 2 });
  await openTrip(page, user, trip, 'Estimate');
  await expandDrawer(page);

  await page.getByRole('button', { name: 'Cheaper ways' }).click();
  await page.getByTestId('pass-way').getByRole('button', { name: 'Details' }).click();

  await expect(page.getByTestId('pass-recommendation')).toContainText(
    'Eurail (Interrail) Global Pass',
  );
});
