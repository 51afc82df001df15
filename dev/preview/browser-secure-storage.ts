import type { Credentials, SecureStorage } from '../../mobile/src/platform/platform';

const CREDENTIALS_KEY = 'duru.credentials';

export const browserSecureStorage: SecureStorage = {
  readCredentials() {
    const text = localStorage.getItem(CREDENTIALS_KEY);
    return Promise.resolve(text ? (JSON.parse(text) as Credentials) : null);
  },
  writeCredentials(credentials) {
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    return Promise.resolve();
  },
  deleteCredentials() {
    localStorage.removeItem(CREDENTIALS_KEY);
    return Promise.resolve();
  },
};
