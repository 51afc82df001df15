import { expect, test } from 'vitest';

import { maxBy } from './collections';

test('maxBy returns the first of the elements with the highest value', () => {
  expect(maxBy(['Rome', 'Paris', 'Porto'], name => name.length)).toBe('Paris');
});

test('maxBy throws for an empty list', () => {
  expect(() => maxBy([], () => 0)).toThrow(RangeError);
});
