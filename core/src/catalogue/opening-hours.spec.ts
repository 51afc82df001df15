import { expect, test } from 'vitest';

import { getOpeningIntervals } from './opening-hours';

const MONDAY = '2027-05-03';

test.each([
  ['a day that no rule names is closed', 'Tu-Su 09:00-18:00', []],
  ['a day range may wrap around the week', 'We-Mo 09:00-18:00', [{ open: 540, close: 1080 }]],
  [
    'a later rule replaces an earlier one',
    'Mo-Su 09:00-18:00; Mo 14:00-18:00',
    [{ open: 840, close: 1080 }],
  ],
  ['closing after midnight extends past 1440', 'Mo 18:00-02:00', [{ open: 1080, close: 1560 }]],
  ['a temporarily closed place has no intervals', 'off', []],
  ['unknown hours give null', null, null],
])('%s', (_name, hours, expected) => {
  expect(getOpeningIntervals({ hours, openMonths: null }, MONDAY)).toEqual(expected);
});

test('a place is closed outside its months', () => {
  expect(getOpeningIntervals({ hours: null, openMonths: [11, 3] }, MONDAY)).toEqual([]);
});
