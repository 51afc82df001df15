import type { DayRow } from '@duru/core/trip/day-rows';

import type { MapLine } from '../../components/map/map-types';

/** The way to a row's entry: each step in its line's colour, or else one straight line. */
export function listHopLines({ key, hop }: DayRow): MapLine[] {
  if (!hop) {
    return [];
  }
  if (!hop.directions || hop.directions.kind === 'straight') {
    return [{ id: key, kind: 'route', points: [hop.from, hop.to] }];
  }
  return hop.directions.steps.map((step, index) => ({
    id: `${key}-${index}`,
    points: step.path,
    ...(step.mode === 'walk' ? { kind: 'walk' } : { kind: 'transit', color: step.colour }),
  }));
}
