import { groupBy, sumBy } from '@duru/core/collections';
import { z } from 'zod';

import type { Catalogue } from '../catalogue/catalogue';
import { createListCell, createReferenceCell, integerCell } from '../catalogue/cells';
import { createDuplicateCheck, readTable } from '../catalogue/read-table';
import { resolveBackendPath } from '../paths';

const UNLISTED_STAY_FREQUENCY = 2;

interface OnwardStopsRow {
  cityId: string;
  /** From 1 to 100: how often multi-city trips, from any country, spend a night here. */
  stayFrequency: number;
  /** The usual next overnight stops, most usual first. */
  onwardCityIds: string[];
}

/** Divides a city's stays among its onward stops, in the ratio 1/2 : 1/3 : 1/4 and so on. */
function listFlows({ cityId, stayFrequency, onwardCityIds }: OnwardStopsRow) {
  const stops = onwardCityIds.map((to, rank) => ({ to, weight: 1 / (rank + 2) }));
  const totalWeight = sumBy(stops, stop => stop.weight);
  return stops.map(({ to, weight }) => ({
    from: cityId,
    to,
    volume: (stayFrequency * weight) / totalWeight,
  }));
}

type Flow = ReturnType<typeof listFlows>[number];

/** Model-written estimates of where travellers stay the night, and where they go from there. */
export class OnwardStops {
  private readonly stayFrequencies: Map<string, number>;
  private readonly departuresByCityId: Map<string, Flow[]>;
  private readonly arrivalsByCityId: Map<string, Flow[]>;

  constructor(rows: readonly OnwardStopsRow[]) {
    const flows = rows.flatMap(listFlows);
    this.stayFrequencies = new Map(rows.map(row => [row.cityId, row.stayFrequency]));
    this.departuresByCityId = groupBy(flows, flow => flow.from);
    this.arrivalsByCityId = groupBy(flows, flow => flow.to);
  }

  getStayFrequency(cityId: string): number {
    return this.stayFrequencies.get(cityId) ?? UNLISTED_STAY_FREQUENCY;
  }

  /** Each city's mean share of the departures from and arrivals in `cityId`: routes run both ways. */
  computeFlowShares(cityId: string): Map<string, number> {
    const shares = new Map<string, number>();
    for (const flowsByCityId of [this.departuresByCityId, this.arrivalsByCityId]) {
      const flows = flowsByCityId.get(cityId) ?? [];
      const totalVolume = sumBy(flows, flow => flow.volume);
      for (const { from, to, volume } of flows) {
        const otherCityId = from === cityId ? to : from;
        shares.set(otherCityId, (shares.get(otherCityId) ?? 0) + volume / totalVolume / 2);
      }
    }
    return shares;
  }
}

export function loadOnwardStops({ tables: { cities } }: Catalogue): OnwardStops {
  const cityIdCell = createReferenceCell(
    'city',
    cities.map(city => city.id),
  );
  const rowSchema = z.object({
    cityId: cityIdCell,
    stayFrequency: integerCell.min(1).max(100),
    onwardCityIds: createListCell(cityIdCell),
  });
  return new OnwardStops(
    readTable(
      resolveBackendPath('data', 'onward-stops.csv'),
      rowSchema,
      createDuplicateCheck(row => row.cityId),
    ),
  );
}
