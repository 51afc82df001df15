import path from 'node:path';

import { emulatePhone } from '../../dev/emulate-phone';
import { test } from '../support/fixtures';
import { SCREEN_TOURS } from '../support/screen-tours';
import { runTour } from '../support/tour-steps';

// SCREENSHOT_VARIANTS is a comma-separated list of LANGUAGE-WIDTH-FONT_SCALE.
const { SCREENSHOT_VARIANTS = 'ko-390-1', SCREENSHOT_DIRECTORY = '.cache/screenshots' } =
  process.env;
const ASPECT_RATIO = 844 / 390;

for (const variant of SCREENSHOT_VARIANTS.split(',')) {
  const [language, width, fontScale] = variant.split('-');

  test.describe(variant, () => {
    test.use({
      locale: language,
      viewport: { width: Number(width), height: Math.round(width * ASPECT_RATIO) },
      deviceScaleFactor: 2,
    });

    for (const [tourName, tour] of Object.entries(SCREEN_TOURS)) {
      test(tourName, async ({ page, user, stack }) => {
        await emulatePhone(page, Number(fontScale));
        await runTour(tour, { page, user, stack, language }, screenName =>
          page.screenshot({
            path: path.join(SCREENSHOT_DIRECTORY, variant, `${screenName}.png`),
            animations: 'disabled',
          }),
        );
      });
    }
  });
}
