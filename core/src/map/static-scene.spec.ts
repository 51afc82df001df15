import { expect, test } from 'vitest';

import { buildLinePath, createCanvas } from './canvas';
import { getLabelBox } from './labels';
import { createCityBackdrop, createRouteContent } from './map-content';
import { decodeOutline, encodeOutline } from './outline-encoding';
import { containsBox } from './projection';
import { buildStaticScene } from './static-scene';

const SIZE = { width: 400, height: 300 };
const ROUTE = createRouteContent([
  { label: '파리', lat: 48.857, lon: 2.352 },
  { label: '로마', lat: 41.893, lon: 12.483 },
]);
const DAY = createRouteContent([
  { label: 'Louvre', lat: 48.861, lon: 2.336 },
  { label: 'Eiffel Tower', lat: 48.858, lon: 2.294 },
]);

function listRoles(options) {
  return buildStaticScene({ ...SIZE, ...options }).shapes.map(shape => shape.role);
}

test('a route is drawn over sea, land and borders', () => {
  expect([...new Set(listRoles(ROUTE))]).toEqual(['water', 'land', 'border', 'route']);
});

test('countries are named in the language of the scene', () => {
  const { symbols } = buildStaticScene({ ...SIZE, ...ROUTE, language: 'ko' });

  expect(symbols.map(symbol => symbol.name)).toContain('프랑스');
});

test('no label crosses the edge of the scene', () => {
  const { symbols } = buildStaticScene({ ...SIZE, ...DAY, padding: 16 });
  const frame = { left: 0, top: 0, right: SIZE.width, bottom: SIZE.height };

  expect(symbols.map(symbol => containsBox(frame, getLabelBox(symbol, symbol.label)))).toEqual([
    true,
    true,
  ]);
});

test("a city's transit lines keep their colours", () => {
  const network = {
    stations: DAY.markers.map(({ label, lat, lon }) => ({ name: label, lat, lon })),
    lines: [{ name: '1', mode: 'metro', colour: '#FFCD00', stationIndexes: [0, 1] }],
  };
  const backdrop = createCityBackdrop(DAY.markers[0], [], network);

  expect(buildStaticScene({ ...SIZE, ...DAY, backdrop }).shapes).toContainEqual(
    expect.objectContaining({ role: 'network', color: '#FFCD00' }),
  );
});

test('a town without transit gets distance rings', () => {
  expect(listRoles({ ...DAY, backdrop: createCityBackdrop(DAY.markers[0], []) })).toContain('ring');
});

test('a path keeps only the ends of a run outside the canvas', () => {
  const canvas = createCanvas({ x: 0.5, y: 0.5, zoom: 0, pitch: 0 }, { width: 256, height: 256 });
  const points = [0.5, 2, 3, 4, 0.25].map(x => ({ x, y: 0.5 }));

  expect(buildLinePath(canvas, points)).toBe('M128 128L512 128L1024 128L64 128');
});

test('an outline survives encoding', () => {
  const points = [
    { x: 0.5, y: 0.25 },
    { x: 0.375, y: 0.75 },
  ];

  expect(decodeOutline(encodeOutline(points))).toEqual(points);
});
