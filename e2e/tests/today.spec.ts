import { captureScreen } from '../support/actions';
import { HOTEL, openToday, setParisTime } from '../support/current-trip';
import { expect, test } from '../support/fixtures';

test("Today shows now and next, both clocks, the rate and tonight's lodging", async ({
  page,
  user,
}) => {
  await openToday(page, user);

  await expect(page.getByTestId('now-and-next')).toHaveText(
    /NowLouvre MuseumNext · 14:00.*Eiffel Tower/,
  );
  await expect(page.getByTestId('day-fact')).toHaveText([
    /Paris10:0\d/,
    /Korea17:0\d/,
    /EUR 11,\d{3} wonas of \d+ \w+/,
  ]);
  await captureScreen(page, 'today');
  await page.getByTestId('tonight').click();
  await expect(page.getByRole('dialog')).toContainText(HOTEL.address);
  await expect(page.getByRole('dialog')).toContainText(HOTEL.confirmationCode);
});

test('the day rolls over at midnight in Paris, not in Seoul', async ({ page, user }) => {
  await openToday(page, user);

  await setParisTime(page, 2, '20:10');
  await expect(page.getByTestId('now-and-next')).toHaveText('NowSeine cruise');
  await setParisTime(page, 3, '00:00');
  await expect(page.getByText(/^Today · Day 3/)).toBeVisible();
});

test('other days are a swipe or a tap away', async ({ page, user }) => {
  await openToday(page, user);
  await page.getByTestId('now-and-next').hover();
  const { y } = await page.getByTestId('now-and-next').boundingBox();

  await page.mouse.move(320, y + 20);
  await page.mouse.down();
  await page.mouse.move(80, y + 25, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByText(/^Day 3 · /)).toBeVisible();
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(page.getByRole('heading', { name: 'Paris → Interlaken' })).toBeVisible();
  await page.getByRole('button', { name: 'Back to today' }).click();
  await expect(page.getByText(/^Today · Day 2/)).toBeVisible();
});

test('Today counts down to the next trip, and can switch to another', async ({ page, user }) => {
  await user.createTrip({ title: 'Some day' });
  await openToday(page, user, -11);

  await expect(page.getByText('12 days to go')).toBeVisible();
  await page.getByRole('button', { name: 'Switch trip' }).click();
  await page.getByRole('radio', { name: /Some day/ }).click();
  await expect(page.getByRole('button', { name: 'Set a start date' })).toBeVisible();
});

test('a finished trip says so', async ({ page, user }) => {
  await openToday(page, user, 11);

  await expect(page.getByText('Welcome home')).toBeVisible();
});
