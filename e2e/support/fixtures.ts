import { test as base, expect } from '@playwright/test';

import { startPreviewStack } from '../../dev/preview-stack';
import { createUser } from '../../dev/server/test-user';
import { restrictLocatorsToVisible } from './visible-locators';

export { expect };

export const test = base.extend({
  /** Settings for the dev server. `test.use` with another value starts another stack. */
  serverEnvironment: [{}, { scope: 'worker', option: true }],

  stack: [
    async ({ serverEnvironment }, use) => {
      const stack = await startPreviewStack(serverEnvironment);
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, use) => use(stack.appUrl),

  /** A new account with an API client, for set-up and for checking what reached the server. */
  user: async ({ stack }, use) => use(await createUser(stack.apiUrl)),

  page: async ({ page }, use) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await use(restrictLocatorsToVisible(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
