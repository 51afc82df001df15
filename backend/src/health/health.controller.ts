import type { ResponseOf } from '@duru/core/api/endpoint';
import { getHealth } from '@duru/core/api/health';
import { Controller } from '@nestjs/common';

import { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { Route } from '../http/route.decorator';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Route(getHealth)
  async getHealth(): Promise<ResponseOf<typeof getHealth>> {
    try {
      await this.database.query('SELECT 1');
    } catch {
      throw new ApiError('unavailable', 'The database is not answering');
    }
    return { status: 'ok' };
  }
}
