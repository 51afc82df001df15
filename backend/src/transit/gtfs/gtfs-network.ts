import type { Station } from '@duru/core/api/transit';
import { getElement, groupBy, listAdjacentPairs, sumBy } from '@duru/core/collections';

import type { Pattern, TransitNetwork } from '../network';
import { readFeed, type Feed } from './feed';
import { readServiceDayTrips, type FeedTrip } from './trips';

/** Keeps two or three trips in quick succession from passing for a frequent service. */
const MIN_SERVICE_SPAN_MIN = 120;

/** Lists the time at each stop: the middle of its dwell, or interpolated where it is untimed. */
function listTimesMin({ id, stopTimes }: FeedTrip): number[] {
  const lastIndex = stopTimes.length - 1;
  const timepoints = stopTimes.flatMap(({ arrivalMin, departureMin }, index) => {
    if (arrivalMin === undefined || departureMin === undefined) {
      return [];
    }
    const startMin = index === 0 ? departureMin : arrivalMin;
    const endMin = index === lastIndex ? arrivalMin : departureMin;
    return [{ index, timeMin: (startMin + endMin) / 2 }];
  });
  if (timepoints[0]?.index !== 0 || timepoints.at(-1)?.index !== lastIndex) {
    throw new Error(`stop_times.txt: trip_id ${id} needs a time at its first and last stops`);
  }
  const laterTimesMin = listAdjacentPairs(timepoints).flatMap(([start, end]) => {
    if (end.timeMin < start.timeMin) {
      const { sequence } = getElement(stopTimes, end.index);
      throw new Error(
        `stop_times.txt: time decreases in trip_id ${id} at stop_sequence ${sequence}`,
      );
    }
    const hopCount = end.index - start.index;
    const hopMin = (end.timeMin - start.timeMin) / hopCount;
    return Array.from({ length: hopCount }, (_, hop) => start.timeMin + (hop + 1) * hopMin);
  });
  return [timepoints[0].timeMin, ...laterTimesMin];
}

/** Summarises trips that call at the same stations. */
function summarizeTimetable(trips: FeedTrip[]) {
  const runs = trips.map(trip => {
    const timesMin = listTimesMin(trip);
    const startMin = getElement(timesMin, 0);
    const isRepeated = trip.frequencyDeparturesMin.length > 0;
    return {
      offsetsMin: timesMin.map(timeMin => timeMin - startMin),
      departuresMin: isRepeated ? trip.frequencyDeparturesMin : [startMin],
    };
  });
  const departuresMin = runs
    .flatMap(run => run.departuresMin)
    .sort((first, second) => first - second);
  const firstDepartureMin = getElement(departuresMin, 0);
  const lastDepartureMin = getElement(departuresMin, -1);
  const spanMin = Math.max(MIN_SERVICE_SPAN_MIN, lastDepartureMin - firstDepartureMin);
  return {
    firstDepartureMin,
    lastDepartureMin,
    headwayMin: spanMin / Math.max(1, departuresMin.length - 1),
    offsetsMin: getElement(runs, 0).offsetsMin.map(
      (_, index) => sumBy(runs, run => getElement(run.offsetsMin, index)) / runs.length,
    ),
  };
}

/** @throws Error naming the file, and the row or id, that makes the feed unusable. */
export async function readGtfsNetwork(
  feedPath: string,
  reportProgress: Feed['reportProgress'],
): Promise<TransitNetwork> {
  const trips = await readFeed(feedPath, reportProgress, readServiceDayTrips);
  if (trips.length === 0) {
    throw new Error('stop_times.txt: no trip of the service day calls at two or more stops');
  }

  const indexesByStation = new Map<Station, number>();
  const listStationIndexes = ({ stopTimes }: FeedTrip) =>
    stopTimes.map(({ station }) => {
      const index = indexesByStation.get(station) ?? indexesByStation.size;
      indexesByStation.set(station, index);
      return index;
    });
  const tripsByPattern = groupBy(trips, trip =>
    [trip.route.mode, trip.route.line, ...listStationIndexes(trip)].join(),
  );
  const patterns = [...tripsByPattern.values()].map((patternTrips): Pattern => {
    const firstTrip = getElement(patternTrips, 0);
    return {
      ...firstTrip.route,
      ...summarizeTimetable(patternTrips),
      hasSpecialFare: false,
      stationIndexes: listStationIndexes(firstTrip),
    };
  });
  return { stations: [...indexesByStation.keys()], patterns };
}
