import { readFile } from 'node:fs/promises';

import { captureScreen, getButton, openTrip, openTripTool } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createPlannedTrip, EIFFEL_TOWER, getParisTime, LOUVRE } from '../support/planned-trip';

const PLAN = {
  items: [
    { day: 1, ...LOUVRE },
    { day: 1, ...EIFFEL_TOWER },
  ],
  bookings: [
    { type: 'tour', title: 'Seine cruise', startAt: getParisTime(1, '19:00'), priceKrw: 30_000 },
  ],
};

const getViewer = page => page.frameLocator('iframe');

async function openTool(page, user, toolLabel, plan = PLAN) {
  const trip = await createPlannedTrip(user, plan);
  await openTrip(page, user, trip);
  await openTripTool(page, toolLabel);
  return trip;
}

async function openGuidebook(page, user, toolLabel = 'Guidebook') {
  await user.buyPack('self');
  const trip = await openTool(page, user, toolLabel);
  await getViewer(page).getByText('Spring trip').waitFor();
  return trip;
}

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('acceptance check 11: with a pack, a PDF opens listing stops, schedule and bookings', async ({
  page,
  user,
}) => {
  await openGuidebook(page, user);
  await captureScreen(page, 'guidebook-en');
  const sheets = getViewer(page).locator('.sheet');

  await sheets.nth(2).scrollIntoViewIfNeeded();

  await expect(sheets.nth(2)).toContainText(/Paris.*Louvre Museum, Eiffel Tower.*Interlaken.*Rome/);
  await expect(sheets.nth(3)).toContainText('Seine cruise');
});

test('a contents entry leads to its page', async ({ page, user }) => {
  await openGuidebook(page, user);

  await getViewer(page).locator('.link').last().click();

  await expect(getViewer(page).getByText('consular call centre')).toBeInViewport();
});

test('without a pack, the guidebook is offered', async ({ page, user }) => {
  await openTool(page, user, 'Guidebook');

  await expect(page.getByText('A guidebook made for this trip')).toBeVisible();
  await captureScreen(page, 'guidebook-offer');
});

test('a guidebook opens offline 10 times out of 10', async ({ page, user, context }) => {
  test.slow();
  await openGuidebook(page, user);
  await context.setOffline(true);

  for (let attempt = 0; attempt < 10; attempt++) {
    await getButton(page, 'Back').click();
    await openTripTool(page, 'Guidebook');
    await expect(getViewer(page).getByText('Spring trip')).toBeVisible();
  }
});

test('the guidebook can be saved', async ({ page, user }) => {
  await openGuidebook(page, user);

  expect(await downloadFile(page, 'Save: Guidebook')).toEqual({
    name: 'Spring-trip.pdf',
    text: expect.stringMatching(/^%PDF/),
  });
});

test('each export gives its file', async ({ page, user }) => {
  await openTool(page, user, 'Export');

  for (const [buttonName, extension, expectedText] of [
    ['Share: Calendar', 'ics', 'SUMMARY:Seine cruise'],
    ['Share: Places by day', 'kml', '<Placemark>'],
    ['Share: Places for offline maps', 'gpx', '<name>Eiffel Tower</name>'],
    ['Save: Costs', 'csv', '30000'],
  ]) {
    expect(await downloadFile(page, buttonName)).toEqual({
      name: `Spring-trip.${extension}`,
      text: expect.stringContaining(expectedText),
    });
  }
  await captureScreen(page, 'exports-en');
});

test('an export needs a connection', async ({ page, user, context }) => {
  await openTool(page, user, 'Export');
  await context.setOffline(true);

  await getButton(page, 'Save: Calendar').click();

  await expect(page.getByText('Needs connection')).toBeVisible();
});

test.describe('in Korean on a small phone', () => {
  test.use({ locale: 'ko-KR', viewport: { width: 320, height: 640 } });

  test('a guidebook older than the trip can be updated', async ({ page, user }) => {
    const trip = await openGuidebook(page, user, '가이드북');
    await user.postEdits(trip.id, [{ type: 'updateTrip', changes: { title: '우리의 봄 여행' } }]);
    await openTrip(page, user, trip);
    await openTripTool(page, '가이드북');
    await getViewer(page).getByText('Spring trip').waitFor();
    await captureScreen(page, 'guidebook-changed-ko');

    await getButton(page, '가이드북 업데이트').click();

    await expect(getViewer(page).getByText('우리의 봄 여행')).toBeVisible();
    await expect(getButton(page, '가이드북 업데이트')).toBeHidden();
  });

  test('an export with nothing in it says what to add', async ({ page, user }) => {
    await openTool(page, user, '내보내기', { items: PLAN.items, startDate: null });

    await expect(page.getByText('예약을 추가하거나, 시작일을 정하고')).toBeVisible();
    await captureScreen(page, 'exports-ko');
  });
});
