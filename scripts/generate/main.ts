import { runMain } from '@duru/backend/run-main';

import { generateCityList } from './city-list';
import { generateMapGeometry } from './map-geometry';
import { generateFontAssets } from './font-assets';
import { generatePdfViewer } from './pdf-viewer';
import { generatePhoneSettings } from './phone-settings';

// Derives the app's bundled data from `backend/data` and from installed packages.
await runMain(() => {
  generateCityList();
  generateMapGeometry();
  generateFontAssets();
  generatePdfViewer();
  generatePhoneSettings();
});
