import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecureStorage } from './platform';

const service = 'app.duru.planner.account';

export const phoneSecureStorage: SecureStorage = {
  async readCredentials() {
    const entry = await getGenericPassword({ service });
    return entry ? { accountId: entry.username, token: entry.password } : null;
  },
  async writeCredentials({ accountId, token }) {
    // iOS may launch the app while the phone is locked.
    const options = { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK };
    if (!(await setGenericPassword(accountId, token, options))) {
      throw new Error('the keychain refused to store the credentials');
    }
  },
  async deleteCredentials() {
    await resetGenericPassword({ service });
  },
};
