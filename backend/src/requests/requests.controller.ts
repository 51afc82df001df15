import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import { parseRequest } from '@duru/core/api/requests';
import { Body, Controller } from '@nestjs/common';

import { Route } from '../http/route.decorator';
import { RequestsService } from './requests.service';

@Controller()
export class RequestsController {
  constructor(private readonly requests: RequestsService) {}

  @Route(parseRequest)
  async parseRequest(
    @Body({ schema: parseRequest.body }) { text }: BodyOf<typeof parseRequest>,
  ): Promise<ResponseOf<typeof parseRequest>> {
    return { conditions: await this.requests.parseRequest(text) };
  }
}
