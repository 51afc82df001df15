import { z } from 'zod';

import { languageSchema } from '../language';
import { accountSchema } from './accounts';
import type { Endpoint } from './endpoint';

export const RECOVERY_CODE = {
  digitCount: 8,
  validityMin: 10,
  attemptLimit: 5,
  sendLimit: 5,
} as const;

const emailSchema = z.string().max(254).normalize('NFKC').trim().toLowerCase().check(z.email());

/** Accepts a code as it was pasted: with spaces, hyphens, full-width digits or a label around it. */
const recoveryCodeSchema = z
  .string()
  .max(200)
  .normalize('NFKC')
  .overwrite(text => text.replace(/\D/g, ''))
  .refine(
    digits => digits.length === RECOVERY_CODE.digitCount,
    `must contain ${RECOVERY_CODE.digitCount} digits`,
  );

const verificationSchema = z.object({
  email: emailSchema,
  code: recoveryCodeSchema,
  signsOutOtherDevices: z.boolean().default(false),
});
export type Verification = z.infer<typeof verificationSchema>;

const recoveryResultSchema = z.object({
  account: accountSchema,
  /** `recovered` when the address led to another account than the caller's. */
  outcome: z.enum(['protected', 'recovered']),
});
export type RecoveryResult = z.infer<typeof recoveryResultSchema>;

export const sendRecoveryCode = {
  method: 'POST',
  path: '/v1/recovery/codes',
  summary: 'Mail a single-use code; the answer is the same for known and unknown addresses',
  isPublic: true,
  body: z.object({ email: emailSchema, language: languageSchema.default('ko') }),
} satisfies Endpoint;

export const verifyEmail = {
  method: 'POST',
  path: '/v1/me/email',
  summary: "Protect the caller's account with an address, or merge it into the account that has it",
  body: verificationSchema,
  response: recoveryResultSchema,
} satisfies Endpoint;

export const recoverAccount = {
  method: 'POST',
  path: '/v1/recovery/tokens',
  summary: "Get a device token for an address's account, which is created if there is none",
  isPublic: true,
  status: 201,
  body: verificationSchema,
  response: recoveryResultSchema.extend({ token: z.string() }),
} satisfies Endpoint;
