import { readFileSync } from 'node:fs';

import { MESSAGE_KEYS } from './messages';

const MIN_TARGET_SIZE = 44;
const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Runs in the page. Checks the front sheet, or else the front screen. */
function findLayoutDefects({ minTargetSize, messageKeys }) {
  const controlSelector = `input, textarea, button, a, ${['button', 'tab', 'radio', 'checkbox', 'link'].map(role => `[role=${role}]`).join()}`;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const defects = [];

  function isInHorizontalList(element) {
    const parent = element.parentElement;
    return (
      parent &&
      (/auto|scroll/.test(getComputedStyle(parent).overflowX) || isInHorizontalList(parent))
    );
  }

  function overflowsSideways(element) {
    if (element.closest('[data-testid=map], [aria-hidden=true]') || isInHorizontalList(element)) {
      return false;
    }
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1;
  }

  for (const element of root.querySelectorAll(`[dir=auto], ${controlSelector}`)) {
    if (!element.checkVisibility({ visibilityProperty: true })) {
      continue;
    }
    // Icons are glyphs in the private use area.
    const label = (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, '').trim();
    const { offsetWidth, offsetHeight } = element;
    if (element.matches(controlSelector)) {
      if (label === '') {
        defects.push(`unlabelled control: ${element.outerHTML.slice(0, 120)}`);
      }
      // The map sends a tap to the nearest marker, so a marker's box is not its target.
      const isMapMarker = element.matches('[data-testid^=map-marker-]');
      if (!isMapMarker && Math.min(offsetWidth, offsetHeight) < minTargetSize) {
        defects.push(`target of ${offsetWidth}×${offsetHeight}: ${label}`);
      }
    }
    if (overflowsSideways(element)) {
      defects.push(`horizontal overflow: ${label}`);
    }
    if (messageKeys.includes(label) || /^[a-z]\w*(\.\w+)+$|\{\{|undefined|NaN/.test(label)) {
      defects.push(`raw message key or value: ${label}`);
    }
  }
  return defects;
}

/** Loading axe is slow, so each frame loads it only once. */
async function findAxeViolations(page) {
  for (const frame of page.frames()) {
    if (await frame.evaluate(() => !window.axe)) {
      await frame.evaluate(AXE_SOURCE);
    }
  }
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations;
  });
}

/** Returns a line for each accessibility or layout defect of the screen that `page` shows. */
export async function auditScreen(page) {
  const axeDefects = (await findAxeViolations(page))
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  const layoutDefects = await page.evaluate(findLayoutDefects, {
    minTargetSize: MIN_TARGET_SIZE,
    messageKeys: MESSAGE_KEYS,
  });
  return [...axeDefects, ...layoutDefects];
}
