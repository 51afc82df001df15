import type { Decision, Exchange } from '@duru/core/api/assistant';
import { createId } from '@duru/core/ids';
import { Injectable } from '@nestjs/common';

import type { Caller } from '../accounts/caller';
import { requirePack } from '../entitlements/require-pack';
import { ApiError } from '../http/api-error';
import { RequestsService } from '../requests/requests.service';
import { TripsService } from '../trips/trips.service';
import { answerMessage } from './answer-message';
import { AssistantTools } from './assistant-tools';
import { AssistantRepository } from './assistant.repository';
import { EMPTY_MEMORY } from './parser/action';

@Injectable()
export class AssistantService {
  constructor(
    private readonly repository: AssistantRepository,
    private readonly requests: RequestsService,
    private readonly tools: AssistantTools,
    private readonly trips: TripsService,
  ) {}

  async sendMessage(caller: Caller, tripId: string, text: string): Promise<Exchange> {
    const { trip, key } = await this.openConversation(caller, tripId);
    const context = {
      trip,
      catalogue: this.tools.catalogue,
      gazetteer: this.requests.getGazetteer(),
      today: this.tools.getToday(trip),
      memory: (await this.repository.findMemory(key)) ?? EMPTY_MEMORY,
    };
    const { memory, ...answer } = await answerMessage(text, context, this.tools);
    const exchange = { id: createId(), text, ...answer, decision: null };
    await this.repository.insertExchange(key, exchange, memory);
    return exchange;
  }

  async listExchanges(caller: Caller, tripId: string): Promise<Exchange[]> {
    const { key } = await this.openConversation(caller, tripId);
    return this.repository.listExchanges(key);
  }

  async saveDecision(
    caller: Caller,
    tripId: string,
    exchangeId: string,
    decision: Decision,
  ): Promise<void> {
    const { key } = await this.openConversation(caller, tripId);
    if (!(await this.repository.updateDecision(key, exchangeId, decision))) {
      throw new ApiError('not_found', `exchangeId ${exchangeId} has no proposal`);
    }
  }

  /** Checks access to the trip, and then the pack. */
  private async openConversation(caller: Caller, tripId: string) {
    const trip = await this.trips.getTrip(caller, tripId);
    requirePack(caller, 'ai');
    return { trip, key: { tripId, accountId: caller.accountId } };
  }
}
