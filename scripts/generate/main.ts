import { runMain } from '@duru/backend/run-main';

import { generateCityList } from './city-list';

// Derives the app's bundled data from `backend/data` and from installed packages.
await runMain(() => {
  generateCityList();
});
