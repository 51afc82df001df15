import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema, idSchema, instantSchema } from '../schemas';
import type { Endpoint } from './endpoint';
import { tripParamsSchema, tripResponseSchema } from './trips';

const linkKindSchema = z.enum(['view', 'edit']);

const shareLinkSchema = z.object({
  id: idSchema,
  token: z.string(),
  url: z.string(),
  tripId: idSchema,
  kind: linkKindSchema,
  /** The estimate that a view link shows. With null, it shows the itinerary. */
  estimateId: idSchema.nullable(),
  revoked: z.boolean(),
  createdAt: instantSchema,
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const tokenParamsSchema = z.object({ token: z.string() });

export const nicknameFieldsSchema = z.object({ nickname: createTextSchema(LIMITS.nicknameLength) });

export const createLink = {
  method: 'POST',
  path: '/v1/trips/:id/links',
  summary: 'Create a view link or an edit invite (owner only)',
  status: 201,
  params: tripParamsSchema,
  body: z
    .object({ kind: linkKindSchema, estimateId: idSchema.nullish() })
    .refine(({ kind, estimateId }) => kind === 'view' || !estimateId, {
      path: ['estimateId'],
      message: 'is allowed only when kind is view',
    }),
  response: z.object({ link: shareLinkSchema }),
} satisfies Endpoint;

export const listLinks = {
  method: 'GET',
  path: '/v1/trips/:id/links',
  summary: 'List the links that are not revoked, oldest first (owner only)',
  params: tripParamsSchema,
  response: z.object({ links: z.array(shareLinkSchema) }),
} satisfies Endpoint;

export const revokeLink = {
  method: 'DELETE',
  path: '/v1/trips/:id/links/:linkId',
  summary: 'Revoke a link (owner only)',
  params: tripParamsSchema.extend({ linkId: idSchema }),
} satisfies Endpoint;

export const getInvite = {
  method: 'GET',
  path: '/v1/invites/:token',
  summary: 'Describe the trip that an invite leads to, without accepting it',
  params: tokenParamsSchema,
  response: z.object({
    invite: tripResponseSchema.shape.trip
      .pick({ title: true, startDate: true, stops: true })
      .extend({ ownerNickname: z.string().nullable(), isMember: z.boolean() }),
  }),
} satisfies Endpoint;
export type Invite = z.infer<typeof getInvite.response>['invite'];

export const acceptInvite = {
  method: 'POST',
  path: '/v1/invites/:token/accept',
  summary: 'Join a trip as an editor; accepting again changes nothing',
  params: tokenParamsSchema,
  body: nicknameFieldsSchema.partial().default({}),
  response: tripResponseSchema,
} satisfies Endpoint;

export const setNickname = {
  method: 'PUT',
  path: '/v1/trips/:id/nickname',
  summary: "Set the caller's nickname in a trip; empty text clears it",
  params: tripParamsSchema,
  body: nicknameFieldsSchema,
} satisfies Endpoint;

export const removeMember = {
  method: 'DELETE',
  path: '/v1/trips/:id/members/:accountId',
  summary: "Remove a member (owner only), or leave by giving the caller's own accountId",
  params: tripParamsSchema.extend({ accountId: idSchema }),
} satisfies Endpoint;
