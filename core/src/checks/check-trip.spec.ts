import { describe, expect, it } from 'vitest';

import { geography } from '../../test/geography';
import { applyDrafts, buildAddBooking, buildAddItem, buildTrip } from '../../test/trip-builders';
import { createItemUpdateEdits, createTemplateItem } from '../checklist/checklist';
import { checkTrip } from './check-trip';

const CONTEXT = {
  ...geography,
  today: '2027-04-01',
  findPlace: placeId => ({
    hours: placeId === 'paris.museum' ? 'Tu-Su 09:00-18:00' : 'Fr 09:00-18:00',
    openMonths: null,
  }),
  holidays: {
    FR: [
      { name: 'Labour Day', dates: ['2027-05-01'] },
      { name: 'Victory Day', dates: ['2027-05-08'] },
    ],
  },
  otherTrips: [],
};

function listFindings(kind, drafts = [], { trip = buildTrip(), ...overrides } = {}) {
  return checkTrip(applyDrafts(trip, ...drafts), { ...CONTEXT, ...overrides }).filter(
    finding => finding.kind === kind,
  );
}

/** `start` and `end` are a day of May 2027 and a time, such as `04T09:00`. */
function buildBooking(type, start, end, fields = {}) {
  return buildAddBooking({
    type,
    startAt: `2027-05-${start}:00+02:00`,
    endAt: `2027-05-${end}:00+02:00`,
    ...fields,
  });
}

describe('beds', () => {
  it('reports each run of nights without a bed', () => {
    expect(
      listFindings('missingBed', [buildBooking('lodging', '02T15:00', '03T11:00')]),
    ).toMatchObject([
      { cityId: 'paris', date: '2027-05-01', checkOutDate: '2027-05-02' },
      { cityId: 'paris', date: '2027-05-03', checkOutDate: '2027-05-04' },
      { cityId: 'interlaken', date: '2027-05-04', checkOutDate: '2027-05-06' },
      { cityId: 'rome', date: '2027-05-06', checkOutDate: '2027-05-10' },
    ]);
  });

  it.each([
    ['a night train', buildBooking('train', '06T21:00', '07T07:00'), '2027-05-07'],
    ['a late arrival', buildBooking('train', '06T19:00', '07T00:40'), '2027-05-06'],
    [
      'a cancelled lodging',
      buildBooking('lodging', '06T15:00', '07T11:00', { status: 'cancelled' }),
      '2027-05-06',
    ],
  ])('finds the first night without a bed after %s', (_name, draft, expectedDate) => {
    expect(listFindings('missingBed', [draft]).at(-1).date).toBe(expectedDate);
  });

  it('ignores past nights', () => {
    expect(listFindings('missingBed', [], { today: '2027-05-08' })).toMatchObject([
      { date: '2027-05-08' },
    ]);
  });
});

describe('tickets', () => {
  it('reports the flights and each move without a ticket', () => {
    expect(
      listFindings('missingTicket', [buildBooking('train', '04T09:00', '04T14:00')]),
    ).toMatchObject([
      { fromCityId: null, toCityId: 'paris' },
      { fromCityId: 'interlaken', toCityId: 'rome', date: '2027-05-06' },
      { fromCityId: 'rome', toCityId: null },
    ]);
  });

  it('accepts a flight home after midnight', () => {
    expect(
      listFindings('missingTicket', [buildBooking('flight', '11T00:30', '11T12:00')]).at(-1)
        .toCityId,
    ).toBe('rome');
  });
});

describe('timing', () => {
  const visit = buildAddItem('Louvre', { day: 2, startTime: '10:00', durationMin: 120 });

  it.each([
    ['a visit during another', buildAddItem('Cafe', { day: 2, startTime: '11:00' }), 1],
    ['a visit right after another', buildAddItem('Cafe', { day: 2, startTime: '12:00' }), 0],
    ['a tour during a visit', buildBooking('tour', '02T11:00', '02T13:00'), 1],
    [
      "a visit's own ticket",
      buildBooking('ticket', '02T10:00', '02T12:00', { title: 'Louvre entry' }),
      0,
    ],
    ['a pass of several days', buildBooking('ticket', '01T09:00', '03T18:00'), 0],
  ])('counts the overlaps of %s', (_name, draft, expectedCount) => {
    expect(listFindings('overlap', [visit, draft])).toHaveLength(expectedCount);
  });

  it('reports two lodgings for one night', () => {
    const drafts = [
      buildBooking('lodging', '01T15:00', '04T11:00'),
      buildBooking('lodging', '03T15:00', '05T11:00', { title: 'Other' }),
    ];
    expect(listFindings('overlap', drafts)).toMatchObject([{ date: '2027-05-03' }]);
  });

  it.each([
    ['train', '02T12:20', [{ availableMin: 20, requiredMin: 30 }]],
    ['train', '02T13:00', []],
    ['flight', '02T13:00', [{ availableMin: 60, requiredMin: 150 }]],
  ])('checks the time to reach a %s at %s', (type, start, expected) => {
    expect(
      listFindings('tightConnection', [visit, buildBooking(type, start, '02T18:00')]),
    ).toMatchObject(expected);
  });
});

describe('opening days', () => {
  it.each([
    ['paris.museum', 2],
    ['paris.friday-market', null],
  ])('moves %s from its closing day to day %s', (placeId, expectedDay) => {
    const trip = applyDrafts(buildTrip(), buildAddItem('Visit', { day: 3, placeId }));
    const [finding] = listFindings('closedPlace', [], { trip });
    expect(applyDrafts(trip, ...finding.drafts).schedule).toMatchObject([{ day: expectedDay }]);
  });

  it("reports only the holidays of each day's country", () => {
    expect(listFindings('holiday')).toMatchObject([{ date: '2027-05-01', country: 'FR' }]);
  });

  it('clears an acknowledged holiday', () => {
    expect(listFindings('holiday', listFindings('holiday')[0].drafts)).toEqual([]);
  });
});

describe('bookings', () => {
  it('reports a booking outside the trip', () => {
    expect(
      listFindings('outsideTrip', [buildBooking('tour', '20T10:00', '20T12:00')]),
    ).toHaveLength(1);
  });

  it.each([
    ['2027-03-31', 0],
    ['2027-04-01', 1],
    ['2027-04-08', 1],
    ['2027-04-09', 0],
  ])(
    'counts a cancellation deadline on %s as %i findings',
    (freeCancellationDate, expectedCount) => {
      expect(
        listFindings('cancellationDeadline', [buildAddBooking({ freeCancellationDate })]),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('entry rules', () => {
  it('asks for a UK ETA until it is ticked', () => {
    const trip = buildTrip({ stops: [{ cityId: 'london', nights: 3 }] });
    const tick = createItemUpdateEdits(createTemplateItem('ukEta', 'todo'), { isDone: true });
    expect(listFindings('ukEta', [], { trip })).toHaveLength(1);
    expect(listFindings('ukEta', tick, { trip })).toEqual([]);
  });

  it.each([
    ['paris', 'booked', [{ dayCount: 114 }]],
    ['paris', 'planned', []],
    ['london', 'booked', []],
  ])('sums Schengen days with an earlier trip to %s that is %s', (cityId, status, expected) => {
    const trip = buildTrip({ stops: Array(4).fill({ cityId: 'rome', nights: 14 }) });
    const earlierTrip = buildTrip({
      startDate: '2027-02-01',
      stops: Array(4).fill({ cityId, nights: 14 }),
    });
    const otherTrips = [applyDrafts(earlierTrip, buildAddBooking({ status }))];
    expect(listFindings('schengenLimit', [], { trip, otherTrips })).toMatchObject(expected);
  });
});

it('asks only for dates when the trip has none', () => {
  expect(checkTrip(buildTrip({ startDate: null }), CONTEXT)).toMatchObject([{ kind: 'noDates' }]);
});
