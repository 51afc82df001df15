import { rmSync } from 'node:fs';

import notifee from '@notifee/react-native';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';

import { connectNetwork, disconnectNetwork, drainNetwork } from './native-network';
import {
  fixture,
  launchSignedIn,
  layOutViews,
  listStringsOutsideText,
  loadEntryPoint,
  waitUntilLoaded,
} from './phone-app';

const { tripId, inviteToken } = fixture;
const BROWSE_ITEM = {
  title: 'Paris',
  stops: [{ cityId: 'paris', nights: 3 }],
  season: 'spring',
  tripType: 'other',
};

const findMessage = key => () => screen.findAllByText(i18next.t(key));
const findLabel = key => () => screen.findAllByLabelText(i18next.t(key));
const findTestId = testId => () => screen.findAllByTestId(testId);

/** A description, a route, its params, and a query for content that the loaded screen shows. */
const SCREENS = [
  ['Home', 'Tabs', { screen: 'Home' }, findTestId(`trip-card-${tripId}`)],
  ['Studio', 'Tabs', { screen: 'Studio' }, findMessage('studio:firstStops')],
  ['Browse', 'Tabs', { screen: 'Browse' }, findTestId('browse-card')],
  ['Today', 'Tabs', { screen: 'Today' }, findTestId('tonight')],
  ['Me', 'Tabs', { screen: 'Me' }, findMessage('me:export.title')],
  ['the Route panel', 'Trip', { tripId }, findTestId('timeline-stop')],
  ['the Estimate panel', 'Trip', { tripId, panel: 'estimate' }, findTestId('flight-option')],
  ['the Bookings panel', 'Trip', { tripId, panel: 'bookings' }, findTestId('booking-row')],
  ['the Days panel', 'Trip', { tripId, panel: 'days' }, findTestId('line-chip')],
  [
    'a place',
    'CityGuide',
    { cityId: 'paris', placeId: 'paris.louvre-museum' },
    findTestId('weekday-hours'),
  ],
  ...[
    ['About', undefined, findMessage('me:about.prices.title')],
    ['Assistant', { tripId, text: 'Plan day 2' }, findTestId('proposal')],
    ['BrowseDetail', { item: BROWSE_ITEM }, findTestId('timeline-stop')],
    ['Budget', { tripId }, findTestId('budget-total')],
    ['Checklist', { tripId }, findLabel('checklist:newItem.todo')],
    ['CityGuide', { cityId: 'paris', tripId }, findTestId('place-card')],
    ['DayPreview', { tripId, day: 1 }, findLabel('preview:next')],
    ['DeletedTrips', undefined, findMessage('me:deletedTrips.empty')],
    ['EditBooking', { tripId, type: 'train' }, findLabel('bookings:form.confirmationCode')],
    ['EditExpense', { tripId }, findLabel('expenses:form.amount')],
    ['EditItem', { tripId, day: 1 }, findLabel('days:form.note')],
    ['EditRoute', { tripId }, findTestId('stop-row')],
    ['EditTripDetails', { tripId }, findMessage('route:startDateHint')],
    ['Expenses', { tripId }, findTestId('spent-total')],
    ['Exports', { tripId }, findMessage('tripExports:calendar.summary')],
    ['Guidebook', { tripId }, findLabel('guidebook:regenerate')],
    ['Join', {}, findLabel('share:join.code')],
    ['Packs', undefined, findTestId('active-pack')],
    ['Passes', { tripId }, findTestId('pass-recommendation')],
    ['ProtectTrips', {}, findLabel('recovery:email.label')],
    ['RouteResults', { text: 'Italy 7 nights' }, findTestId('route-card')],
    ['Share', { tripId }, findTestId('link-invite')],
    ['TripCheck', { tripId }, findTestId('finding-missingBed')],
  ].map(row => [row[0], ...row]),
];

/** Declares the tests of the whole app, against the real server, on one kind of phone. */
export function describeApp(operatingSystem, locale) {
  const consoleError = jest.spyOn(console, 'error');
  let RootComponent;

  beforeAll(() => {
    // The drawer and the sortable lists warn on every render that they find no native view.
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    // A screen's first query also waits for Babel to transform it.
    configure({ asyncUtilTimeout: 90_000 });
    RootComponent = loadEntryPoint(operatingSystem, locale);
    const headers = { 'content-type': 'application/pdf' };
    BlobUtil.sendRequest.mockResolvedValue({ status: 200, headers, body: '%PDF' });
  });
  beforeEach(connectNetwork);
  afterEach(async () => {
    screen.unmount();
    await drainNetwork();
    // React logs here whatever an error boundary catches.
    expect(consoleError).not.toHaveBeenCalled();
  });
  afterAll(() => rmSync(BlobUtil.rootDirectory, { recursive: true, force: true }));

  test("Start is in the phone's language", async () => {
    render(<RootComponent />);

    expect(await screen.findByText(i18next.t('start:start', { lng: locale }))).toBeOnTheScreen();
  });

  test('Start creates an account and stores it in the keychain', async () => {
    render(<RootComponent />);

    fireEvent.press(await screen.findByText(i18next.t('start:start', { lng: locale })));

    await screen.findByText(i18next.t('home:myTrips'));
    expect(Keychain.setGenericPassword).toHaveBeenCalledTimes(1);
  });

  test.each(SCREENS)('renders %s', async (_description, route, params, findContent) => {
    const navigation = await launchSignedIn(RootComponent);

    await act(async () => navigation.navigate(route, params));
    await findContent();
    await layOutViews();
    await waitUntilLoaded();

    expect(listStringsOutsideText()).toEqual([]);
  });

  test('shows the stored trip after a cold start with no network', async () => {
    await launchSignedIn(RootComponent);
    screen.unmount();
    disconnectNetwork();

    const navigation = await launchSignedIn(RootComponent);
    await act(async () => navigation.navigate('Tabs', { screen: 'Today' }));

    expect(await screen.findByTestId('tonight')).toBeOnTheScreen();
  });

  test('opens the invite whose link launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(`duru://invite/${inviteToken}`);

    await launchSignedIn(RootComponent);

    expect(await screen.findByText(i18next.t('share:join.alreadyMember'))).toBeOnTheScreen();
  });

  test('opens the bookings whose reminder launched the app', async () => {
    await launchSignedIn(RootComponent);
    screen.unmount();
    notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: { tripId } } });

    await launchSignedIn(RootComponent);

    expect(await screen.findByTestId('booking-row')).toBeOnTheScreen();
  });

  test('saves an edit, whose id needs random numbers', async () => {
    const navigation = await launchSignedIn(RootComponent);
    await act(async () => navigation.navigate('Checklist', { tripId }));
    const input = screen.getByLabelText(i18next.t('checklist:newItem.todo'));
    const title = `Charge the ${operatingSystem} phone`;

    fireEvent.changeText(input, title);
    fireEvent(input, 'submitEditing');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
}
