import { describe, expect, test } from 'vitest';

import {
  fitCamera,
  getMaxFittedZoom,
  interpolateCamera,
  isWithinMap,
  MAX_ZOOM,
  panCamera,
  projectToOffset,
  unprojectOffset,
  zoomCamera,
} from './camera';
import { planFlights } from './flight';
import { projectCoordinates, unprojectPoint } from './projection';
import { computeScaleBar } from './scale-bar';

const PARIS = { lat: 48.857, lon: 2.352 };
const LOUVRE = { lat: 48.861, lon: 2.336 };
const ROME = { lat: 41.893, lon: 12.483 };
const SIZE = { width: 300, height: 200 };

function createCamera(coordinates, zoom, pitch = 0) {
  return { ...projectCoordinates(coordinates), zoom, pitch };
}

function createCloseMatcher(record) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, expect.closeTo(value, 4)]),
  );
}

describe('projection', () => {
  test('puts Paris in its slippy map tile', () => {
    const { x, y } = projectCoordinates(PARIS);

    expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([518, 352]);
  });

  test('unprojects to the original coordinates', () => {
    expect(unprojectPoint(projectCoordinates(ROME))).toEqual(createCloseMatcher(ROME));
  });
});

describe('fitCamera', () => {
  test('fills the limiting side of the view', () => {
    const camera = fitCamera([PARIS, ROME], SIZE);

    expect(projectToOffset(camera, projectCoordinates(ROME)).y).toBeCloseTo(SIZE.height / 2);
  });

  test('shows a single position at the maximum zoom', () => {
    expect(fitCamera([PARIS], SIZE, 12)).toEqual(createCamera(PARIS, 12));
  });

  test('shows Europe when there is nothing to fit', () => {
    expect(isWithinMap(unprojectPoint(fitCamera([], SIZE)))).toBe(true);
  });

  test('keeps a one-city route further out than a place in a city', () => {
    expect(getMaxFittedZoom([PARIS, PARIS], false)).toBeLessThan(getMaxFittedZoom([PARIS], true));
  });
});

describe('a tilted camera', () => {
  const camera = createCamera(PARIS, 14, 55);

  test('finds the ground under a tap', () => {
    const offset = { x: -80, y: 130 };

    expect(projectToOffset(camera, unprojectOffset(camera, offset))).toEqual(
      createCloseMatcher(offset),
    );
  });

  test('does not project what is behind it', () => {
    expect(projectToOffset(camera, projectCoordinates(ROME))).toBeNull();
  });

  test('zooms around the focal point', () => {
    const offset = { x: 90, y: -60 };
    const focalPoint = unprojectOffset(camera, offset);

    expect(projectToOffset(zoomCamera(camera, 1.5, offset), focalPoint)).toEqual(
      createCloseMatcher(offset),
    );
  });
});

describe('limits', () => {
  test('zooming stops at the maximum', () => {
    expect(zoomCamera(createCamera(PARIS, 17), 5, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
  });

  test('panning west stops at the Azores', () => {
    const camera = panCamera(createCamera(PARIS, 4), { x: 5000, y: 0 });

    expect(unprojectPoint(camera).lon).toBeCloseTo(-32);
  });

  test('Seoul is outside the map', () => {
    expect(isWithinMap({ lat: 37.57, lon: 126.98 })).toBe(false);
  });
});

describe('flights', () => {
  test('a long move zooms out on the way', () => {
    expect(
      interpolateCamera(createCamera(PARIS, 14), createCamera(ROME, 14), 0.5).zoom,
    ).toBeLessThan(7);
  });

  test('a short move keeps its zoom', () => {
    expect(interpolateCamera(createCamera(PARIS, 13), createCamera(LOUVRE, 13), 0.5).zoom).toBe(13);
  });

  test('a longer leg takes longer', () => {
    const [, shortFlight, longFlight] = planFlights([PARIS, LOUVRE, ROME]);

    expect(longFlight.durationMs).toBeGreaterThan(shortFlight.durationMs);
  });

  test('two items at one position get a usable zoom', () => {
    expect(planFlights([PARIS, PARIS])[1].zoom).toBeLessThan(MAX_ZOOM);
  });
});

test('the scale bar is true at the latitude of the camera', () => {
  // At 60° north and zoom 10, a point covers 76.44 m.
  expect(computeScaleBar(createCamera({ lat: 60, lon: 10 }, 10))).toEqual({
    label: '5 km',
    width: expect.closeTo(5000 / 76.44, 1),
  });
});
