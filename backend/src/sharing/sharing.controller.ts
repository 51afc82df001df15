import type { BodyOf, ParamsOf, ResponseOf } from '@duru/core/api/endpoint';
import {
  acceptInvite,
  createLink,
  getInvite,
  listLinks,
  removeMember,
  revokeLink,
  setNickname,
} from '@duru/core/api/sharing';
import { Body, Controller, Param } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { Route } from '../http/route.decorator';
import { TripId } from '../trips/trip-id.decorator';
import { LinksService } from './links.service';
import { MembersService } from './members.service';

@Controller()
export class SharingController {
  constructor(
    private readonly links: LinksService,
    private readonly members: MembersService,
  ) {}

  @Route(createLink)
  async createLink(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Body({ schema: createLink.body }) body: BodyOf<typeof createLink>,
  ): Promise<ResponseOf<typeof createLink>> {
    return { link: await this.links.createLink(caller, tripId, body) };
  }

  @Route(listLinks)
  async listLinks(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
  ): Promise<ResponseOf<typeof listLinks>> {
    return { links: await this.links.listLinks(caller, tripId) };
  }

  @Route(revokeLink)
  revokeLink(
    @CurrentCaller() caller: Caller,
    @Param({ schema: revokeLink.params }) { id, linkId }: ParamsOf<typeof revokeLink>,
  ): Promise<void> {
    return this.links.revokeLink(caller, id, linkId);
  }

  @Route(getInvite)
  async getInvite(
    @CurrentCaller() caller: Caller,
    @Param({ schema: getInvite.params }) { token }: ParamsOf<typeof getInvite>,
  ): Promise<ResponseOf<typeof getInvite>> {
    return { invite: await this.members.getInvite(caller, token) };
  }

  @Route(acceptInvite)
  async acceptInvite(
    @CurrentCaller() caller: Caller,
    @Param({ schema: acceptInvite.params }) { token }: ParamsOf<typeof acceptInvite>,
    @Body({ schema: acceptInvite.body }) { nickname }: BodyOf<typeof acceptInvite>,
  ): Promise<ResponseOf<typeof acceptInvite>> {
    return { trip: await this.members.acceptInvite(caller, token, nickname) };
  }

  @Route(setNickname)
  setNickname(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Body({ schema: setNickname.body }) { nickname }: BodyOf<typeof setNickname>,
  ): Promise<void> {
    return this.members.setNickname(caller, tripId, nickname);
  }

  @Route(removeMember)
  removeMember(
    @CurrentCaller() caller: Caller,
    @Param({ schema: removeMember.params }) { id, accountId }: ParamsOf<typeof removeMember>,
  ): Promise<void> {
    return this.members.removeMember(caller, id, accountId);
  }
}
