import {
  listAssistantExchanges,
  saveProposalDecision,
  sendAssistantMessage,
} from '@duru/core/api/assistant';
import type { BodyOf, ParamsOf, ResponseOf } from '@duru/core/api/endpoint';
import { Body, Controller, Param } from '@nestjs/common';

import { CurrentCaller, type Caller } from '../accounts/caller';
import { Route } from '../http/route.decorator';
import { TripId } from '../trips/trip-id.decorator';
import { AssistantService } from './assistant.service';

@Controller()
export class AssistantController {
  constructor(private readonly assistant: AssistantService) {}

  @Route(sendAssistantMessage)
  sendMessage(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
    @Body({ schema: sendAssistantMessage.body }) { text }: BodyOf<typeof sendAssistantMessage>,
  ): Promise<ResponseOf<typeof sendAssistantMessage>> {
    return this.assistant.sendMessage(caller, tripId, text);
  }

  @Route(listAssistantExchanges)
  async listExchanges(
    @CurrentCaller() caller: Caller,
    @TripId() tripId: string,
  ): Promise<ResponseOf<typeof listAssistantExchanges>> {
    return { exchanges: await this.assistant.listExchanges(caller, tripId) };
  }

  @Route(saveProposalDecision)
  saveDecision(
    @CurrentCaller() caller: Caller,
    @Param({ schema: saveProposalDecision.params }) params: ParamsOf<typeof saveProposalDecision>,
    @Body({ schema: saveProposalDecision.body }) decision: BodyOf<typeof saveProposalDecision>,
  ): Promise<void> {
    return this.assistant.saveDecision(caller, params.id, params.exchangeId, decision);
  }
}
