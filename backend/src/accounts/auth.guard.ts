import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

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
      request.caller = await this.accounts.authenticate(request.headers.authorization);
    }
    return true;
  }
}
