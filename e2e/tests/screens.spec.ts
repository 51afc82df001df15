import { openApp, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { auditScreen } from '../support/screen-audit';
import { SCREEN_TOURS } from '../support/screen-tours';
import { corruptBrowseRoutes, runTour } from '../support/tour-steps';

test.use({ viewport: { width: 320, height: 640 } });

for (const [tourName, tour] of Object.entries(SCREEN_TOURS)) {
  test(`the ${tourName} screens are accessible at 320 points`, async ({ page, user, stack }) => {
    await runTour(tour, { page, user, stack, language: 'en' }, async screenName => {
      expect.soft(await auditScreen(page), screenName).toEqual([]);
    });
  });
}

test('the audit reports each kind of defect', async ({ page }) => {
  await page.setContent(
    '<button></button><div dir="auto" style="width: 400px">form.startDate</div>',
  );
  expect((await auditScreen(page)).join('\n')).toMatch(
    /button-name.*unlabelled control.*target of.*horizontal overflow.*raw message key/s,
  );
});

test('a screen that throws offers a way back to Home', async ({ page, user }) => {
  await corruptBrowseRoutes({ page });
  await openApp(page, user);
  await openTab(page, 'Browse');
  await page.getByRole('button', { name: 'Back to Home' }).click();
  await expect(page.getByRole('textbox', { name: 'Describe your trip' })).toBeVisible();
});
