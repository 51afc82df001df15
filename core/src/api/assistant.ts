import { z } from 'zod';

import { editSchema } from '../edits/edit';
import { LIMITS } from '../limits';
import { createTextSchema, dateSchema, idSchema } from '../schemas';
import { scheduleItemSchema } from '../trip/schedule-item';
import { newStopSchema } from '../trip/stop';
import type { Endpoint } from './endpoint';
import { dayTravelChangeSchema } from './scheduling';
import { tripParamsSchema } from './trips';

export const MAX_MESSAGE_LENGTH = 1000;
/** For each trip and account. Older exchanges are deleted. */
export const MAX_STORED_EXCHANGES = 40;

const editsSchema = z.array(editSchema).max(LIMITS.editsPerBatch);

export const itemSnapshotSchema = scheduleItemSchema.pick({
  id: true,
  stopId: true,
  dayOffset: true,
  title: true,
  titleKo: true,
  startTime: true,
  note: true,
});
export type ItemSnapshot = z.infer<typeof itemSnapshotSchema>;

const dayChangeSchema = dayTravelChangeSchema.extend({
  date: dateSchema.nullable(),
  before: z.array(itemSnapshotSchema),
  after: z.array(itemSnapshotSchema),
});
export type DayChange = z.infer<typeof dayChangeSchema>;

const routeChangeSchema = z.object({
  before: z.array(newStopSchema),
  after: z.array(newStopSchema),
  /** Travel between the stops. */
  travelMinBefore: z.int(),
  travelMinAfter: z.int(),
});
export type RouteChange = z.infer<typeof routeChangeSchema>;

const proposalSchema = z.object({
  edits: editsSchema,
  /** Numbered as they will be after `route` has changed. */
  days: z.array(dayChangeSchema),
  route: routeChangeSchema.nullable(),
});
export type Proposal = z.infer<typeof proposalSchema>;

const decisionSchema = z.object({
  status: z.enum(['accepted', 'rejected', 'undone']),
  undoEdits: editsSchema.default([]),
  /** What a companion had changed in between, and was therefore left as it was. */
  skippedItems: z
    .array(scheduleItemSchema.pick({ title: true, titleKo: true }))
    .max(LIMITS.editsPerBatch)
    .default([]),
  isRouteSkipped: z.boolean().default(false),
});
export type Decision = z.infer<typeof decisionSchema>;

/** A message and its answer. */
const exchangeSchema = z.object({
  id: idSchema,
  text: z.string(),
  /** In the language of `text`. */
  reply: z.string(),
  /** Messages that the user can send next with one tap. */
  choices: z.array(z.string()),
  proposal: proposalSchema.nullable(),
  decision: decisionSchema.nullable(),
});
export type Exchange = z.infer<typeof exchangeSchema>;

export const sendAssistantMessage = {
  method: 'POST',
  path: '/v1/trips/:id/assistant',
  summary: 'Send a message to the assistant (AI Self Pack); it never changes the trip',
  params: tripParamsSchema,
  body: z.object({ text: createTextSchema(MAX_MESSAGE_LENGTH).min(1) }),
  response: exchangeSchema,
} satisfies Endpoint;

export const listAssistantExchanges = {
  method: 'GET',
  path: '/v1/trips/:id/assistant',
  summary: "List the caller's own conversation about the trip, oldest first (AI Self Pack)",
  params: tripParamsSchema,
  response: z.object({ exchanges: z.array(exchangeSchema) }),
} satisfies Endpoint;

export const saveProposalDecision = {
  method: 'PUT',
  path: '/v1/trips/:id/assistant/:exchangeId/decision',
  summary: 'Record what the caller did with a proposal; it does not change the trip',
  params: tripParamsSchema.extend({ exchangeId: idSchema }),
  body: decisionSchema,
} satisfies Endpoint;
