import { describe, expect, test } from 'vitest';

import { fitCamera, projectToOffset } from './camera';
import { createRouteContent } from './map-content';
import { layOutSymbols, replacePins } from './symbol-layout';
import { findTappedSymbol } from './symbols';

const PARIS = { label: 'Paris', lat: 48.857, lon: 2.352 };

/** Places 70 m apart in a row; the last has the highest priority. */
function createPlaces(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `place-${index}`,
    kind: 'see',
    label: `P${index}`,
    priority: index,
    lat: 48.86,
    lon: 2.33 + index * 0.001,
  }));
}

describe('layOutSymbols', () => {
  test('shows the marker of the highest priority where only one fits', () => {
    expect(layOutSymbols(createPlaces(5), 8).symbols[0].id).toBe('place-4');
  });

  test('keeps a dot for each marker that has no room', () => {
    expect(layOutSymbols(createPlaces(5), 8).dots).toHaveLength(4);
  });

  test('shows every marker once they are apart', () => {
    expect(layOutSymbols(createPlaces(5), 17).symbols).toHaveLength(5);
  });

  test('keeps the easternmost name clear of the edge of the view that fits the focus', () => {
    const places = createPlaces(5).map(place => ({ ...place, label: 'Place de la Bastille' }));

    const { symbols } = layOutSymbols(places, 17, { focus: places });

    expect(symbols.find(({ id }) => id === 'place-4').label.anchor).toBe('end');
  });

  test('always shows the selected marker', () => {
    const [first, ...others] = createPlaces(5);

    const { symbols } = layOutSymbols([{ ...first, isSelected: true }, ...others], 8);

    expect(symbols.map(symbol => symbol.id)).toContain(first.id);
  });

  test('separates the pins of a city that comes twice', () => {
    const [first, second] = layOutSymbols(createRouteContent([PARIS, PARIS]).markers, 5).symbols;

    expect(second.point).not.toEqual(first.point);
  });

  test('labels a city that comes twice once', () => {
    const { symbols } = layOutSymbols(createRouteContent([PARIS, PARIS]).markers, 5);

    expect(symbols.map(symbol => symbol.label?.text)).toEqual(['Paris', undefined]);
  });

  test('turns the easternmost label away from the buttons, even over its line', () => {
    const { markers, lines } = createRouteContent([
      { label: 'Place du Trocadéro', lat: 48.86, lon: 2.29 },
      { label: 'Hôtel Britannique', lat: 48.86, lon: 2.37 },
    ]);
    const { zoom } = fitCamera(markers, { width: 254, height: 200 }, 18);

    const { symbols } = layOutSymbols(markers, zoom, { lines });

    expect(symbols[1].label.anchor).toBe('end');
  });

  test('shortens a long label', () => {
    const { markers } = createRouteContent([{ ...PARIS, label: '가'.repeat(40) }]);

    expect(layOutSymbols(markers, 5).symbols[0].label.text).toBe(`${'가'.repeat(11)}…`);
  });
});

test('replacePins turns a marker into a pin and keeps the others', () => {
  const [first, second] = createPlaces(2);
  const layout = layOutSymbols([first, second], 17);

  const { symbols } = replacePins(layout, [{ ...first, isSelected: true }, second], 17, {});

  expect(symbols).toMatchObject([{ id: first.id, isSelected: true }, { id: second.id }]);
});

describe('findTappedSymbol', () => {
  const places = createPlaces(2);
  const camera = fitCamera(places, { width: 40, height: 40 }, 18);
  const { symbols } = layOutSymbols(places, camera.zoom);

  test('takes the nearer of two markers within reach', () => {
    expect(findTappedSymbol(symbols, camera, { x: -3, y: 0 }).id).toBe('place-0');
  });

  test('takes a marker by the far end of its label', () => {
    const [pin] = layOutSymbols(createRouteContent([PARIS]).markers, camera.zoom).symbols;
    const { x, y } = projectToOffset(camera, pin.point);

    expect(findTappedSymbol([pin], camera, { x: x + 42, y })).toBe(pin);
  });

  test('takes nothing beyond the reach of a thumb', () => {
    expect(findTappedSymbol(symbols, camera, { x: 0, y: 60 })).toBeUndefined();
  });
});
