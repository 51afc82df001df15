import { createSampleTrip } from '../../dev/samples/sample-trip';
import { createUser } from '../../dev/server/test-user';
import { createAppDriver } from './app-driver';
import { setParisTime } from './current-trip';
import { blockServer } from './offline';
import { getTripDate } from './planned-trip';

// A step is a function of the app driver, which `runTour` extends with `stack` and `language`.

export const press = (key, values) => app => app.press(key, values);
export const choose = (key, values) => app => app.choose(key, values);
export const selectTab = key => app => app.selectTab(key);
export const pressCard = (testId, index) => app => app.pressCard(testId, index);
export const fillText = text => app => app.fillText(text);
export const fillMessage = (key, values) => app => app.fillText(app.translate(key, values));
export const openTool = name => app => app.openTool(name);
export const scrollBy = distance => app => app.scrollBy(distance);
export const scrollToEnd = scrollBy(100_000);
export const expandDrawer = app => app.expandDrawer();
export const openStart = app => app.page.goto('/');
export const openHome = app => app.open();
export const openFirstTrip = pressCard(/^trip-card-/);
export const goBack = press('back');
export const closeSheet = press('close');
export const goOffline = app => blockServer(app.page);
export const setTripTime = (day, clockTime) => app => setParisTime(app.page, day, clockTime);
export const waitForCard = testId => app => app.page.getByTestId(testId).first().waitFor();
export const waitForMessage = key => app => app.page.getByText(app.translate(key)).last().waitFor();

export const waitForPdf = app =>
  app.page.frameLocator('iframe').locator('canvas').first().waitFor();

export const mockResponse = (url, status, json) => app =>
  app.page.route(url, route => route.fulfill({ status, json }));

/** For a message that names the sample trip's first city. */
export const pressForParis = key => app =>
  app.press(key, { city: app.language === 'ko' ? '파리' : 'Paris' });

export const addCondition = section => app =>
  app.press('results:addCondition', { label: app.translate(`results:section.${section}`) });

/** `index` counts back from the last chip of the example honeymoon: -2 is its trip type. */
export const changeCondition = index => app =>
  app.page
    .getByRole('button', {
      name: new RegExp(app.translate('results:changeCondition', { label: '.+' })),
    })
    .all()
    .then(chips => chips.at(index).click());

/** The request never settles, so the tour must not wait for it. */
export const stallRequest = path => app =>
  app.page.addInitScript(stalledPath => {
    const { open, send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url) {
      this.send = url.includes(stalledPath) ? () => {} : send;
      open.call(this, method, url);
    };
  }, path);

export async function corruptKeychain({ page }) {
  await page.evaluate(() => localStorage.setItem('duru.credentials', 'unreadable'));
  await page.reload();
}

export const fillStorage = app =>
  app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });

export async function deleteTripElsewhere({ user }) {
  const [{ id }] = (await user.get('/v1/trips')).body.trips;
  await user.delete(`/v1/trips/${id}`);
}

/** React throws when it is given an object to render, which this route has for a title. */
export const corruptBrowseRoutes = mockResponse('**/v1/browse/routes*', 200, {
  items: [{ stops: [{ cityId: 'paris', nights: 1 }], title: {}, titleKo: {} }],
});

export const addBlankTrip = app => app.user.createTrip();

export const addSampleTrip = ({ user, stack, language }) =>
  createSampleTrip(user, { apiUrl: stack.apiUrl, language, startDate: getTripDate(1) });

export async function openTripOptions(app) {
  const [{ title }] = (await app.user.get('/v1/trips')).body.trips;
  await app.press('home:tripOptions', { title });
}

export async function pasteInvite(app) {
  const owner = await createUser(app.stack.apiUrl);
  const trip = await addSampleTrip({ ...app, user: owner });
  await app.fillText((await owner.createLink(trip.id, { kind: 'edit' })).url);
}

/** Runs the steps of each screen in `tour`, in order, and awaits `onScreen(name)` after each. */
export async function runTour(tour, { page, user, stack, language }, onScreen) {
  const app = { ...createAppDriver(page, user, language), stack, language };
  for (const [name, steps] of Object.entries(tour)) {
    for (const runStep of steps) {
      await runStep(app);
      await app.waitUntilSettled();
    }
    await onScreen(name);
  }
}
