import { z } from 'zod';

import { idSchema, instantSchema } from '../schemas';
import type { Endpoint } from './endpoint';
import { packSchema } from './packs';

export const accountSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  freeAiUsed: z.boolean(),
  freeEstimateUsed: z.boolean(),
  /** The verified recovery address, if the user gave one. */
  email: z.string().nullable(),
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

const accountExportSchema = z.object({
  exportedAt: instantSchema,
  account: accountSchema,
  /** The account's stored rows, by table. */
  records: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});
export type AccountExport = z.infer<typeof accountExportSchema>;

export const exportAccount = {
  method: 'GET',
  path: '/v1/me/export',
  summary: 'Export everything that is stored about the caller',
  response: accountExportSchema,
} satisfies Endpoint;

export const deleteAccount = {
  method: 'DELETE',
  path: '/v1/me',
  summary: "Delete the caller's account; each shared trip passes to its longest-standing companion",
} satisfies Endpoint;
