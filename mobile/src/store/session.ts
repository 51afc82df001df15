import { createStore } from 'zustand/vanilla';

import type { Credentials, SecureStorage } from '../platform/platform';

interface SessionState {
  /** False until the credentials, language and trips have been read from the phone. */
  isLoaded: boolean;
  /** True when that read failed, so it is unknown whether this phone has an account. */
  hasLoadError: boolean;
  credentials: Credentials | null;
}

export class Session {
  readonly state = createStore<SessionState>(() => ({
    isLoaded: false,
    hasLoadError: false,
    credentials: null,
  }));
  private readonly secureStorage: SecureStorage;

  constructor(secureStorage: SecureStorage) {
    this.secureStorage = secureStorage;
  }

  getToken(): string | undefined {
    return this.state.getState().credentials?.token;
  }

  /** Reads the credentials and waits for `otherReads`. A failure erases nothing; call it again. */
  async loadCredentials(otherReads: Promise<void>[]): Promise<void> {
    try {
      const [credentials] = await Promise.all([
        this.secureStorage.readCredentials(),
        ...otherReads,
      ]);
      this.state.setState({ isLoaded: true, hasLoadError: false, credentials });
    } catch (error) {
      console.warn(`reading the stored state failed: ${String(error)}`);
      this.state.setState({ isLoaded: true, hasLoadError: true });
    }
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.secureStorage.writeCredentials(credentials);
    this.state.setState({ credentials, hasLoadError: false });
  }

  /** Records that the token now belongs to `accountId`. Trips and unsent edits stay. */
  async updateAccountId(accountId: string): Promise<void> {
    const { credentials } = this.state.getState();
    if (credentials && credentials.accountId !== accountId) {
      await this.signIn({ ...credentials, accountId });
    }
  }

  async signOut(): Promise<void> {
    this.state.setState({ credentials: null });
    await this.secureStorage.deleteCredentials();
  }
}
