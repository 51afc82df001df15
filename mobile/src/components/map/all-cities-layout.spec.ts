import { listAnnotations } from '@duru/core/map/annotations';
import { isWithinMap } from '@duru/core/map/camera';
import { getLabelBox } from '@duru/core/map/labels';
import { createBox, doBoxesOverlap, getWorldSize } from '@duru/core/map/projection';
import { layOutSymbols } from '@duru/core/map/symbol-layout';
import { expect, test } from 'vitest';

import { CITIES } from '../../lib/cities';

/** From Lisbon to Budapest across a phone. */
const EUROPE_ZOOM = 4;

function layOutCities(zoom) {
  const markers = CITIES.map(city => ({
    ...city,
    kind: 'city',
    label: city.nameKo,
    priority: city.popularity,
  }));
  return layOutSymbols(markers, zoom, { annotations: listAnnotations(zoom, 'ko') });
}

test('the camera can reach every city', () => {
  expect(CITIES.filter(city => !isWithinMap(city))).toEqual([]);
});

test('the famous cities are named at Europe scale', () => {
  const labelledIds = layOutCities(EUROPE_ZOOM).symbols.flatMap(({ id, label }) =>
    label ? [id] : [],
  );

  expect(labelledIds).toEqual(
    expect.arrayContaining([
      'paris',
      'london',
      'rome',
      'barcelona',
      'prague',
      'vienna',
      'budapest',
      'interlaken',
    ]),
  );
});

test('lesser cities are clustered at Europe scale', () => {
  expect(layOutCities(EUROPE_ZOOM).symbols.map(symbol => symbol.kind)).toContain('cluster');
});

test('every city has its own marker when zoomed in', () => {
  expect(layOutCities(12).dots).toEqual([]);
});

test.each([3, 4.5, 6])('no symbol or label covers another at zoom %d', zoom => {
  const boxes = layOutCities(zoom).symbols.flatMap(({ point, radius, label }) => {
    const center = { x: point.x * getWorldSize(zoom), y: point.y * getWorldSize(zoom) };
    return [
      radius > 0 && createBox(center, 2 * radius),
      label && getLabelBox(center, label),
    ].filter(Boolean);
  });

  expect(
    boxes.filter(box => boxes.some(other => other !== box && doBoxesOverlap(box, other))),
  ).toEqual([]);
});
