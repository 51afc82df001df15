import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { normalizeClientAddress } from '../http/client-address';
import { Contract } from '../http/route.decorator';
import { AccountsService } from './accounts.service';
import type { AuthenticatedRequest } from './caller';

/** Registered globally, so a route needs a token unless its contract says `isPublic`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly accounts: AccountsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (!this.reflector.get(Contract, context.getHandler()).isPublic) {
      const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
      const { accountId, packKind } = await this.accounts.authenticate(
        request.headers.authorization,
      );
      request.caller = { accountId, packKind, clientAddress: normalizeClientAddress(request.ip) };
    }
    return true;
  }
}
