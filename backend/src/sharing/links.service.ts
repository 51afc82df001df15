import { randomBytes } from 'node:crypto';

import type { BodyOf } from '@duru/core/api/endpoint';
import type { createLink, ShareLink } from '@duru/core/api/sharing';
import type { Estimate } from '@duru/core/estimate/estimate';
import { createId } from '@duru/core/ids';
import { LIMITS } from '@duru/core/limits';
import { isLinkToken, LINK_TOKEN_BYTES } from '@duru/core/sharing/link-token';
import type { Trip } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { Clock } from '../clock';
import { Database, type Queryable } from '../database/database';
import { EstimatesRepository } from '../estimates/estimates.repository';
import { ApiError } from '../http/api-error';
import { TripsService } from '../trips/trips.service';
import { LinksRepository, type LinkRecord } from './links.repository';
import { PublicOrigin } from './public-origin';

export function createRevokedLinkError(): ApiError {
  return new ApiError('link_revoked', 'This link is no longer available');
}

@Injectable()
export class LinksService {
  constructor(
    private readonly repository: LinksRepository,
    private readonly estimates: EstimatesRepository,
    private readonly trips: TripsService,
    private readonly origin: PublicOrigin,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async createLink(
    caller: Caller,
    tripId: string,
    { kind, estimateId = null }: BodyOf<typeof createLink>,
  ): Promise<ShareLink> {
    if ((await this.listLinks(caller, tripId)).length >= LIMITS.linksPerTrip) {
      throw new ApiError('bad_request', `A trip has at most ${LIMITS.linksPerTrip} active links`);
    }
    if (estimateId && !(await this.estimates.findEstimate(tripId, estimateId))) {
      throw new ApiError('not_found', `estimateId ${estimateId} is not an estimate of this trip`);
    }
    const link = {
      id: createId(),
      token: randomBytes(LINK_TOKEN_BYTES).toString('hex'),
      tripId,
      kind,
      estimateId,
      revoked: false,
      createdAt: this.clock.getNow().toISOString(),
    };
    await this.database.runTransaction(async transaction => {
      await this.repository.insertLink(transaction, link);
      await this.updateSharedFlag(transaction, link);
    });
    return this.presentLink(link);
  }

  async listLinks(caller: Caller, tripId: string): Promise<ShareLink[]> {
    await this.trips.getOwnedTrip(caller, tripId);
    return (await this.repository.listActiveLinks(tripId)).map(link => this.presentLink(link));
  }

  async revokeLink(caller: Caller, tripId: string, linkId: string): Promise<void> {
    await this.trips.getOwnedTrip(caller, tripId);
    await this.database.runTransaction(async transaction => {
      const link = await this.repository.revokeLink(transaction, tripId, linkId);
      if (!link) {
        throw new ApiError('not_found', `linkId ${linkId} is not a link of this trip`);
      }
      await this.updateSharedFlag(transaction, link);
    });
  }

  /** The access check for a token's holder: 404 when it is unknown, and 410 once it has ended. */
  async resolveLink(token: string): Promise<{ link: ShareLink; trip: Trip; estimate?: Estimate }> {
    const link = isLinkToken(token) && (await this.repository.findLink(token));
    if (!link) {
      throw new ApiError('not_found', 'No link has this token');
    }
    const trip = !link.revoked && (await this.trips.findSharedTrip(link.tripId));
    const estimate = link.estimateId
      ? await this.estimates.findEstimate(link.tripId, link.estimateId)
      : undefined;
    if (!trip || (link.estimateId && !estimate)) {
      throw createRevokedLinkError();
    }
    return { link: this.presentLink(link), trip, estimate };
  }

  /** An estimate is `shared` while any active link shows it. */
  private async updateSharedFlag(transaction: Queryable, { tripId, estimateId }: LinkRecord) {
    const estimate =
      estimateId && (await this.estimates.lockEstimate(transaction, tripId, estimateId));
    if (estimate) {
      const links = await this.repository.listActiveLinks(tripId, transaction);
      const shared = links.some(link => link.estimateId === estimateId);
      await this.estimates.updateEstimate(transaction, { ...estimate, shared });
    }
  }

  private presentLink(link: LinkRecord): ShareLink {
    // An installed app claims `/invite/`, while `/s/` always opens in the browser.
    const path = `${link.kind === 'edit' ? '/invite' : '/s'}/${link.token}`;
    return { ...link, url: this.origin.buildUrl(path) };
  }
}
