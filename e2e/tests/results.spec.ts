import { countNights } from '@duru/core/trip/stop';

import { captureScreen, openApp } from '../support/actions';
import { expect, test } from '../support/fixtures';

const HONEYMOON_TEXT = 'Spain and Portugal 2 weeks winter honeymoon';

async function submitRequest(page, text) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('textbox').press('Enter');
}

async function openResults(page, user, text) {
  await openApp(page, user);
  await submitRequest(page, text);
}

const getCards = page => page.getByTestId('route-card');

test('acceptance check 2: a request gives routes of its length and countries', async ({
  page,
  user,
}) => {
  await openResults(page, user, HONEYMOON_TEXT);
  await expect(getCards(page).nth(2)).toBeVisible();
  for (const card of await getCards(page).all()) {
    await expect(card).toContainText('14 nights');
    await expect(card).toContainText(/Barcelona|Madrid|Seville/);
    await expect(card).toContainText(/Lisbon|Porto/);
  }
  await captureScreen(page, 'results-en');
});

test('choosing a route creates its trip and opens the estimate', async ({ page, user }) => {
  await openResults(page, user, HONEYMOON_TEXT);
  await page.getByRole('button', { name: 'Choose this route' }).first().click();
  await expect(page.getByRole('tab', { name: 'Estimate', selected: true })).toBeVisible();
  const listTrips = async () => (await user.get('/v1/trips')).body.trips;
  await expect
    .poll(listTrips)
    .toMatchObject([
      { title: 'Spain, Portugal honeymoon', tripType: 'honeymoon', season: 'winter' },
    ]);
  expect(countNights((await listTrips())[0].stops)).toBe(14);
});

test('an impossible request is explained, and its chips correct it', async ({ page, user }) => {
  await openResults(page, user, 'Italy 90 nights');
  await expect(page.getByText('A trip can have at most 60 nights.')).toBeVisible();
  await captureScreen(page, 'results-impossible');
  await page.getByRole('button', { name: 'Change 90 nights' }).click();
  await page.getByRole('radio', { name: '10 nights' }).click();
  await captureScreen(page, 'results-length');
  await page.getByRole('dialog').getByRole('button', { name: 'Find routes' }).click();
  await expect(getCards(page).first()).toContainText('10 nights');
});

test('Home reopens the last results', async ({ page, user }) => {
  await user.post('/v1/routes/match', { text: 'Paris 3 nights' });
  await openApp(page, user);
  await page.getByRole('button', { name: /Reopen your last results/ }).click();
  await expect(getCards(page).first()).toContainText('Just as you asked');
});

test('a second request needs a pack', async ({ page, user }) => {
  await user.post('/v1/routes/match', { text: 'Paris 3 nights' });
  await openResults(page, user, HONEYMOON_TEXT);
  await expect(page.getByRole('heading', { name: 'Self Pack', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('You have used your free route request')).toBeVisible();
});

test('a request needs a connection, and can be retried', async ({ page, user }) => {
  await page.route('**/v1/routes/match', route => route.abort(), { times: 1 });
  await openResults(page, user, HONEYMOON_TEXT);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getCards(page).first()).toBeVisible();
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR', viewport: { width: 320, height: 844 } });

  test('adding a country refines the routes', async ({ page, user }) => {
    await openResults(page, user, '프랑스 스위스 10박 12일 5월 신혼여행 예산 800만원');
    await page.getByRole('button', { name: '프랑스 바꾸기' }).click();
    await page.getByRole('button', { name: '여행지 추가' }).click();
    await page.getByLabel('나라나 도시 검색').fill('이탈');
    await page.getByRole('button', { name: '이탈리아', exact: true }).click();
    await captureScreen(page, 'results-places-ko');
    await page.getByRole('button', { name: '루트 다시 찾기' }).click();
    await expect(getCards(page).first()).toContainText(/로마|피렌체|베네치아|밀라노/);
    await captureScreen(page, 'results-ko');
  });
});

test.describe('when the daily cap is reached', () => {
  test('the screen says that the slots are full', async ({ page, user }) => {
    const json = { code: 'daily_cap', message: 'The daily cap is reached' };
    await page.route('**/v1/routes/match', route => route.fulfill({ status: 429, json }));
    await openResults(page, user, HONEYMOON_TEXT);
    await expect(
      page.getByText("Today's free slots are full — try tomorrow or use a pack"),
    ).toBeVisible();
  });
});
