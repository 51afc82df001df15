import type { Page } from '@playwright/test';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };

/** Gives the preview a notched phone's safe area and a text size. Call it before the app opens. */
export async function emulatePhone(page: Page, fontScale: number): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCHED_PHONE_INSETS });
  await page.addInitScript(`localStorage.setItem('preview.fontScale', '${fontScale}')`);
}
