import { loadEnvironment } from '@duru/backend/settings/environment';

import { writeGeneratedFile } from './write-generated-file';

const DEV_SERVER_URL = 'http://localhost:3000';

/**
 * react-native-config compiles every variable of its file into the app.
 * So it gets its own file, with none of the root `.env`'s server secrets.
 */
export function generatePhoneSettings(): void {
  const { PUBLIC_URL, GOOGLE_MAPS_API_KEY = '' } = loadEnvironment();
  const { origin } = new URL(PUBLIC_URL || DEV_SERVER_URL);
  writeGeneratedFile(
    'mobile/.env',
    `PUBLIC_URL=${origin}\nGOOGLE_MAPS_API_KEY=${GOOGLE_MAPS_API_KEY}\n`,
  );
}
