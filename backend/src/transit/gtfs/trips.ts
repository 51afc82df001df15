import type { Station } from '@duru/core/api/transit';
import { groupBy } from '@duru/core/collections';

import type { Pattern } from '../network';
import { streamRows, type Feed } from './feed';
import { frequencyRow, getReferencedRecord, routeRow, stopTimeRow, tripRow } from './rows';
import { selectServiceDayTrips } from './service-day';
import { readStationsByStopId } from './stations';

const DEFAULT_ROUTE_COLOUR = '6B7280';
const NOT_AVAILABLE = '1';

type Route = Pick<Pattern, 'line' | 'mode' | 'colour'>;

interface StopTime {
  sequence: number;
  station: Station;
  /** Undefined at a stop that the feed leaves untimed. */
  arrivalMin: number | undefined;
  departureMin: number | undefined;
}

export interface FeedTrip {
  id: string;
  serviceId: string;
  route: Route;
  stopTimes: StopTime[];
  /** The departures that `frequencies.txt` gives the trip, in place of its own. */
  frequencyDeparturesMin: number[];
}

async function readTripsById(feed: Feed): Promise<Map<string, FeedTrip>> {
  const routes = new Map<string, Route>();
  await streamRows(feed, 'routes.txt', routeRow, row => {
    routes.set(row.route_id, {
      line: row.route_short_name || row.route_long_name || row.route_id,
      mode: row.route_type,
      colour: `#${row.route_color ?? DEFAULT_ROUTE_COLOUR}`,
    });
  });

  const trips = new Map<string, FeedTrip>();
  await streamRows(feed, 'trips.txt', tripRow, row => {
    trips.set(row.trip_id, {
      id: row.trip_id,
      serviceId: row.service_id,
      route: getReferencedRecord(routes, 'route_id', row.route_id),
      stopTimes: [],
      frequencyDeparturesMin: [],
    });
  });
  return trips;
}

/** Validates every row of the feed, but keeps the stop times of only one service day. */
export async function readServiceDayTrips(feed: Feed): Promise<FeedTrip[]> {
  const stationsByStopId = await readStationsByStopId(feed);
  const tripsById = await readTripsById(feed);
  const tripsByServiceId = groupBy(tripsById.values(), trip => trip.serviceId);
  const selectedTrips = new Set(await selectServiceDayTrips(feed, tripsByServiceId));

  await streamRows(feed, 'stop_times.txt', stopTimeRow, row => {
    const trip = getReferencedRecord(tripsById, 'trip_id', row.trip_id);
    const station = getReferencedRecord(stationsByStopId, 'stop_id', row.stop_id);
    const isServed = row.pickup_type !== NOT_AVAILABLE || row.drop_off_type !== NOT_AVAILABLE;
    if (isServed && selectedTrips.has(trip)) {
      trip.stopTimes.push({
        sequence: row.stop_sequence,
        station,
        arrivalMin: row.arrival_time ?? row.departure_time,
        departureMin: row.departure_time ?? row.arrival_time,
      });
    }
  });

  if (feed.files.has('frequencies.txt')) {
    await streamRows(feed, 'frequencies.txt', frequencyRow, row => {
      const trip = getReferencedRecord(tripsById, 'trip_id', row.trip_id);
      for (let timeMin = row.start_time; timeMin < row.end_time; timeMin += row.headway_secs / 60) {
        trip.frequencyDeparturesMin.push(timeMin);
      }
    });
  }

  for (const { stopTimes } of selectedTrips) {
    stopTimes.sort((first, second) => first.sequence - second.sequence);
  }
  return [...selectedTrips].filter(trip => trip.stopTimes.length >= 2);
}
