import { captureScreen, expandDrawer, openApp, openTab, openTrip } from '../support/actions';
import { waitUntilRendered } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { createPlannedTrip } from '../support/planned-trip';

async function openParisGuide(page, user) {
  const trip = await createPlannedTrip(user);
  await openTrip(page, user, trip, 'Days');
  await page.getByRole('button', { name: 'Paris guide' }).click();
  await page.getByTestId('place-card').first().waitFor();
  return trip;
}

const getPlaceCard = (page, name) =>
  page.getByTestId('place-card').getByRole('button', { name: new RegExp(`^${name}`) });

test('a card found by initial consonants opens into its hours and admission', async ({
  page,
  user,
}) => {
  await openParisGuide(page, user);
  // FlashList throws if its data shrinks while a row's layout event is pending.
  await waitUntilRendered(page);

  await page.getByLabel('Search Paris').fill('ㄹㅂㄹ');
  await getPlaceCard(page, 'Louvre Museum').click();

  await expect(page.getByTestId('weekday-hours').nth(1)).toHaveText('TueClosed');
  await expect(page.getByText(/^About [\d,]+ won at the rate of/)).toBeVisible();
  await captureScreen(page, 'guide-detail');
});

test('"Add to day 1" schedules a place and marks its card', async ({ page, user }) => {
  const trip = await openParisGuide(page, user);

  await getPlaceCard(page, 'Eiffel Tower').click();
  await page.getByRole('button', { name: 'Add to day 1' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getPlaceCard(page, 'Eiffel Tower')).toContainText('Planned for day 1');
  await expect
    .poll(async () => (await user.getTrip(trip.id)).schedule)
    .toMatchObject([{ day: 1, placeId: 'paris.eiffel-tower' }]);
  await captureScreen(page, 'guide');
});

test('the days in the city are offered first, with a closing day marked', async ({
  page,
  user,
}) => {
  await openParisGuide(page, user);

  await page.getByRole('button', { name: 'Add Louvre Museum to a day' }).click();

  await expect(page.getByRole('button', { name: /^Add to day/ })).toHaveText([
    /day 1/,
    /day 2.*Closed/,
    /day 3/,
    /day 4/,
  ]);
  await captureScreen(page, 'guide-add');
});

test('tapping a marker selects its card', async ({ page, user }) => {
  await openParisGuide(page, user);

  await page.getByTestId('map-marker-paris.eiffel-tower').click();

  await expect(page.getByTestId('selected-place-card')).toContainText('Eiffel Tower');
});

test('a guide opened with no trip offers the trips that visit its city', async ({ page, user }) => {
  const trip = await createPlannedTrip(user);
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByRole('tab', { name: 'City guides' }).click();
  await page.getByRole('button', { name: /^Paris/ }).click();

  await page.getByRole('button', { name: 'Add Eiffel Tower to a day' }).click();
  await page.getByRole('dialog').getByRole('button', { name: trip.title }).click();
  await page.getByRole('button', { name: 'Add to day 2' }).click();

  await expect.poll(async () => (await user.getTrip(trip.id)).schedule).toMatchObject([{ day: 2 }]);
});

test("a day trip opens that town's guide", async ({ page, user }) => {
  await openParisGuide(page, user);
  await expandDrawer(page);

  await page.getByRole('tab', { name: 'Around' }).click();
  await page.getByRole('button', { name: /^Versailles.*each way/ }).click();

  await expect(page.getByRole('heading', { name: 'Versailles' })).toBeVisible();
});

test('a guide that was opened once can be read offline after a restart', async ({ page, user }) => {
  const trip = await openParisGuide(page, user);

  await page.route('**/v1/**', route => route.abort());
  await openTrip(page, user, trip, 'Days');
  await page.getByRole('button', { name: 'Paris guide' }).click();

  await expect(getPlaceCard(page, 'Eiffel Tower')).toBeVisible();
});

test('moving the map lists the places in view first', async ({ page, user }) => {
  await openParisGuide(page, user);
  await expect(
    page.getByTestId('map').getByRole('button', { name: 'Eiffel Tower' }),
  ).toBeInViewport();
  await expect(getPlaceCard(page, 'Eiffel Tower')).toBeInViewport();

  await page.mouse.move(300, 130);
  await page.mouse.down();
  await page.mouse.move(140, 130, { steps: 20 });
  await page.mouse.up();

  await expect(getPlaceCard(page, 'Eiffel Tower')).not.toBeInViewport();
  await captureScreen(page, 'guide-moved');
});

for (const [city, place, hoursText] of [
  ['Paris', 'Place du Tertre', 'Open 24 hours'],
  ['Cologne', 'Wallraf', 'Temporarily closed'],
]) {
  test(`the hours of ${place} read "${hoursText}"`, async ({ page, user }) => {
    const trip = await user.createTrip({ stops: [{ cityId: city.toLowerCase(), nights: 2 }] });
    await openTrip(page, user, trip);
    await page.getByTestId('timeline-stop').click();
    await page.getByTestId('place-card').first().waitFor();
    await waitUntilRendered(page);

    await page.getByLabel(`Search ${city}`).fill(place);
    await getPlaceCard(page, place).first().click();

    await expect(page.getByRole('heading', { name: 'Opening hours' }).locator('..')).toContainText(
      hoursText,
    );
    await captureScreen(page, `hours-${city}`);
  });
}

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the list keeps its order while the map moves to a category', async ({ page, user }) => {
    await openParisGuide(page, user);
    await openTab(page, 'Shop');
    await waitUntilRendered(page);
    await openTab(page, 'See');

    const positions = await getPlaceCard(page, 'Eiffel Tower').evaluate(async card => {
      const states = new Set();
      for (let frame = 0; frame < 90; frame++) {
        await new Promise(requestAnimationFrame);
        states.add(`${card.textContent} at ${card.getBoundingClientRect().top}`);
      }
      return [...states];
    });

    expect(positions).toHaveLength(1);
  });
});
