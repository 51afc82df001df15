import { expect, test } from 'vitest';

import { colors } from '../../theme/tokens';
import { chooseOutlineColor, chooseTextColor } from './line-colors';

test.each([
  ['#FFFFFF', '#000000'],
  ['#FFBE00', '#000000'],
  ['#FF5A00', '#000000'],
  ['#0055C8', '#FFFFFF'],
])('text on a %s line is %s', (lineColor, expected) => {
  expect(colors[chooseTextColor(lineColor)]).toBe(expected);
});

test('only a pale line gets a grey outline', () => {
  expect(['#FFFFFF', '#0055C8'].map(chooseOutlineColor)).toEqual([colors.secondary, '#0055C8']);
});
