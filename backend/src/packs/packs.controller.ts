import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import { redeemReceipt } from '@duru/core/api/packs';
import { Body, Controller } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { Route } from '../http/route.decorator';
import { PacksService } from './packs.service';

@Controller()
export class PacksController {
  constructor(private readonly packs: PacksService) {}

  @Route(redeemReceipt)
  async redeemReceipt(
    @CurrentCaller() { accountId }: Caller,
    @Body({ schema: redeemReceipt.body }) body: BodyOf<typeof redeemReceipt>,
  ): Promise<ResponseOf<typeof redeemReceipt>> {
    return { pack: await this.packs.redeemReceipt(accountId, body) };
  }
}
