import { readFile } from 'node:fs/promises';

import {
  captureScreen,
  expandDrawer,
  fillDateTimeField,
  getButton,
  openTab,
  openTripTool,
} from '../support/actions';
import { setParisTime } from '../support/current-trip';
import { expect, test } from '../support/fixtures';
import { getTripDate } from '../support/planned-trip';

// Each journey starts at first launch and uses only the screens. None assumes a particular route.

const LABELS = {
  en: {
    start: 'Start without signing in',
    chooseRoute: 'Choose this route',
    startDate: 'Start date',
    getEstimate: 'Get estimate',
    today: 'Today',
  },
  ko: {
    start: '로그인 없이 시작하기',
    chooseRoute: '이 루트로 할게요',
    startDate: '시작일',
    getEstimate: '견적 받기',
    today: '오늘',
  },
};

/** It covers starting the server's PDF worker and the app's PDF viewer. */
const GUIDEBOOK_TIMEOUT_MS = 60_000;

test.describe.configure({ timeout: 240_000 });

async function requestRoutes(page, labels, text) {
  await page.goto('/');
  await getButton(page, labels.start).click();
  await page.getByRole('textbox').fill(text);
  await page.getByRole('textbox').press('Enter');
  return page.getByTestId('route-card').first();
}

async function priceRoute(page, labels, routeCard) {
  await getButton(routeCard, labels.chooseRoute).click();
  await fillDateTimeField(page, labels.startDate, getTripDate(1));
  await getButton(page, labels.getEstimate).click();
  await page.getByTestId('estimate-total').waitFor();
  await expandDrawer(page);
}

async function readKrw(locator) {
  return Number((await locator.textContent()).replace(/\D/g, ''));
}

const readTotalKrw = page => readKrw(page.getByTestId('estimate-total'));

/** Applies the first cheaper way, and checks that the total falls by its stated saving. */
async function applyBestWay(page) {
  const previousTotalKrw = await readTotalKrw(page);
  await getButton(page, /^Cheaper ways/).click();
  const savingKrw = await readKrw(page.getByText(/^Saves /).first());
  await captureScreen(page, 'backpack-ways');
  await getButton(page, /^Apply: /)
    .first()
    .click();
  await expect.poll(() => readTotalKrw(page)).toBe(previousTotalKrw - savingKrw);
}

/** During a trip, the app opens on Today. */
async function relaunchOnDay(page, labels, day) {
  await setParisTime(page, day, '08:00');
  await page.goto('/');
  await expect(page.getByText(new RegExp(`^${labels.today} · `))).toBeInViewport();
}

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('Paris, Switzerland and Italy in 12 days for two', async ({ page }) => {
    await test.step('get a route and its estimate', async () => {
      const routeCard = await requestRoutes(
        page,
        LABELS.ko,
        '파리 스위스 이탈리아 12일 5월 신혼여행',
      );
      await expect(routeCard).toContainText('11박');
      await expect(routeCard).toContainText('파리');
      await captureScreen(page, 'honeymoon-routes');
      await priceRoute(page, LABELS.ko, routeCard);
      await expect(getButton(page, /^날짜·인원 바꾸기/)).toContainText('2명 · 객실 1개');
      await captureScreen(page, 'honeymoon-estimate');
    });

    await test.step('add the flights and a lodging to the bookings', async () => {
      await getButton(page.getByTestId('flight-option').first(), '예약에 담기').click();
      await getButton(page.getByTestId('lodging-option').first(), '예약에 담기').click();
      await captureScreen(page, 'honeymoon-lodgings');
      await openTab(page, '예약');
      await expect(page.getByTestId('booking-row')).toHaveCount(3);
      await captureScreen(page, 'honeymoon-bookings');
    });

    await test.step('buy the AI pack and plan every day', async () => {
      await openTripTool(page, '어시스턴트');
      await getButton(page, '팩 보기').click();
      await getButton(page, 'AI 셀프 팩 구매').click();
      await getButton(page, '전체 일정 짜줘').click();
      await getButton(page, '수락').click();
      await expect(page.getByTestId('proposal')).toContainText('수락함');
      await captureScreen(page, 'honeymoon-assistant');
      await getButton(page, '뒤로').click();
      await openTab(page, '일정');
      await expect(page.getByTestId('day-entry').first()).toBeVisible();
      await captureScreen(page, 'honeymoon-days');
    });

    await test.step('open the guidebook', async () => {
      await openTripTool(page, '가이드북');
      await expect(page.frameLocator('iframe').locator('.sheet').first()).toContainText(
        '신혼여행',
        { timeout: GUIDEBOOK_TIMEOUT_MS },
      );
      await captureScreen(page, 'honeymoon-guidebook');
    });

    await test.step('follow the plan on day 2', async () => {
      await relaunchOnDay(page, LABELS.ko, 2);
      await expect(page.getByTestId('now-and-next')).toContainText('다음');
      await expect(page.getByTestId('tonight')).toContainText('오늘 밤 숙소');
      await captureScreen(page, 'honeymoon-today');
    });
  });
});

test('Central Europe for a family of five', async ({ page }) => {
  await test.step('get a route and its estimate', async () => {
    const text = 'Central Europe 10 nights in May, family of five';
    const routeCard = await requestRoutes(page, LABELS.en, text);
    await expect(routeCard).toContainText('10 nights');
    await captureScreen(page, 'family-routes');
    await priceRoute(page, LABELS.en, routeCard);
    await expect(getButton(page, /^Change date or party/)).toContainText('5 travellers · 3 rooms');
  });

  await test.step('give ages and take two rooms in the true budget', async () => {
    const threeRoomTotalKrw = await readTotalKrw(page);
    await getButton(page, /^True budget/).click();
    const adultBudgetText = await page.getByTestId('budget-total').textContent();
    await captureScreen(page, 'family-budget');
    await getButton(page, /^Travellers' ages/).click();
    for (const [index, age] of ['42', '40', '13', '9', '4'].entries()) {
      await page.getByLabel(`Traveller ${index + 1}`).fill(age);
    }
    await captureScreen(page, 'family-ages');
    await getButton(page, 'Done').click();
    await expect(page.getByTestId('budget-total')).not.toHaveText(adultBudgetText);
    await getButton(page, /^Decrease rooms/i).click();
    await captureScreen(page, 'family-party');
    await getButton(page, 'Back').click();
    await expect.poll(() => readTotalKrw(page)).toBeLessThan(threeRoomTotalKrw);
    await captureScreen(page, 'family-estimate');
  });

  await test.step('fix a night with no bed from the trip check', async () => {
    await openTripTool(page, 'Trip check');
    const addLodgingButton = getButton(page, /^Add lodging: /).first();
    const buttonLabel = await addLodgingButton.getAttribute('aria-label');
    await captureScreen(page, 'family-check');
    await addLodgingButton.click();
    await page.getByRole('textbox').first().fill('Family apartment');
    await captureScreen(page, 'family-lodging');
    await getButton(page, 'Save').click();
    await expect(addLodgingButton).not.toHaveAttribute('aria-label', buttonLabel);
  });

  await test.step("find tonight's lodging on day 1", async () => {
    await relaunchOnDay(page, LABELS.en, 1);
    await expect(page.getByTestId('tonight')).toContainText('Family apartment');
    await captureScreen(page, 'family-today');
  });
});

test('45 days alone on a small budget', async ({ page }) => {
  await test.step('get a route and its estimate', async () => {
    const text = 'Backpacking Europe alone for 45 days in May, budget 7 million won';
    const routeCard = await requestRoutes(page, LABELS.en, text);
    await expect(routeCard).toContainText('44 nights');
    await expect(routeCard).toContainText(/budget/i);
    await captureScreen(page, 'backpack-routes');
    await priceRoute(page, LABELS.en, routeCard);
    await captureScreen(page, 'backpack-estimate');
  });

  await test.step('take dorm beds, which save the most', async () => {
    await applyBestWay(page);
    await getButton(page, /^True budget/).click();
    await expect(page.getByRole('checkbox', { name: 'Use dorm beds' })).toBeChecked();
    await expect(page.getByText(/your budget of 7,000,000 won/)).toBeVisible();
    await captureScreen(page, 'backpack-budget');
    await getButton(page, 'Back').click();
  });

  await test.step('apply the next cheaper way', () => applyBestWay(page));

  await test.step('buy the Self Pack and compare passes', async () => {
    await openTripTool(page, 'Passes');
    await getButton(page, 'See packs').click();
    await getButton(page, 'Buy Self Pack').click();
    await expect(page.getByTestId('pass-recommendation')).toContainText(/Pass|Separate tickets/);
    await captureScreen(page, 'backpack-passes');
    await getButton(page, 'Back').click();
  });

  await test.step('log an expense and export the costs', async () => {
    await openTripTool(page, 'Shared costs');
    await getButton(page, 'Add an expense').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('89000');
    await captureScreen(page, 'backpack-expense');
    await getButton(page, 'Save').click();
    await expect(page.getByText('6,911,000 won left of 7,000,000 won')).toBeVisible();
    await captureScreen(page, 'backpack-spending');
    await getButton(page, 'Back').click();
    await openTripTool(page, 'Export');
    const downloadEvent = page.waitForEvent('download');
    await getButton(page, 'Save: Costs').click();
    expect(await readFile(await (await downloadEvent).path(), 'utf8')).toContain('89000');
  });

  await test.step('open Today in the middle of the trip', async () => {
    await relaunchOnDay(page, LABELS.en, 20);
    await expect(page.getByTestId('day-fact').nth(1)).toContainText(/Korea15:0\d/);
    await captureScreen(page, 'backpack-today');
  });
});
