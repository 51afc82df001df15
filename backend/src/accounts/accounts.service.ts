import type { Account } from '@duru/core/api/accounts';
import { createId } from '@duru/core/ids';
import { Injectable } from '@nestjs/common';

import { Clock } from '../clock';
import { ApiError } from '../http/api-error';
import { AccountsRepository } from './accounts.repository';
import { createAccountGoneError, type Identity } from './caller';
import { createToken, hashToken, parseBearerToken } from './tokens';

@Injectable()
export class AccountsService {
  constructor(
    private readonly repository: AccountsRepository,
    private readonly clock: Clock,
  ) {}

  async createAccount(): Promise<{ token: string; account: Account }> {
    const token = createToken();
    const account = {
      id: createId(),
      createdAt: this.clock.getNow().toISOString(),
      freeAiUsed: false,
      freeEstimateUsed: false,
      email: null,
    };
    await this.repository.insertAccount(account, hashToken(token));
    return { token, account };
  }

  async getAccount(accountId: string): Promise<Account> {
    const account = await this.repository.findAccount(accountId);
    if (!account) {
      throw createAccountGoneError();
    }
    return account;
  }

  async authenticate(authorizationHeader: string | undefined): Promise<Identity> {
    const token = parseBearerToken(authorizationHeader);
    const identity = token && (await this.repository.findIdentity(hashToken(token)));
    if (!identity) {
      throw new ApiError('unauthorized', 'The Authorization header has no valid bearer token');
    }
    return identity;
  }
}
