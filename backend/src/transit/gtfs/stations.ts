import type { Station } from '@duru/core/api/transit';
import { computeDistanceKm } from '@duru/core/geo/distance';
import type { z } from 'zod';

import { streamRows, type Feed } from './feed';
import { stopRow } from './rows';

const MAX_SAME_STATION_KM = 0.2;

/** Maps each `stop_id` to its station: its parent, or one shared by nearby stops of the same name. */
export async function readStationsByStopId(feed: Feed): Promise<Map<string, Station>> {
  const stops = new Map<string, z.infer<typeof stopRow>>();
  await streamRows(feed, 'stops.txt', stopRow, row => stops.set(row.stop_id, row));

  const stationsByName = new Map<string, Station[]>();
  const stationsByStopId = new Map<string, Station>();
  for (const [stopId, { parent_station: parentId }] of stops) {
    const stop = stops.get(parentId || stopId);
    if (!stop) {
      throw new Error(`stops.txt: stop_id ${stopId} has unknown parent_station ${parentId}`);
    }
    const { stop_name: name, stop_lat: lat, stop_lon: lon } = stop;
    if (!name || lat === undefined || lon === undefined) {
      throw new Error(`stops.txt: stop_id ${stop.stop_id} needs stop_name, stop_lat and stop_lon`);
    }
    const sameNameStations = stationsByName.get(name) ?? [];
    let station = sameNameStations.find(
      candidate => computeDistanceKm(candidate, { lat, lon }) <= MAX_SAME_STATION_KM,
    );
    if (!station) {
      station = { name, lat, lon };
      stationsByName.set(name, [...sameNameStations, station]);
    }
    stationsByStopId.set(stopId, station);
  }
  return stationsByStopId;
}
