import { createStore } from 'zustand/vanilla';

import type { Credentials, SecureStorage } from '../platform/platform';

interface SessionState {
  /** False until the credentials, language and trips have been read from the phone. */
  isLoaded: boolean;
  credentials: Credentials | null;
}

export class Session {
  readonly state = createStore<SessionState>(() => ({ isLoaded: false, credentials: null }));
  private readonly secureStorage: SecureStorage;

  constructor(secureStorage: SecureStorage) {
    this.secureStorage = secureStorage;
  }

  getToken(): string | undefined {
    return this.state.getState().credentials?.token;
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.secureStorage.writeCredentials(credentials);
    this.state.setState({ credentials });
  }

  async signOut(): Promise<void> {
    this.state.setState({ credentials: null });
    await this.secureStorage.deleteCredentials();
  }
}
