import { captureScreen, expandDrawer, fillDateTimeField, openTrip } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createPlannedTrip, EIFFEL_TOWER, getParisTime, LOUVRE } from '../support/planned-trip';

const TWO_SIGHTS = [
  { ...LOUVRE, day: 1 },
  { ...EIFFEL_TOWER, day: 1 },
];

async function openDays(page, user, contents) {
  const trip = await createPlannedTrip(user, contents);
  await openTrip(page, user, trip, 'Days');
  await expandDrawer(page);
  return trip;
}

const getEntries = page => page.getByTestId('day-entry');
const getDayTab = (page, day) => page.getByRole('radio', { name: `Day ${day},` });

async function dragFirstItemTo(page, target) {
  await page.getByTestId('drag-handle').first().hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  // The day tabs become drop targets once the drag has started.
  await expect(getDayTab(page, 2)).toHaveCSS('border-top-style', 'dashed');
  await page.mouse.move(x + width / 2, y + height * 0.8, { steps: 10 });
}

async function chooseItemAction(page, title, action) {
  await getEntries(page).getByRole('button', { name: title }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test('consecutive places show their straight-line distance', async ({ page, user }) => {
  const items = [
    { title: 'Lake shore', day: 1, lat: 47.56, lon: 13.65 },
    { title: 'Spa town', day: 1, lat: 47.71, lon: 13.65 },
  ];
  await openDays(page, user, { items, stops: [{ cityId: 'hallstatt', nights: 1 }] });

  await expect(page.getByText('16.7 km in a straight line')).toBeVisible();
});

test('dragging reorders a day', async ({ page, user }) => {
  const trip = await openDays(page, user, { items: TWO_SIGHTS });
  const secondEntry = getEntries(page).getByRole('button', { name: 'Eiffel Tower' });
  const { y: initialY } = await secondEntry.boundingBox();

  await dragFirstItemTo(page, secondEntry);
  await expect.poll(async () => (await secondEntry.boundingBox()).y).toBeLessThan(initialY - 20);
  await page.mouse.up();

  await expect
    .poll(async () => (await user.getTrip(trip.id)).schedule.map(item => item.title))
    .toEqual(['Eiffel Tower', 'Louvre Museum']);
});

test('dropping an item on the day strip moves it to that day', async ({ page, user }) => {
  await openDays(page, user, { items: TWO_SIGHTS });

  await dragFirstItemTo(page, getDayTab(page, 3));
  await expect(getDayTab(page, 3)).toHaveCSS('border-top-style', 'solid');
  await captureScreen(page, 'days-drag');
  await page.mouse.up();

  await expect(getEntries(page)).toHaveText([/Eiffel Tower/]);
  await getDayTab(page, 3).click();
  await expect(getEntries(page)).toHaveText([/Louvre Museum/]);
});

test('an unscheduled item gets a day without dragging', async ({ page, user }) => {
  await openDays(page, user, { items: [LOUVRE] });

  await page.getByRole('radio', { name: 'Unscheduled, 1' }).click();
  await chooseItemAction(page, 'Louvre Museum', 'Move to day');
  await page.getByRole('button', { name: 'Day 2' }).click();

  await getDayTab(page, 2).click();
  await expect(getEntries(page)).toHaveText([/Louvre Museum/]);
});

test('Undo puts a removed item back in its position', async ({ page, user }) => {
  await openDays(page, user, { items: TWO_SIGHTS });
  await chooseItemAction(page, 'Louvre Museum', /^Remove/);
  await expect(getEntries(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getEntries(page)).toHaveText([/Louvre Museum/, /Eiffel Tower/]);
});

test('a pin can be set by searching, without tapping the map', async ({ page, user }) => {
  await openDays(page, user);
  await page.getByRole('button', { name: 'Add my own place' }).click();
  await page.getByRole('button', { name: /^Location: / }).click();

  await page.getByRole('button', { name: 'Find a nearby place' }).click();
  await page.getByLabel('Search Paris').fill('eiffel');
  await page.getByRole('button', { name: /^Eiffel Tower/ }).click();
  await captureScreen(page, 'pin-search');
  await page.getByRole('button', { name: 'Use this location' }).click();

  await expect(page.getByRole('button', { name: /^Location: 48\.858/ })).toBeVisible();
});

test('an own place is saved with its pin, time and note', async ({ page, user }) => {
  const trip = await openDays(page, user);

  await page.getByRole('button', { name: 'Add my own place' }).click();
  await page.getByLabel('Name').fill('Picnic');
  await page.getByRole('button', { name: /^Location: / }).click();
  await page.getByRole('dialog').click();
  await captureScreen(page, 'pin-picker');
  await page.getByRole('button', { name: 'Use this location' }).click();
  await fillDateTimeField(page, 'Time', '12:30');
  await page.getByLabel('Note').fill('Bring a blanket');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await user.getTrip(trip.id)).schedule)
    .toMatchObject([
      {
        day: 1,
        title: 'Picnic',
        startTime: '12:30',
        note: 'Bring a blanket',
        lat: expect.closeTo(48.86, 1),
      },
    ]);
});

test('an untimed item leaves timed items and bookings in order', async ({ page, user }) => {
  await openDays(page, user, {
    items: [
      { ...LOUVRE, day: 1, startTime: '09:00' },
      { ...EIFFEL_TOWER, day: 1, startTime: '16:00' },
    ],
    bookings: [{ type: 'train', title: 'RER C', startAt: getParisTime(1, '12:00') }],
  });

  await page.getByRole('button', { name: 'Add my own place' }).click();
  await page.getByLabel('Name').fill('Cafe');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getEntries(page)).toHaveText([/Louvre/, /RER C/, /Eiffel/, /Cafe/]);
  await captureScreen(page, 'days');
});

test('an overnight train shows on both of its days', async ({ page, user }) => {
  await openDays(page, user, {
    bookings: [
      {
        type: 'train',
        title: 'Nightjet',
        startAt: getParisTime(1, '21:30'),
        endAt: getParisTime(2, '08:30'),
      },
    ],
  });

  await expect(getEntries(page)).toHaveText([/21:30 Departure.*Nightjet/]);
  await getDayTab(page, 2).click();
  await expect(getEntries(page)).toHaveText([/08:30 Arrival.*Nightjet/]);
});
