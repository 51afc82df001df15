import type { Page } from '@playwright/test';

/** Opens Home as `user`, as if this phone had created that account. */
export async function openApp(page: Page, user: { accountId: string; token: string }) {
  await page.goto('/health');
  await page.evaluate(
    credentials => localStorage.setItem('duru.credentials', JSON.stringify(credentials)),
    { accountId: user.accountId, token: user.token },
  );
  await page.goto('/');
}
