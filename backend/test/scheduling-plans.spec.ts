import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import { sumBy } from '@duru/core/collections';
import { diffSchedule } from '@duru/core/edits/diff';
import type { NewScheduleItem } from '@duru/core/edits/edit';
import { createId } from '@duru/core/ids';
import { formatClockTime, parseClockTime } from '@duru/core/time/clock-time';
import type { NewBooking } from '@duru/core/trip/booking';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';
import { describe, expect, it } from 'vitest';

import { listDayHighlights } from '../src/scheduling/highlights';
import { MEAL_KINDS } from '../src/scheduling/places/place-traits';
import { catalogue, createTrip, editTrip, planTrip } from './support/scheduler';

const ARTHURS_SEAT = 'edinburgh.arthurs-seat';
const LOUVRE = 'paris.louvre-museum';
const MARMOTTAN = 'paris.musee-marmottan-monet';
const REPLACE = { existingItems: 'replace' } as const;

const listDay = (trip: TripContent, day: number) => trip.schedule.filter(item => item.day === day);
const listPlaceIds = (items: ScheduleItem[]) => items.flatMap(item => item.placeId ?? []);
const listKinds = (items: ScheduleItem[]) =>
  listPlaceIds(items).map(id => catalogue.findPlace(id).kind);
const getEndTime = (item: ScheduleItem) =>
  formatClockTime(parseClockTime(item.startTime) + item.durationMin);

function listOverlapping(items: ScheduleItem[], startTime: string, endTime: string) {
  return items.filter(item => item.startTime < endTime && getEndTime(item) > startTime);
}

function addItem(trip: TripContent, item: Partial<NewScheduleItem>): TripContent {
  return editTrip(trip, [
    { type: 'addScheduleItem', item: { id: createId(), title: 'Own item', ...item } },
  ]);
}

function addBooking(trip: TripContent, booking: Partial<NewBooking>): TripContent {
  const defaults = { id: createId(), title: 'Booking', timeZone: 'Europe/Paris' };
  return editTrip(trip, [{ type: 'addBooking', booking: { ...defaults, ...booking } }]);
}

describe('choice of places', () => {
  it('includes every world-famous sight in four nights in Paris', async () => {
    const { schedule } = await planTrip(createTrip('paris:4', { tripType: 'honeymoon' }));
    const famousIds = catalogue
      .listPlaces('paris')
      .filter(place => place.importance === 5)
      .map(({ id }) => id);
    expect(listPlaceIds(schedule)).toEqual(expect.arrayContaining(famousIds));
  });

  it('gives each whole day a lunch and a dinner', async () => {
    const trip = await planTrip(createTrip('vienna:3'));
    const isMeal = (item: ScheduleItem) =>
      /^(Lunch|Dinner|restaurant|food_)/.test(listKinds([item])[0] ?? item.title);
    expect([2, 3].map(day => listDay(trip, day).filter(isMeal).length)).toEqual([2, 2]);
  });

  it("names one of the guide's eateries for at least three meals in four", async () => {
    const { schedule } = await planTrip(createTrip('seville:3 madrid:3 milan:2 prague:4'));
    const breakCount = schedule.filter(({ title }) => /^(Lunch|Dinner) /.test(title)).length;
    const eateryCount = listKinds(schedule).filter(kind => MEAL_KINDS.has(kind)).length;
    expect(eateryCount).toBeGreaterThanOrEqual(3 * breakCount);
  });

  it('visits no park after a December sunset', async () => {
    const { schedule } = await planTrip(createTrip('paris:5', { startDate: '2027-12-13' }));
    const parks = schedule.filter(item => ['park', 'garden'].includes(listKinds([item])[0]));
    expect(parks).not.toEqual([]);
    expect(listOverlapping(parks, '17:00', '23:59')).toEqual([]);
  });

  it('visits no always-open mountain on a light summer evening', async () => {
    const trip = createTrip('edinburgh:2', { startDate: '2027-06-21' });
    const { unplacedPlaceIds } = await planTrip(trip, {
      preferences: { startTime: '17:30', includePlaceIds: [ARTHURS_SEAT] },
    });
    expect(unplacedPlaceIds).toEqual([ARTHURS_SEAT]);
  });

  it('visits no temporarily closed place', async () => {
    const { id, cityId } = catalogue.tables.places.find(place => place.hours === 'off');
    const trip = createTrip(`${cityId}:2`, { startDate: null });
    const { unplacedPlaceIds } = await planTrip(trip, { preferences: { includePlaceIds: [id] } });
    expect(unplacedPlaceIds).toEqual([id]);
  });

  it('repeats no place when the route returns to a city', async () => {
    const placeIds = listPlaceIds(
      (await planTrip(createTrip('vienna:2 salzburg:1 vienna:2'))).schedule,
    );
    expect(placeIds).toEqual([...new Set(placeIds)]);
  });

  it('plans a trip that has no dates', async () => {
    const { schedule } = await planTrip(createTrip('paris:3', { startDate: null }));
    expect(listPlaceIds(schedule)).toContain(LOUVRE);
  });

  it('proposes no edits when its own plan is replanned', async () => {
    const trip = await planTrip(createTrip('salzburg:5'));
    const { schedule } = await planTrip(trip, { preferences: REPLACE });
    expect(diffSchedule(trip.schedule, schedule)).toEqual([]);
  });
});

describe('day trips', () => {
  it('adds one to a long stay, with the travel out and back', async () => {
    const items = listDay(await planTrip(createTrip('lisbon:8')), 3);
    expect([items[0].title, items.at(-1).title]).toEqual(['Travel to Sintra', 'Return to Lisbon']);
  });

  it('adds none to a short stay', async () => {
    const { schedule } = await planTrip(createTrip('lisbon:3'));
    expect(new Set(listPlaceIds(schedule).map(getCityIdOfPlace))).toEqual(new Set(['lisbon']));
  });

  it('goes to the town of an included place', async () => {
    const preferences = { includePlaceIds: ['sintra.pena-palace'] };
    const { schedule } = await planTrip(createTrip('lisbon:3'), { preferences });
    expect(listPlaceIds(schedule)).toContain('sintra.pena-palace');
  });
});

describe('preferences', () => {
  const planDay = async preferences =>
    (await planTrip(createTrip('paris:4'), { days: [3], preferences })).schedule;

  it('fills a packed day more than a relaxed one', async () => {
    const countMinutes = async pace =>
      sumBy(await planDay({ pace }), item => (item.placeId ? item.durationMin : 0));
    expect(await countMinutes('packed')).toBeGreaterThan(await countMinutes('relaxed'));
  });

  it('plans nothing before startTime', async () => {
    const [firstItem] = await planDay({ startTime: '11:00' });
    expect(firstItem.startTime >= '11:00').toBe(true);
  });

  it('leaves outdoor sights out of an indoor day', async () => {
    const placeIds = listPlaceIds(await planDay({ isIndoors: true }));
    expect(placeIds).toContain(LOUVRE);
    expect(placeIds).not.toContain('paris.eiffel-tower');
  });

  it('includes and excludes the named places', async () => {
    const placeIds = listPlaceIds(
      await planDay({ includePlaceIds: [MARMOTTAN], excludePlaceIds: [LOUVRE] }),
    );
    expect(placeIds).toContain(MARMOTTAN);
    expect(placeIds).not.toContain(LOUVRE);
  });
});

describe("the user's items", () => {
  it('plans around user-timed items, even when they overlap each other', async () => {
    let trip = addItem(createTrip('vienna:3'), { day: 2, startTime: '10:00', durationMin: 120 });
    trip = addItem(trip, { day: 2, startTime: '11:00', durationMin: 90 });
    const { schedule } = await planTrip(trip, { days: [2], preferences: REPLACE });
    expect(listOverlapping(schedule, '10:00', '12:30')).toEqual(
      trip.schedule.map(item => ({ ...item, order: expect.any(Number) })),
    );
  });

  it('times an untimed place on its own day', async () => {
    const trip = addItem(createTrip('paris:4'), { day: 4, placeId: MARMOTTAN, note: 'Monet' });
    const { schedule } = await planTrip(trip);
    expect(schedule.filter(item => item.placeId === MARMOTTAN)).toMatchObject([
      { id: trip.schedule[0].id, day: 4, note: 'Monet', isAutoTimed: true },
    ]);
  });

  it('reports a kept place that is closed that day, and leaves it untimed', async () => {
    const plan = await planTrip(addItem(createTrip('paris:4'), { day: 2, placeId: LOUVRE }), {
      days: [2],
    });
    expect(plan.unplacedPlaceIds).toEqual([LOUVRE]);
    expect(plan.schedule.at(-1)).toMatchObject({ placeId: LOUVRE, day: 2, startTime: null });
  });

  it('keeps an item without a location when replacing', async () => {
    const trip = addItem(createTrip('vienna:3'), { day: 2, title: 'Buy a SIM' });
    const { schedule } = await planTrip(trip, { days: [2], preferences: REPLACE });
    expect(schedule.at(-1)).toMatchObject({ title: 'Buy a SIM', day: 2 });
  });

  it("unschedules the user's excluded place, even after an earlier plan timed it", async () => {
    const trip = await planTrip(addItem(createTrip('paris:4'), { day: 3, placeId: MARMOTTAN }), {
      days: [3],
    });
    const { schedule } = await planTrip(trip, {
      days: [3],
      preferences: { excludePlaceIds: [MARMOTTAN] },
    });
    expect(schedule.at(-1)).toMatchObject({ placeId: MARMOTTAN, day: null, startTime: null });
  });

  it('leaves the other days unchanged', async () => {
    const trip = await planTrip(createTrip('vienna:3'));
    const replanned = await planTrip(trip, {
      days: [2],
      preferences: { ...REPLACE, pace: 'packed' },
    });
    expect(listDay(replanned, 3)).toEqual(listDay(trip, 3));
  });
});

describe('bookings', () => {
  const louvreTour = {
    type: 'tour',
    title: '루브르 가이드 투어',
    startAt: '2027-05-05T14:00:00+02:00',
    endAt: '2027-05-05T17:00:00+02:00',
  } as const;

  it('does not take a ticket in one city for its namesake in another', async () => {
    const ticket = {
      type: 'ticket',
      title: 'Panthéon',
      startAt: '2027-05-04T10:00:00+02:00',
    } as const;
    const { schedule } = await planTrip(addBooking(createTrip('paris:2 rome:3'), ticket));
    expect(listPlaceIds(schedule)).toContain('rome.pantheon');
  });

  it('keeps the hours of a tour free', async () => {
    const { schedule } = await planTrip(addBooking(createTrip('paris:4'), louvreTour), {
      days: [3],
    });
    expect(schedule).not.toEqual([]);
    expect(listOverlapping(schedule, '14:00', '17:00')).toEqual([]);
  });

  it('does not repeat the place that a tour visits', async () => {
    const { schedule } = await planTrip(addBooking(createTrip('paris:4'), louvreTour), {
      days: [4],
    });
    expect(listPlaceIds(schedule)).not.toContain(LOUVRE);
  });

  it('plans a travel day on both sides of its train', async () => {
    const trip = addBooking(createTrip('vienna:2 salzburg:2'), {
      type: 'train',
      startAt: '2027-05-05T13:00:00+02:00',
      endAt: '2027-05-05T15:25:00+02:00',
    });
    const { schedule } = await planTrip(trip, { days: [3] });
    expect([...new Set(listPlaceIds(schedule).map(getCityIdOfPlace))]).toEqual([
      'vienna',
      'salzburg',
    ]);
    expect(listOverlapping(schedule, '12:15', '16:10')).toEqual([]);
  });

  it('starts the day after a night train once it has arrived', async () => {
    const trip = addBooking(createTrip('vienna:2 rome:2'), {
      type: 'train',
      startAt: '2027-05-05T19:20:00+02:00',
      endAt: '2027-05-06T10:05:00+02:00',
    });
    const { schedule } = await planTrip(trip, { stopId: trip.stops[1].id });
    expect(schedule[0].day).toBe(4);
    expect(schedule[0].startTime >= '10:50').toBe(true);
  });

  it('plans nothing after a late landing', async () => {
    const trip = addBooking(createTrip('vienna:2'), {
      type: 'flight',
      startAt: '2027-05-03T14:00:00+09:00',
      timeZone: 'Asia/Seoul',
      endAt: '2027-05-03T20:30:00+02:00',
      endTimeZone: 'Europe/Vienna',
    });
    expect((await planTrip(trip, { days: [1] })).schedule).toEqual([]);
  });
});

describe('listDayHighlights', () => {
  it('gives every day sights of its own', () => {
    const days = listDayHighlights(catalogue, createTrip('paris:4 hallstatt:3'));
    const places = days.flatMap(day => day.places);
    expect(days.filter(day => day.places.length > 0)).toHaveLength(8);
    expect(new Set(places).size).toBe(places.length);
  });

  it('leaves out a sight on its closing day', () => {
    const [, tuesday] = listDayHighlights(catalogue, createTrip('paris:2'));
    expect(tuesday.places.map(place => place.id)).not.toContain(LOUVRE);
  });
});
