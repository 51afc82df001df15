import { computeDistanceKm } from '@duru/core/geo/distance';
import { parseClockTime } from '@duru/core/time/clock-time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MAX_TRANSFER_KM } from './graph';
import {
  computeTravelTimeMatrix,
  findDirections,
  MAX_ACCESS_KM,
  WALK_TOLERANCE_MIN,
} from './router';
import { TRANSFER_PENALTY_MIN } from './search';
import { estimateWaitMin, estimateWalkMin } from './travel-times';

const KM_PER_DEGREE = 111.195;

function createPoint(eastKm, northKm) {
  return { lat: northKm / KM_PER_DEGREE, lon: eastKm / KM_PER_DEGREE };
}

const POINTS = {
  A: createPoint(0, 0),
  B: createPoint(6, 0),
  C: createPoint(12, 0),
  D: createPoint(6, 6),
  E: createPoint(6, 0.32),
};
const NAMES = Object.keys(POINTS);
const { A, B, C, D } = POINTS;

/** A one-way tram through the stations that `names` spells, with 8 minutes for each hop. */
function createPattern(line, names, overrides = {}) {
  return {
    line,
    mode: 'tram',
    colour: '#112233',
    headwayMin: 8,
    firstDepartureMin: parseClockTime('06:00'),
    lastDepartureMin: parseClockTime('24:30'),
    hasSpecialFare: false,
    stationIndexes: [...names].map(name => NAMES.indexOf(name)),
    offsetsMin: [...names].map((_, index) => index * 8),
    ...overrides,
  };
}

function createNetwork(...patterns) {
  return { stations: NAMES.map(name => ({ name, ...POINTS[name] })), patterns };
}

const listLines = directions => directions.steps.map(step => step.line ?? step.mode);

describe('findDirections', () => {
  const singleLine = createNetwork(createPattern('1', 'ABC'));

  test("names a ride's line, direction, stations and stop count", () => {
    expect(findDirections(singleLine, A, B).steps).toMatchObject([
      { mode: 'tram', line: '1', direction: 'C', from: 'A', to: 'B', stops: 1, path: [A, B] },
    ]);
  });

  test("counts the wait in the total but not in the ride's duration", () => {
    expect(findDirections(singleLine, A, C)).toMatchObject({
      durationMin: 20,
      steps: [{ durationMin: 16, waitMin: 4 }],
    });
  });

  test('walks to the first station and from the last', () => {
    const directions = findDirections(singleLine, createPoint(0, 0.4), createPoint(12, 0.4));
    expect(listLines(directions)).toEqual(['walk', '1', 'walk']);
  });

  test('changes lines at a shared station', () => {
    const network = createNetwork(createPattern('1', 'ABC'), createPattern('2', 'BD'));
    expect(listLines(findDirections(network, A, D))).toEqual(['1', '2']);
  });

  test('walks between nearby stations to change', () => {
    const network = createNetwork(createPattern('1', 'ABC'), createPattern('2', 'ED'));
    expect(listLines(findDirections(network, A, D))).toEqual(['1', 'walk', '2']);
  });

  test('walks when riding saves only a minute or two', () => {
    const network = createNetwork(createPattern('1', 'BE', { headwayMin: 4, offsetsMin: [0, 1] }));
    expect(findDirections(network, B, POINTS.E)).toMatchObject({ kind: 'walk', durationMin: 5 });
  });

  test('takes the boat to a nearby island rather than walking over the water', () => {
    const network = createNetwork(createPattern('Boat', 'BE', { mode: 'ferry' }));
    network.stations[NAMES.indexOf('E')].landmass = 'Island';
    expect(listLines(findDirections(network, B, createPoint(6, 0.5)))).toEqual(['Boat', 'walk']);
  });

  test('never rides a one-way line backwards', () => {
    expect(findDirections(singleLine, C, A).kind).toBe('straight');
  });

  test('rides a circular line through its first station without a change', () => {
    const network = createNetwork(createPattern('Ring', 'ABCDA'));
    expect(findDirections(network, D, B).steps).toMatchObject([
      { stops: 2, durationMin: 16, isCircular: true, direction: 'A' },
    ]);
  });

  test('shortens the wait only where another line runs alongside', () => {
    const network = createNetwork(createPattern('1', 'ABC'), createPattern('2', 'ABD'));
    expect([B, C].map(to => findDirections(network, A, to).steps[0])).toMatchObject([
      { waitMin: 2, alternativeLines: ['2'] },
      { waitMin: 4, alternativeLines: [] },
    ]);
  });

  test('avoids a special fare that saves little time', () => {
    const express = createPattern('Express', 'AC', { hasSpecialFare: true, offsetsMin: [0, 12] });
    const network = createNetwork(express, createPattern('1', 'ABC'));
    expect(listLines(findDirections(network, A, C))).toEqual(['1']);
  });

  test.each([
    ['00:20', 'transit'],
    ['00:40', 'straight'],
    ['03:00', 'straight'],
  ])('answers a departure at %s with %s directions', (time, expectedKind) => {
    expect(findDirections(singleLine, A, C, parseClockTime(time)).kind).toBe(expectedKind);
  });

  test("waits until the day's first service reaches the station", () => {
    expect(findDirections(singleLine, B, C, parseClockTime('05:50')).steps[0].waitMin).toBe(18);
  });

  test('estimates local transport, not a long walk, where there is no network', () => {
    expect(findDirections(null, A, C)).toEqual({
      kind: 'straight',
      distanceKm: 12,
      durationMin: 40,
      steps: [],
    });
  });
});

describe('on random networks', () => {
  const STATION_COUNT = 10;
  // Lines of different modes never pool their waits, which keeps the reference search plain.
  const MODES = ['metro', 'tram', 'rail', 'ferry', 'bus'];
  const coordinateArbitrary = fc.integer({ min: 0, max: 24 }).map(cell => cell * 0.3);
  const pointArbitrary = fc
    .tuple(coordinateArbitrary, coordinateArbitrary)
    .map(km => createPoint(...km));
  const lineArbitrary = fc.record({
    stationIndexes: fc.uniqueArray(fc.nat(STATION_COUNT - 1), { minLength: 2, maxLength: 5 }),
    headwayMin: fc.integer({ min: 2, max: 30 }),
    hopMin: fc.integer({ min: 1, max: 4 }),
  });
  const networkArbitrary = fc.record({
    stations: fc
      .array(pointArbitrary, { minLength: STATION_COUNT, maxLength: STATION_COUNT })
      .map(points => points.map((point, index) => ({ ...point, name: `S${index}` }))),
    patterns: fc.array(lineArbitrary, { minLength: 2, maxLength: MODES.length }).map(lines =>
      lines.map(({ hopMin, ...line }, index) => {
        const offsetsMin = line.stationIndexes.map((_, position) => position * hopMin);
        return createPattern(`L${index}`, '', { ...line, mode: MODES[index], offsetsMin });
      }),
    ),
  });

  function computeWalkMin(from, to, maxKm) {
    const distanceKm = computeDistanceKm(from, to);
    return distanceKm <= maxKm ? estimateWalkMin(distanceKm) : Infinity;
  }

  /** Bellman-Ford over every possible ride. */
  function computeReferenceCost({ stations, patterns }, from, to) {
    const rides = patterns.flatMap(({ mode, headwayMin, stationIndexes, offsetsMin }) =>
      stationIndexes.flatMap((start, first) =>
        stationIndexes.slice(first + 1).map((end, hop) => ({
          start: stations[start],
          end: stations[end],
          minutes:
            estimateWaitMin(mode, headwayMin) + offsetsMin[first + hop + 1] - offsetsMin[first],
        })),
      ),
    );
    let costs = rides.map(ride => computeWalkMin(from, ride.start, MAX_ACCESS_KM) + ride.minutes);
    const computeCostTo = (point, maxKm) =>
      Math.min(
        ...rides.map((ride, index) => costs[index] + computeWalkMin(ride.end, point, maxKm)),
      );
    for (let round = 0; round < stations.length; round++) {
      costs = rides.map(({ start, minutes }, index) =>
        Math.min(
          costs[index],
          computeCostTo(start, MAX_TRANSFER_KM) + TRANSFER_PENALTY_MIN + minutes,
        ),
      );
    }
    return computeCostTo(to, MAX_ACCESS_KM);
  }

  test('findDirections matches a reference search', () => {
    fc.assert(
      fc.property(networkArbitrary, pointArbitrary, pointArbitrary, (network, from, to) => {
        const expectedCost = computeReferenceCost(network, from, to);
        const { kind, durationMin, steps } = findDirections(network, from, to);
        if (kind === 'transit') {
          const transferCount = steps.filter(step => step.mode !== 'walk').length - 1;
          expect(durationMin + transferCount * TRANSFER_PENALTY_MIN).toBe(expectedCost);
        } else {
          expect(expectedCost + WALK_TOLERANCE_MIN).toBeGreaterThanOrEqual(
            computeWalkMin(from, to, Infinity),
          );
        }
      }),
      { numRuns: 300 },
    );
  });

  test('computeTravelTimeMatrix agrees with findDirections', () => {
    fc.assert(
      fc.property(fc.option(networkArbitrary), fc.array(pointArbitrary), (network, points) => {
        expect(computeTravelTimeMatrix(network, points)).toEqual(
          points.map(from => points.map(to => findDirections(network, from, to).durationMin)),
        );
      }),
    );
  });
});
