import type { QueryOf, ResponseOf } from '@duru/core/api/endpoint';
import { getLeg } from '@duru/core/api/legs';
import { Controller, Query } from '@nestjs/common';

import { Catalogue } from '../catalogue/catalogue';
import { ApiError } from '../http/api-error';
import { Route } from '../http/route.decorator';
import { IntercityRouter } from './intercity-router';

@Controller()
export class LegsController {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly router: IntercityRouter,
  ) {}

  @Route(getLeg)
  getLeg(
    @Query({ schema: getLeg.query }) { from, to }: QueryOf<typeof getLeg>,
  ): ResponseOf<typeof getLeg> {
    if (from === to) {
      throw new ApiError('bad_request', `from and to must differ, but both are ${from}`);
    }
    const journey = this.router.findJourney(
      this.catalogue.getCity(from).id,
      this.catalogue.getCity(to).id,
    );
    if (!journey) {
      throw new ApiError('not_found', `No connection links ${from} and ${to}`);
    }
    return { mode: journey.mode, durationMin: journey.durationMin, changes: journey.changes };
  }
}
