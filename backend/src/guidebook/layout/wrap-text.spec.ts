import { expect, test } from 'vitest';

import { wrapText } from './wrap-text';

const countCharacters = text => text.length;

test('keeps Korean words whole', () => {
  expect(wrapText('루브르 박물관에서 점심을 먹어요', 8, countCharacters)).toEqual([
    '루브르',
    '박물관에서',
    '점심을 먹어요',
  ]);
});

test('splits a word that is wider than a line', () => {
  expect(wrapText('abcdefg h', 3, countCharacters)).toEqual(['abc', 'def', 'g h']);
});

test('keeps line breaks and drops blank lines', () => {
  expect(wrapText('a\n\n\nb', 10, countCharacters)).toEqual(['a', 'b']);
});
