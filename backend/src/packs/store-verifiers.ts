import type { Settings } from '../settings/settings';
import { createAppleVerifier } from './apple-verifier';
import { createGoogleVerifier } from './google-verifier';
import type { ReceiptVerifier, ReceiptVerifiers } from './receipt-verifier';

/** Apple Root CA - G3, which expires in 2039. */
const APPLE_ROOT_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

/** A store without settings gets no verifier, so its receipts are refused. */
export function createStoreVerifiers(settings: Settings): ReceiptVerifiers {
  const {
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_ENVIRONMENTS: environments,
    GOOGLE_PLAY_PACKAGE_NAME: packageName,
    GOOGLE_PLAY_LICENCE_KEY: licenceKey,
  } = settings;
  const verifiers = new Map<string, ReceiptVerifier>();
  if (bundleId) {
    verifiers.set(
      'ios',
      createAppleVerifier({ bundleId, environments, rootSha256: APPLE_ROOT_SHA256 }),
    );
  }
  if (packageName && licenceKey) {
    verifiers.set('android', createGoogleVerifier({ packageName, licenceKey }));
  }
  return verifiers;
}
