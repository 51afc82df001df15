import { expandDrawer, openApp, openTripTool } from './actions';
import { createTranslator } from './messages';

/** More than the frames by which `useValueAfterPaint` delays the map of a new screen. */
const STABLE_FRAME_COUNT = 10;

/** Runs in the page. Resolves once the DOM has not changed for `frameCount` idle frames. */
function waitForStableFrames(frameCount) {
  return new Promise(resolve => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    requestAnimationFrame(function countFrame() {
      if (++stableFrameCount < frameCount) {
        requestAnimationFrame(() => requestIdleCallback(countFrame, { timeout: 300 }));
      } else {
        observer.disconnect();
        resolve(document.fonts.ready.then(() => null));
      }
    });
  });
}

export function waitUntilRendered(page) {
  return page.evaluate(waitForStableFrames, STABLE_FRAME_COUNT);
}

/** Runs in the page. Scrolls the list that is in front by `distance` points. */
function scrollFrontList(distance) {
  const list = document
    .elementsFromPoint(innerWidth / 2, innerHeight * 0.65)
    .find(
      element =>
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        element.scrollHeight > element.clientHeight,
    );
  if (list) {
    list.scrollTop += distance;
  }
}

/** Drives the app in `language`. Controls are named by message key and interpolation values. */
export function createAppDriver(page, user, language) {
  const translate = createTranslator(language);
  const pendingRequests = new Set();
  page.on('request', request => request.url().includes('/v1/') && pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());

  /** Looks only inside the front sheet, if one is open. */
  async function findControl(role, name) {
    const dialogs = page.locator('[aria-modal="true"]');
    const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
    return scope.getByRole(role, { name }).first();
  }

  async function pressControl(role, key, values) {
    const prefix = translate(key, values).replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
    await (await findControl(role, new RegExp(`^${prefix}`))).click();
  }

  return {
    page,
    user,
    translate,
    open: () => openApp(page, user),
    press: (key, values) => pressControl('button', key, values),
    choose: (key, values) => pressControl('radio', key, values),
    selectTab: key => pressControl('tab', key),
    pressCard: (testId, index = 0) =>
      page.getByTestId(testId).filter({ visible: true }).nth(index).click(),
    fillText: async text => (await findControl('textbox')).fill(text),
    expandDrawer: () => expandDrawer(page),
    openTool: name => openTripTool(page, translate(`trip:tool.${name}.title`)),
    scrollBy: distance => page.evaluate(scrollFrontList, distance),
    async waitUntilSettled() {
      do {
        await waitUntilRendered(page);
      } while (pendingRequests.size > 0);
    },
  };
}
