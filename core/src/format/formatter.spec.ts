import { afterEach, expect, test, vi } from 'vitest';

import { getFormatter } from './formatter';

afterEach(() => vi.unstubAllEnvs());

test.each(['Asia/Seoul', 'America/Los_Angeles'])(
  'a date is the same on a device in %s',
  async timeZone => {
    vi.stubEnv('TZ', timeZone);
    vi.resetModules();
    const formatterModule = await import('./formatter');

    expect(formatterModule.getFormatter('en').formatDate('2027-12-03')).toBe('3 Dec');
  },
);

test.each([
  ['en', '2,300,000 won'],
  ['ko', '2,300,000원'],
])('formats won in %s', (language, expected) => {
  expect(getFormatter(language).formatKrw(2_300_000)).toBe(expected);
});

test.each([
  [45, '45분'],
  [120, '2시간'],
  [135, '2시간 15분'],
])('formats %i minutes', (minutes, expected) => {
  expect(getFormatter('ko').formatDuration(minutes)).toBe(expected);
});
