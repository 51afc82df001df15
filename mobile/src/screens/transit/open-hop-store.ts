import type { Coordinates } from '@duru/core/geo/distance';
import type { DayRow } from '@duru/core/trip/day-rows';
import { useMemo } from 'react';
import { create } from 'zustand';

export function getHopKey({ from, to }: { from: Coordinates; to: Coordinates }): string {
  return [from.lat, from.lon, to.lat, to.lon].join();
}

/** The hop whose steps are open. A day's list and its map both follow it. */
export const useOpenHopStore = create<{ hopKey: string | null }>(() => ({ hopKey: null }));

/** The points along the open hop, when it is one of those in `rows`. */
export function useOpenHopPath(rows: readonly DayRow[]): Coordinates[] | undefined {
  const directions = useOpenHopStore(
    ({ hopKey }) => rows.find(({ hop }) => hop && getHopKey(hop) === hopKey)?.hop?.directions,
  );
  return useMemo(
    () =>
      directions?.kind === 'transit' ? directions.steps.flatMap(step => step.path) : undefined,
    [directions],
  );
}
