import type { Invite } from '@duru/core/api/sharing';
import { LIMITS } from '@duru/core/limits';
import { findMember, type Trip } from '@duru/core/trip/trip';
import { Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { Clock } from '../clock';
import { Database, type Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { LivePublisher } from '../live/live-publisher';
import { TripsService } from '../trips/trips.service';
import { LinksRepository } from './links.repository';
import { createRevokedLinkError, LinksService } from './links.service';
import { MembersRepository } from './members.repository';

@Injectable()
export class MembersService {
  constructor(
    private readonly repository: MembersRepository,
    private readonly linksRepository: LinksRepository,
    private readonly links: LinksService,
    private readonly trips: TripsService,
    private readonly live: LivePublisher,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getInvite({ accountId }: Caller, token: string): Promise<Invite> {
    const { trip } = await this.resolveInvite(token);
    return {
      title: trip.title,
      startDate: trip.startDate,
      stops: trip.stops,
      ownerNickname: findMember(trip, trip.ownerId)?.nickname ?? null,
      isMember: findMember(trip, accountId) !== undefined,
    };
  }

  async acceptInvite(caller: Caller, token: string, nickname = ''): Promise<Trip> {
    const { accountId } = caller;
    const { id: linkId, tripId } = (await this.resolveInvite(token)).link;
    await this.changeMembers(tripId, async transaction => {
      // A removal that held the lock may have revoked the invite since it was resolved.
      if ((await this.linksRepository.findLink(token, transaction))?.revoked !== false) {
        throw createRevokedLinkError();
      }
      await this.linksRepository.insertAcceptance(transaction, linkId, accountId);
      const accountIds = await this.repository.listAccountIds(transaction, tripId);
      if (accountIds.includes(accountId)) {
        return false;
      }
      if (accountIds.length >= LIMITS.membersPerTrip) {
        throw new ApiError('bad_request', `A trip has at most ${LIMITS.membersPerTrip} members`);
      }
      const joinedAt = this.clock.getNow().toISOString();
      const member = { tripId, accountId, nickname: nickname || null, joinedAt };
      await this.repository.insertMember(transaction, member);
      return true;
    });
    return this.trips.getTrip(caller, tripId);
  }

  async setNickname(caller: Caller, tripId: string, nickname: string): Promise<void> {
    await this.trips.getTrip(caller, tripId);
    await this.changeMembers(tripId, async transaction => {
      const member = { tripId, accountId: caller.accountId, nickname: nickname || null };
      await this.repository.updateNickname(transaction, member);
      return true;
    });
  }

  async removeMember(caller: Caller, tripId: string, accountId: string): Promise<void> {
    const isLeaving = accountId === caller.accountId;
    const trip = isLeaving
      ? await this.trips.getTrip(caller, tripId)
      : await this.trips.getOwnedTrip(caller, tripId);
    if (accountId === trip.ownerId) {
      throw new ApiError('bad_request', 'The owner cannot leave; delete the trip instead');
    }
    await this.changeMembers(tripId, async transaction => {
      if (!(await this.repository.deleteMember(transaction, tripId, accountId))) {
        throw new ApiError('not_found', `accountId ${accountId} is not a member of this trip`);
      }
      if (!isLeaving) {
        await this.linksRepository.revokeAcceptedInvites(transaction, tripId, accountId);
      }
      return true;
    });
    this.live.disconnectAccount(accountId);
  }

  /**
   * `applyChange` resolves to whether it changed anything. The new version makes phones fetch the
   * member list, and fails an edit that a removed member has in flight.
   */
  private async changeMembers(
    tripId: string,
    applyChange: (transaction: Queryable) => Promise<boolean>,
  ): Promise<void> {
    await this.database.runTransaction(async transaction => {
      await this.repository.lockTrip(transaction, tripId);
      if (await applyChange(transaction)) {
        await this.repository.incrementVersion(transaction, tripId);
      }
    });
    const trip = await this.trips.findSharedTrip(tripId);
    if (trip) {
      this.live.announceTrip(trip);
    }
  }

  private async resolveInvite(token: string) {
    const resolvedLink = await this.links.resolveLink(token);
    if (resolvedLink.link.kind !== 'edit') {
      throw new ApiError('not_found', 'No invite has this token');
    }
    return resolvedLink;
  }
}
