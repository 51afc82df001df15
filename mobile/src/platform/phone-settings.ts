import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { PlatformSettings } from './platform';

export function readPhoneSettings(): PlatformSettings {
  if (!Config.PUBLIC_URL) {
    throw new Error('PUBLIC_URL is missing from this build; run `npm run generate` and rebuild');
  }
  return {
    apiUrl: Config.PUBLIC_URL,
    deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
  };
}

/** Google Maps crashes when it is mounted without a key. Apple Maps needs none. */
export function isNativeMapAvailable(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}
