import { describe, expect, it } from 'vitest';

import { describeDeparture, listFewestLeaveDepartures, suggestStartDate } from './departure-dates';

const TODAY = '2027-01-08';

it('counts leave up to the day of landing in Incheon', () => {
  expect(describeDeparture('2027-04-03', 8)).toMatchObject({
    homeDate: '2027-04-12',
    leaveDays: 6,
  });
});

describe('listFewestLeaveDepartures', () => {
  it('puts the week of Chuseok first in autumn', () => {
    const [best] = listFewestLeaveDepartures('2027-11-20', 7, TODAY);

    expect(best).toMatchObject({
      startDate: '2027-09-11',
      leaveDays: 2,
      holidays: [{ name: 'Chuseok' }],
    });
  });

  it('skips a holiday that is less than two weeks away', () => {
    const [best] = listFewestLeaveDepartures('2027-02-20', 7, '2027-02-01');

    expect(best.holidays).toMatchObject([{ name: 'Independence Movement Day' }]);
  });

  it('treats December and the next February as one winter', () => {
    const years = listFewestLeaveDepartures('2027-12-10', 7, TODAY).map(({ startDate }) =>
      startDate.slice(0, 4),
    );

    expect(new Set(years)).toEqual(new Set(['2027', '2028']));
  });
});

it.each([
  [{ month: 5, season: 'spring' }, '2027-05-01'],
  [{ season: 'autumn' }, '2027-09-04'],
  [{ season: 'winter' }, '2027-01-23'],
  [{ season: null }, '2027-04-10'],
] as const)('suggests a start date for %o', (period, expected) => {
  expect(suggestStartDate(period, TODAY)).toBe(expected);
});
