import { expect, it } from 'vitest';

import { normalizeClientAddress } from './client-address';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1::/64'],
  ['2001:0DB8::1', '2001:db8:0:0::/64'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
])('normalizes %s to %s', (ip, expected) => {
  expect(normalizeClientAddress(ip)).toBe(expected);
});
