import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { beforeAll, describe, expect, test } from 'vitest';

import { getSuccessfulBody } from '../../dev/server/test-user';
import { PAGE } from '../src/guidebook/layout/theme';
import { setUpTestServer } from './support/test-server';
import { createBookingEdit, createItemEdit, FLIGHT } from './support/trip-files';

const LOUVRE = {
  title: 'Louvre Museum',
  titleKo: '루브르 박물관',
  placeId: 'paris.louvre-museum',
  lat: 48.86115,
  lon: 2.33586,
};
const PARIS_ONLY = { startDate: '2027-05-01', stops: [{ cityId: 'paris', nights: 6 }] };

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
  await user.buyPack('self');
});

async function readGuidebook(trip, edits = [], language = 'en') {
  if (edits.length > 0) {
    getSuccessfulBody(await user.postEdits(trip.id, edits));
  }
  const { body } = await user.get(`/v1/trips/${trip.id}/guidebook.pdf?lang=${language}`);
  const pdf = await getDocument({ data: new Uint8Array(body) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push((await (await pdf.getPage(pageNumber)).getTextContent()).items);
  }
  const pageTexts = pages.map(items =>
    items
      .map(item => item.str)
      .join(' ')
      .replace(/ +/g, ' '),
  );
  return { pdf, textItems: pages.flat(), pageTexts, text: pageTexts.join('\n') };
}

test('needs a pack', async () => {
  const freeUser = await server.createUser();
  const trip = await freeUser.createTrip();

  expect(await freeUser.get(`/v1/trips/${trip.id}/guidebook.pdf`)).toMatchObject({
    status: 402,
    body: { code: 'pack_required' },
  });
});

test("is not found for another account's trip", async () => {
  const trip = await (await server.createUser()).createTrip();

  expect((await user.get(`/v1/trips/${trip.id}/guidebook.pdf`)).status).toBe(404);
});

test('refuses an unknown language', async () => {
  const trip = await user.createTrip();

  expect((await user.get(`/v1/trips/${trip.id}/guidebook.pdf?lang=fr`)).status).toBe(400);
});

describe('a planned trip', () => {
  let trip;
  let guidebook;

  beforeAll(async () => {
    trip = await user.createTrip({ startDate: '2027-05-01' });
    guidebook = await readGuidebook(trip, [
      createBookingEdit({ confirmationCode: 'QX7Y2Z' }),
      createBookingEdit({ title: 'Cancelled flight', status: 'cancelled' }),
      createItemEdit({ day: 2, ...LOUVRE }),
      createItemEdit({ day: 2, title: 'Grande Arche', lat: 48.8925, lon: 2.2361 }),
      createItemEdit({ stopId: trip.stops[0].id, dayOffset: 3, ...LOUVRE }),
    ]);
  });

  test.each([
    ['the stops', /Trip overview 1 .*Paris .*Interlaken .*Rome/],
    ['the schedule, numbered', /1 Louvre Museum .* 2 Grande Arche/],
    ['a booking with its code', new RegExp(`${FLIGHT.title} .*QX7Y2Z`)],
    ['transit directions', /→ La Défense/],
    ['a warning for a museum on its closing day', /Usually closed on this day/],
    ['ticket prices', /Getting around EUR \d/],
    ['facts for each country', /France .*Switzerland .*CHF .*Italy .*Grazie/],
  ])('shows %s', (_name, pattern) => {
    expect(guidebook.text).toMatch(pattern);
  });

  test('leaves out a cancelled booking', () => {
    expect(guidebook.text).not.toContain('Cancelled flight');
  });

  test('links the last contents entry to the page whose number it prints', async () => {
    const { pdf, pageTexts } = guidebook;
    const links = await (await pdf.getPage(2)).getAnnotations();
    const [pageReference] = await pdf.getDestination(links.at(-1).dest);
    const pageIndex = await pdf.getPageIndex(pageReference);

    expect(pageTexts[pageIndex]).toContain('consular call centre');
    expect(pageTexts[1]).toMatch(new RegExp(` ${pageIndex + 1}$`));
  });

  test('outlines the days under their stops', async () => {
    const outline = await guidebook.pdf.getOutline();

    expect(outline.map(({ title, items }) => `${title} ${items.length}`)).toEqual([
      'Trip overview 0',
      'Bookings 0',
      'Paris 3',
      'Interlaken 2',
      'Rome 5',
      'Practical facts 0',
    ]);
  });

  test('is written in Korean on request', async () => {
    expect((await readGuidebook(trip, [], 'ko')).text).toMatch(/2일차 .*루브르 박물관/);
  });
});

test.each([
  ['체스키 Český Krumlov, Łódź, Győr', '체스키 Český Krumlov, Łódź, Győr'],
  ['신혼 👩‍❤️‍👨 여행 🇫🇷 2027', '신혼 여행 2027'],
  ['💍', 'My trip'],
])('prints the title %s as %s', async (title, expected) => {
  const { pageTexts } = await readGuidebook(await user.createTrip({ ...PARIS_ONLY, title }));

  expect(pageTexts[0]).toContain(expected);
});

test('a trip cut from 7 days to 5 has 5 days', async () => {
  const trip = await user.createTrip(PARIS_ONLY);

  const { text } = await readGuidebook(trip, [
    createItemEdit({ day: 6 }),
    {
      type: 'changeRoute',
      steps: [{ type: 'setStopNights', stopId: trip.stops[0].id, nights: 4 }],
    },
  ]);

  expect([...new Set(text.match(/Day \d+/g))]).toEqual([
    'Day 1',
    'Day 2',
    'Day 3',
    'Day 4',
    'Day 5',
  ]);
});

test('a trip with no dates lists an item whose place is unknown', async () => {
  const trip = await user.createTrip({ ...PARIS_ONLY, startDate: null });
  const edit = createItemEdit({ day: 1, placeId: 'atlantis.palace', lat: -90, lon: 180 });

  expect((await readGuidebook(trip, [edit])).text).toMatch(/Day 1 Paris .*1 Picnic/);
});

test('long titles and notes stay inside the margins', async () => {
  const title = 'W'.repeat(200);
  const note = '천천히 걸어요\n'.repeat(250);
  const trip = await user.createTrip({ ...PARIS_ONLY, title });

  const { textItems } = await readGuidebook(trip, [
    createItemEdit({ day: 1, title, note }),
    createBookingEdit({ title, note, address: title, confirmationCode: title }),
  ]);

  const overflowingItems = textItems.filter(
    ({ transform: [, , , , x, y], width }) => x + width > PAGE.width - PAGE.margin + 1 || y < 20,
  );
  expect(overflowingItems).toEqual([]);
});

test('lists every one of 800 items', async () => {
  const edits = Array.from({ length: 800 }, (_, index) => createItemEdit({ day: 1 + (index % 7) }));

  const { text } = await readGuidebook(await user.createTrip(PARIS_ONLY), edits);

  expect(text.match(/Picnic/g)).toHaveLength(800);
});
