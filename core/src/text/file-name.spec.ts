import { expect, test } from 'vitest';

import { createFileName } from './file-name';

test.each([
  ['파리 · Łódź 2027', '파리-Łódź-2027.pdf'],
  ['../../etc/"trip"\r\nX: 1', 'etc-trip-X-1.pdf'],
  ['💍✈️', 'Duru.pdf'],
  ['가'.repeat(200), `${'가'.repeat(50)}.pdf`],
])('createFileName turns %j into a safe name', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});
