import { createId } from '@duru/core/ids';
import { LIMITS } from '@duru/core/limits';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/test-server';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = setUpTestServer({
  environment: {
    PUBLIC_URL: 'https://duru.example/',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
    DEV_FLIGHT_PROVIDER: 'fixed',
    DEV_LODGING_PROVIDER: 'fixed',
  },
});
let owner, trip, link;

const addItem = item => ({ type: 'addScheduleItem', item: { id: createId(), day: 1, ...item } });
const addBooking = booking => ({
  type: 'addBooking',
  booking: {
    id: createId(),
    type: 'train',
    title: 'Night train',
    startAt: '2027-05-04T21:30:00+02:00',
    endAt: '2027-05-05T08:30:00+02:00',
    timeZone: 'Europe/Paris',
    ...booking,
  },
});
const getPage = ({ token }, query = '', headers = {}) =>
  server.anonymous.get(`/s/${token}${query}`, headers);

beforeEach(async () => {
  owner = await server.createUser();
  trip = await owner.createTrip({
    startDate: '2027-05-03',
    stops: [{ cityId: 'paris', nights: 3 }],
  });
  link = await owner.createLink(trip.id, { kind: 'view' });
});

describe('every page', () => {
  it('has a URL under PUBLIC_URL', () => {
    expect(link.url).toBe(`https://duru.example/s/${link.token}`);
  });

  it('forbids scripts, indexing, referrers and caching', async () => {
    expect(Object.fromEntries((await getPage(link)).headers)).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  });

  it('names a preview image that the server serves', async () => {
    const imageUrl = (await getPage(link)).body.match(/og:image" content="([^"]+)/)[1];
    const { body } = await server.anonymous.get(new URL(imageUrl).pathname);
    expect(body.subarray(1, 4).toString()).toBe('PNG');
  });

  it.each([
    ['', 'ko-KR,ko;q=0.9,en;q=0.8', 'ko'],
    ['', 'fr, ko;q=0.2, en;q=0.5', 'en'],
    ['?lang=ko', 'en-GB', 'ko'],
    ['?lang=xx&page=-1', '*', 'en'],
  ])('with query "%s" and Accept-Language %s is in %s', async (query, header, language) => {
    const { body } = await getPage(link, query, { 'accept-language': header });
    expect(body).toContain(`<html lang="${language}">`);
  });

  it('answers 410 once revoked', async () => {
    await owner.delete(`/v1/trips/${trip.id}/links/${link.id}`);
    const { status, body } = await getPage(link);
    expect(status).toBe(410);
    expect(body).toContain('This link is no longer available');
    expect(body).not.toContain(trip.title);
  });

  it('answers 404 in HTML for an unknown token', async () => {
    expect(await getPage({ token: 'unknown' })).toMatchObject({
      status: 404,
      body: expect.stringContaining('<!doctype html>'),
    });
  });
});

describe('the itinerary', () => {
  it("keeps the owner's order, and shows an overnight train on both days", async () => {
    await owner.postEdits(trip.id, [
      addItem({ day: 2, title: 'Museum', startTime: '09:00' }),
      addItem({ day: 2, title: 'Cafe' }),
      addItem({ day: 2, title: 'Garden', startTime: '16:00' }),
      addBooking(),
    ]);
    expect((await getPage(link)).body).toMatch(
      /Day 2.*Museum.*Cafe.*Garden.*21:30.*Night train.*Day 3.*08:30.*Night train.*Day 4/,
    );
  });

  it("lists a booking outside the trip's days", async () => {
    const startAt = '2027-04-20T10:00:00+02:00';
    await owner.postEdits(trip.id, [addBooking({ title: 'Early train', startAt, endAt: null })]);
    expect((await getPage(link)).body).toContain('Early train');
  });

  it('leaves out private fields', async () => {
    const invite = await owner.createLink(trip.id, { kind: 'edit' });
    await owner.postEdits(trip.id, [
      addItem({ title: 'Museum', note: 'SECRET' }),
      addBooking({ note: 'SECRET', confirmationCode: 'SECRET', priceKrw: 987_654 }),
    ]);
    const { body } = await getPage(link);
    expect(body).toContain('Night train');
    expect(body).not.toMatch(new RegExp(`SECRET|987,?654|${owner.accountId}|${invite.token}`));
  });

  it("escapes users' text", async () => {
    const title = '"><script>alert(1)</script>';
    await owner.postEdits(trip.id, [
      { type: 'updateTrip', changes: { title } },
      addItem({ title }),
    ]);
    const { body } = await getPage(link);
    expect(body).toContain('&lt;script');
    expect(body).not.toContain('<script');
  });

  it('splits a full schedule into pages under 100 kB that hold every item', async () => {
    // The map of this route shows the whole coast of Europe.
    const steps = ['saariselka', 'las-palmas-de-gran-canaria'].map(cityId => ({
      type: 'addStop',
      stop: { id: createId(), cityId, nights: LIMITS.nightsPerStop },
      beforeStopId: null,
    }));
    await owner.postEdits(trip.id, [{ type: 'changeRoute', steps }]);
    // A quotation mark is the character that grows most when escaped.
    const padText = text => text.padEnd(LIMITS.titleLength, '"');
    await owner.postEdits(
      trip.id,
      Array.from({ length: 40 }, () => addBooking({ title: padText(''), address: padText('') })),
    );
    const items = Array.from({ length: LIMITS.scheduleItemsPerTrip }, () =>
      addItem({ title: 'Item가' }),
    );
    await owner.postEdits(trip.id, items.slice(0, LIMITS.editsPerBatch));
    await owner.postEdits(trip.id, items.slice(LIMITS.editsPerBatch));

    const pages = [];
    do {
      pages.push((await getPage(link, `?page=${pages.length + 1}`)).body);
    } while (pages.at(-1).includes('>Next<'));

    expect(Math.max(...pages.map(page => Buffer.byteLength(page)))).toBeLessThan(100_000);
    expect(pages.join('').match(/Item가/g)).toHaveLength(items.length);
  });
});

describe('the estimate', () => {
  let estimate, html;

  beforeEach(async () => {
    const body = { startDate: trip.startDate, travellers: 2 };
    ({ estimate } = (await owner.post(`/v1/trips/${trip.id}/estimates`, body)).body);
    const estimateLink = await owner.createLink(trip.id, { kind: 'view', estimateId: estimate.id });
    html = (await getPage(estimateLink)).body;
  });

  it('shows the total in won', () => {
    expect(html).toContain('<p class="total">2,300,000 won</p>');
  });

  it('shows the lodgings on a map', () => {
    const names = estimate.lodgings[trip.stops[0].id].map(lodging => lodging.name);
    expect(html).toContain(`aria-label="Map of ${names.join(', ')}"`);
  });

  it('suggests highlights for the days', () => {
    expect(html).toMatch(/Suggested schedule.*Day 1.*Louvre.*Day 4/);
  });
});

describe('the invite', () => {
  it('links to the app and accepts nothing', async () => {
    const { token } = await owner.createLink(trip.id, { kind: 'edit' });
    const visitor = await server.createUser();
    expect((await visitor.get(`/invite/${token}`)).body).toContain(`duru://invite/${token}`);
    expect((await owner.getTrip(trip.id)).members).toHaveLength(1);
  });

  it('links to an intent on Android', async () => {
    const invite = await owner.createLink(trip.id, { kind: 'edit' });
    const { body } = await getPage(invite, '', { 'user-agent': 'Linux; Android 15; KAKAOTALK' });
    expect(body).toContain(`intent://invite/${invite.token}#Intent;scheme=duru;`);
  });

  it('is associated with the iOS app', async () => {
    const { body } = await server.anonymous.get('/.well-known/apple-app-site-association');
    expect(body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.duru.planner'], components: [{ '/': '/invite/*' }] },
    ]);
  });

  it('is associated with the Android app', async () => {
    const { body } = await server.anonymous.get('/.well-known/assetlinks.json');
    expect(body[0].target.sha256_cert_fingerprints).toEqual([FINGERPRINT]);
  });
});
