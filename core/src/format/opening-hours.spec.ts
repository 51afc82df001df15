import { expect, test } from 'vitest';

import { parseOpeningHours } from '../catalogue/opening-hours';
import { formatOpeningIntervals } from './opening-hours';

test.each([
  ['Mo 09:00-12:00,14:00-18:00', 'en', '09:00–12:00, 14:00–18:00'],
  ['Mo 18:00-02:00', 'en', '18:00–02:00'],
  ['Mo 09:00-24:00', 'en', '09:00–24:00'],
  ['Mo 00:00-24:00', 'en', '24 hours'],
  ['Mo 00:00-24:00', 'ko', '24시간'],
  ['Tu 09:00-18:00', 'en', ''],
])('formats the Monday of %s in %s as "%s"', (hours, language, expected) => {
  const [mondayIntervals] = parseOpeningHours(hours);

  expect(formatOpeningIntervals(mondayIntervals, language)).toBe(expected);
});
