import { createId } from '@duru/core/ids';
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';

import { getSuccessfulBody } from '../../dev/server/test-user';
import { setUpTestServer } from './support/test-server';
import { createBookingEdit, createItemEdit, FLIGHT } from './support/trip-files';

const server = setUpTestServer();
let user;
let trip;

beforeEach(async () => {
  user = await server.createUser();
  const stops = [
    { cityId: 'paris', nights: 2 },
    { cityId: 'london', nights: 2 },
  ];
  trip = await user.createTrip({ title: '봄 "여행"\r\nX: 1', startDate: '2027-05-01', stops });
});

async function exportFile(name, ...edits) {
  getSuccessfulBody(await user.postEdits(trip.id, edits));
  return (await user.get(`/v1/trips/${trip.id}/${name}`)).body;
}

describe.each(['calendar.ics', 'places.gpx', 'places.kml', 'costs.csv'])('%s', name => {
  test('is free, and is named safely after the trip', async () => {
    const { headers } = await user.get(`/v1/trips/${trip.id}/${name}`);

    expect(headers.get('content-disposition')).toContain(encodeURIComponent('봄-여행-X-1.'));
  });

  test("is not found for another account's trip", async () => {
    const otherUser = await server.createUser();

    expect((await otherUser.get(`/v1/trips/${trip.id}/${name}`)).body.code).toBe('not_found');
  });
});

describe('the calendar', () => {
  async function exportEvents(...edits) {
    const calendar = ICAL.Component.fromString(await exportFile('calendar.ics', ...edits));
    return calendar.getAllSubcomponents('vevent').map(component => {
      const { summary, description, startDate, endDate } = new ICAL.Event(component);
      return { summary, description, start: String(startDate), end: String(endDate) };
    });
  }

  test('gives a flight from Incheon to Paris as UTC instants', async () => {
    expect(await exportEvents(createBookingEdit())).toMatchObject([
      { summary: FLIGHT.title, start: '2027-05-01T03:00:00Z', end: '2027-05-01T17:00:00Z' },
    ]);
  });

  test("times a travel day's items in the zone of their own stop", async () => {
    const [paris, london] = trip.stops;

    const events = await exportEvents(
      createItemEdit({ stopId: paris.id, dayOffset: 2, startTime: '09:00', durationMin: 90 }),
      createItemEdit({ stopId: london.id, dayOffset: 0, startTime: '18:00' }),
    );

    expect(events).toMatchObject([
      { start: '2027-05-03T07:00:00Z', end: '2027-05-03T08:30:00Z' },
      { start: '2027-05-03T17:00:00Z', end: '2027-05-03T18:00:00Z' },
    ]);
  });

  test('makes an untimed item an all-day event', async () => {
    expect(await exportEvents(createItemEdit({ day: 2 }))).toMatchObject([
      { start: '2027-05-02', end: '2027-05-03' },
    ]);
  });

  test('leaves out a cancelled booking', async () => {
    expect(await exportEvents(createBookingEdit({ status: 'cancelled' }))).toEqual([]);
  });

  test('keeps long text with separators and emoji intact', async () => {
    const note = `${'맛집; 예약, 😀 '.repeat(30)}\nEND:VEVENT`;

    expect(await exportEvents(createItemEdit({ day: 1, note }))).toMatchObject([
      { description: note },
    ]);
  });

  test('holds no paid content: a pack changes nothing in it', async () => {
    const calendarWithoutPack = await exportFile('calendar.ics', createBookingEdit());
    await user.buyPack('self');

    expect((await user.get(`/v1/trips/${trip.id}/calendar.ics`)).body).toBe(calendarWithoutPack);
  });
});

describe.each([
  ['places.gpx', gpx],
  ['places.kml', kml],
])('the features of %s', (name, toGeoJson) => {
  async function exportFeatures(...edits) {
    const xml = await exportFile(`${name}?lang=ko`, ...edits);
    const { features } = toGeoJson(new DOMParser().parseFromString(xml, 'text/xml'));
    return features.map(({ properties, geometry }) => [properties.name, ...geometry.coordinates]);
  }

  test('are the located items and bookings, in the requested language', async () => {
    const features = await exportFeatures(
      createItemEdit({ day: 1, titleKo: '루브르', lat: 48.861, lon: 2.336 }),
      createItemEdit({ day: 1 }),
      createBookingEdit({ lat: 37.46, lon: 126.44 }),
    );

    expect(features).toEqual([
      ['루브르', 2.336, 48.861],
      [FLIGHT.title, 126.44, 37.46],
    ]);
  });

  test('escape markup and drop control characters', async () => {
    const edit = createItemEdit({ day: 1, title: 'A\u0001 & <b>', lat: 1, lon: 2 });

    expect(await exportFeatures(edit)).toEqual([['A & <b>', 2, 1]]);
  });
});

describe('the costs', () => {
  async function exportRows(...edits) {
    return Papa.parse(await exportFile('costs.csv', ...edits), {
      header: true,
      skipEmptyLines: true,
    }).data;
  }

  function listExpenseEdits(category) {
    const participant = { id: createId(), name: '민지', isRemoved: false };
    const expense = {
      id: createId(),
      title: 'Dinner',
      category,
      date: '2027-05-02',
      price: { amount: 100, currency: 'EUR', rate: 1500, rateDate: '2027-05-02' },
      payerId: participant.id,
      shares: [{ participantId: participant.id, amount: null }],
    };
    return [
      { type: 'addParticipant', participant },
      { type: 'addExpense', expense },
    ];
  }

  test('start with a byte order mark and a header, even with no rows', async () => {
    const response = await fetch(`${server.url}/v1/trips/${trip.id}/costs.csv?lang=ko`, {
      headers: { authorization: `Bearer ${user.token}` },
    });

    expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\uFEFF"날짜",/);
  });

  test("list a booking's price and note", async () => {
    expect(
      await exportRows(createBookingEdit({ priceKrw: 2_400_000, note: 'a,\n"b"' })),
    ).toMatchObject([
      { Date: '2027-05-01', Title: FLIGHT.title, 'Cost (won)': '2400000', Note: 'a,\n"b"' },
    ]);
  });

  test('convert an expense at the rate of its entry', async () => {
    expect(await exportRows(...listExpenseEdits('food'))).toMatchObject([
      { Amount: '100', Currency: 'EUR', 'Cost (won)': '150000', 'Paid by': '민지' },
    ]);
  });

  test('do not count a repayment as a cost', async () => {
    expect(await exportRows(...listExpenseEdits('repayment'))).toMatchObject([
      { Amount: '100', 'Cost (won)': '' },
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escape the formula %s', async title => {
    expect(await exportRows(createBookingEdit({ title, priceKrw: 1 }))).toMatchObject([
      { Title: `'${title}` },
    ]);
  });
});
