import { z } from 'zod';

import { idSchema, instantSchema } from '../schemas';
import type { Endpoint } from './endpoint';
import { packSchema } from './packs';

export const accountSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  freeAiUsed: z.boolean(),
  freeEstimateUsed: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const createAccount = {
  method: 'POST',
  path: '/v1/accounts',
  summary: 'Create an anonymous account and its device token',
  isPublic: true,
  status: 201,
  response: z.object({ token: z.string(), account: accountSchema }),
} satisfies Endpoint;

export const getMe = {
  method: 'GET',
  path: '/v1/me',
  summary: "Get the caller's account and active packs",
  response: z.object({ account: accountSchema, packs: z.array(packSchema) }),
} satisfies Endpoint;
