import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../schemas';
import type { Endpoint } from './endpoint';

export const packKindSchema = z.enum(['self', 'ai']);
export type PackKind = z.infer<typeof packKindSchema>;

export const PACK_VALIDITY_DAYS = 365;

/** Null is unlimited. */
export const PACK_ESTIMATE_QUOTAS = { self: 20, ai: null } as const;

export const packSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  kind: packKindSchema,
  purchasedAt: instantSchema,
  expiresAt: instantSchema,
  paymentRef: z.string(),
  estimatesLeft: z.int().nullable(),
});
export type Pack = z.infer<typeof packSchema>;

/** The AI Self Pack includes everything in the Self Pack. */
export function hasActivePack(packs: readonly Pack[], requiredKind: PackKind, now: Date): boolean {
  return packs.some(
    pack =>
      now.getTime() < Date.parse(pack.expiresAt) && (pack.kind === 'ai' || requiredKind === 'self'),
  );
}

export const redeemReceipt = {
  method: 'POST',
  path: '/v1/packs',
  summary: 'Verify a store receipt and grant or restore its pack',
  status: 201,
  body: z.object({
    kind: packKindSchema,
    platform: createTextSchema(20).describe('ios or android'),
    receipt: createTextSchema(20_000).min(1),
  }),
  response: z.object({ pack: packSchema }),
} satisfies Endpoint;
