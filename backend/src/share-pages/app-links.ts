import type { Settings } from '../settings/settings';

const APP_ID = 'app.duru.planner';
const URL_SCHEME = 'duru';

/** App links do not fire in a chat app's own browser, but these URLs do. */
export function buildAppUrl(token: string, userAgent = ''): string {
  return userAgent.includes('Android')
    ? `intent://invite/${token}#Intent;scheme=${URL_SCHEME};package=${APP_ID};end`
    : `${URL_SCHEME}://invite/${token}`;
}

export function buildAppleAssociation({ APPLE_TEAM_ID }: Settings): object {
  const app = { appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/invite/*' }] };
  return { applinks: { details: APPLE_TEAM_ID ? [app] : [] } };
}

export function buildAndroidAssociation({ ANDROID_CERT_FINGERPRINTS }: Settings): object {
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  const relation = ['delegate_permission/common.handle_all_urls'];
  return ANDROID_CERT_FINGERPRINTS ? [{ relation, target }] : [];
}
