import { createId } from '@duru/core/ids';

import { captureScreen, getButton, openTrip, openTripTool } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createPlannedTrip, EIFFEL_TOWER, LOUVRE } from '../support/planned-trip';

async function openAssistant(page, user, trip, label = 'Assistant') {
  await openTrip(page, user, trip);
  await openTripTool(page, label);
}

async function startChat(page, user, { items, label } = {}) {
  await user.buyPack('ai');
  const trip = await createPlannedTrip(user, { items });
  await openAssistant(page, user, trip, label);
  return trip;
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: /^(Message|메시지)$/ }).fill(text);
  await getButton(page, /^(Send|보내기)$/).click();
}

function pollPlaceIds(user, trip) {
  return expect.poll(async () =>
    (await user.getTrip(trip.id)).schedule.map(({ placeId }) => placeId),
  );
}

test('offers the pack to a user without it', async ({ page, user }) => {
  await openAssistant(page, user, await createPlannedTrip(user));
  await expect(page.getByText('Plan your days by chat')).toBeVisible();
  await captureScreen(page, 'assistant-locked');

  await getButton(page, /packs/i).click();

  await expect(page.getByRole('heading', { name: 'Packs', exact: true })).toBeVisible();
});

test('accepting a suggested plan saves it', async ({ page, user }) => {
  const trip = await startChat(page, user);
  await expect(page.getByText('Plan your days by chat')).toBeVisible();
  await captureScreen(page, 'assistant-empty');
  await getButton(page, 'Plan day 2').click();
  await expect(page.getByTestId('proposal')).toContainText(/Before.*After.*Travel 0 min → /);
  await captureScreen(page, 'assistant-plan');

  await getButton(page, 'Accept').click();

  await pollPlaceIds(user, trip).toContain(EIFFEL_TOWER.placeId);
});

test('a rejected proposal changes nothing and stays rejected', async ({ page, user }) => {
  const trip = await startChat(page, user, { items: [{ ...LOUVRE, day: 3 }] });
  await sendMessage(page, 'skip the louvre');

  await Promise.all([page.waitForResponse(/decision$/), getButton(page, 'Reject').click()]);
  await openAssistant(page, user, trip);

  await expect(page.getByTestId('proposal')).toContainText('Rejected');
  await pollPlaceIds(user, trip).toEqual([LOUVRE.placeId]);
});

test('an accepted proposal can be undone after reopening', async ({ page, user }) => {
  const trip = await startChat(page, user, { items: [{ ...LOUVRE, day: 3 }] });
  await sendMessage(page, 'remove the louvre');
  await Promise.all([page.waitForResponse(/decision$/), getButton(page, 'Accept').click()]);
  await pollPlaceIds(user, trip).toEqual([]);

  await openAssistant(page, user, trip);
  await getButton(page, 'Undo').click();

  await pollPlaceIds(user, trip).toEqual([LOUVRE.placeId]);
});

test('accepting skips a place that was added in between, and says so', async ({ page, user }) => {
  const trip = await startChat(page, user);
  await sendMessage(page, 'add the louvre and eifel tower to day 3');
  await page.getByTestId('proposal').waitFor();
  await user.postEdits(trip.id, [
    { type: 'addScheduleItem', item: { id: createId(), ...LOUVRE, day: 1 } },
  ]);

  await getButton(page, 'Accept').click();

  await expect(page.getByText(/^Skipped .*: Louvre Museum$/)).toBeVisible();
  await pollPlaceIds(user, trip).toEqual([LOUVRE.placeId, EIFFEL_TOWER.placeId]);
  await captureScreen(page, 'assistant-skipped');
});

test('keeps the typed text while offline', async ({ page, user, context }) => {
  await startChat(page, user);
  await page.getByText('Plan your days by chat').waitFor();
  await context.setOffline(true);

  await sendMessage(page, 'plan day 2');

  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('plan day 2');
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('offers other days when a place is closed', async ({ page, user }) => {
    await startChat(page, user, { label: '어시스턴트' });
    await sendMessage(page, '둘째 날에 루브르 넣어줘');
    await expect(page.getByText(/휴무예요/)).toBeVisible();
    await captureScreen(page, 'assistant-choices-ko');

    await getButton(page, /^3일차 · /).click();

    await expect(page.getByTestId('proposal')).toContainText(/3일차.*루브르 박물관/);
  });
});
