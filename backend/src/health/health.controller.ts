import type { ResponseOf } from '@duru/core/api/endpoint';
import { getHealth } from '@duru/core/api/health';
import { Controller } from '@nestjs/common';

import { Database } from '../database/database';
import { Route } from '../http/route.decorator';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Route(getHealth)
  async getHealth(): Promise<ResponseOf<typeof getHealth>> {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
