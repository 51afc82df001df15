import { expect, test } from 'vitest';

import { estimateOffsetsMin } from './travel-times';

test('unknown hops share what the known hops leave of the end-to-end time', () => {
  const stations = [0, 0.01, 0.02, 0.03].map(lon => ({ lat: 0, lon }));
  const offsetsMin = estimateOffsetsMin('tram', stations, { runMin: 10, hopsMin: [null, 6, null] });
  expect(offsetsMin.map(Math.round)).toEqual([0, 2, 8, 10]);
});
