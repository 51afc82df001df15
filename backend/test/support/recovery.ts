import { createId } from '@duru/core/ids';
import { afterAll } from 'vitest';

import { startMailCatcher } from '../../../dev/server/mail-catcher';
import { getSuccessfulBody } from '../../../dev/server/test-user';
import { setUpTestServer } from './test-server';

export function createEmail() {
  return `${createId()}@example.com`;
}

/** Runs the test server with a mail catcher as its SMTP server. */
export async function setUpRecoveryServer() {
  const mailCatcher = await startMailCatcher();
  afterAll(() => mailCatcher.stop());
  const server = setUpTestServer({ environment: mailCatcher.environment });

  async function requestCode(email: string) {
    getSuccessfulBody(await server.anonymous.post('/v1/recovery/codes', { email }));
    return mailCatcher.findLatestCode(email);
  }

  async function verifyEmail(user, email: string, options = {}) {
    const code = await requestCode(email);
    return getSuccessfulBody(await user.post('/v1/me/email', { email, code, ...options }));
  }

  return { server, mailCatcher, requestCode, verifyEmail };
}
