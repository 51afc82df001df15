import { expect, test } from 'vitest';

import { getLastValidDate } from './validity';

test.each([
  [15, 'day', '2027-05-10', '2027-05-24'],
  [1, 'month', '2027-05-10', '2027-06-09'],
  [1, 'month', '2027-01-31', '2027-02-28'],
  [2, 'month', '2027-12-01', '2028-01-31'],
])('a %i-%s validity from %s ends on %s', (count, unit, firstDate, expectedDate) => {
  expect(getLastValidDate(firstDate, { count, unit })).toBe(expectedDate);
});
