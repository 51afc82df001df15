import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { readBundledNetwork } from '../../transit/bundled-network';
import * as router from '../../transit/router';
import { roundUpToStep } from './time-step';
import { createTravelMatrix } from './travel-matrix';

const network = readBundledNetwork('lisbon');
const [first, second, third, fourth] = [0, 10, 20, 30].map(index => network.stations[index]);

const computeMinutes = (routedNetwork, from, to) =>
  roundUpToStep(router.findDirections(routedNetwork, from, to).durationMin);

beforeEach(() => {
  createTravelMatrix(network, [first, second, third]);
  vi.spyOn(router, 'computeTravelTimeMatrix');
});

afterEach(() => {
  vi.restoreAllMocks();
});

it('does not route again for known points on a copy of the network', () => {
  const matrix = createTravelMatrix(structuredClone(network), [third, first]);

  expect(router.computeTravelTimeMatrix).not.toHaveBeenCalled();
  expect(matrix.getMinutes(third, first)).toBe(computeMinutes(network, third, first));
});

it('routes to a new point', () => {
  const matrix = createTravelMatrix(network, [first, fourth]);
  expect(matrix.getMinutes(first, fourth)).toBe(computeMinutes(network, first, fourth));
});

it('routes again on a changed network', () => {
  createTravelMatrix({ ...network, patterns: [] }, [first, second]);
  expect(router.computeTravelTimeMatrix).toHaveBeenCalledOnce();
});
