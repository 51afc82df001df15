import path from 'node:path';

import { getFutureDate } from '../../dev/server/future-date';
import { openApp } from './open-app';

export { getFutureDate, openApp };

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope, name) {
  return getButton(scope, name).click();
}

/** Opens `trip` from Home, and then the panel labelled `panelLabel`, if given. */
export async function openTrip(page, user, trip, panelLabel) {
  await openApp(page, user);
  await page.getByTestId(`trip-card-${trip.id}`).click();
  if (panelLabel) {
    await page.getByRole('tab', { name: panelLabel, exact: true }).click();
  }
}

export function openTab(page, label) {
  return page.getByRole('tab', { name: label, exact: true }).click();
}

/** Starts on Home. */
export async function renameTrip(page, trip, title) {
  await page.getByRole('button', { name: `Options for ${trip.title}` }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByLabel('Trip name').fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: `Options for ${title}` }).waitFor();
}

export async function openTripTool(page, toolLabel) {
  await page.getByRole('button', { name: /^(Trip tools|여행 도구)$/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${toolLabel}`) })
    .click();
}

/** The drawer's content scrolls only when it is fully open. */
export async function expandDrawer(page) {
  await page.getByRole('button', { name: /Expand the panel|패널 펼치기/ }).click();
  await page.getByRole('button', { name: /Show more of the map|지도 넓게 보기/ }).waitFor();
}

export async function fillDateTimeField(page, label, value) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await page.getByTestId('picker-input').fill(value);
  await page.getByTestId('picker-done').click();
}

/** Saves a picture when SCREENSHOT_DIRECTORY is set. */
export async function captureScreen(page, name) {
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`),
      animations: 'disabled',
    });
  }
}
