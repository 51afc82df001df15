import { parseClockTime } from '../time/clock-time';
import { getLocalTime } from '../time/zoned-time';
import { ARRIVAL_TRANSFER_ID, DEPARTURE_TRANSFER_ID, type FlightOption, type Leg } from './options';

export const AIRPORT_EXIT_MIN = 90;
export const AIRPORT_CHECK_IN_MIN = 180;
export const LATEST_CHECK_IN_TIME = '23:30';
const EARLIEST_DEPARTURE_TIME = '05:30';

/**
 * The minutes by which `flight` pushes an airport transfer into the night, when little runs.
 * It is 0 when the transfer fits the flight's day, and for a `leg` between two stops.
 */
export function computeTransferOverrunMin(
  { outbound, inbound }: Pick<FlightOption, 'outbound' | 'inbound'>,
  leg: Pick<Leg, 'id' | 'durationMin'>,
): number {
  if (leg.id === ARRIVAL_TRANSFER_ID) {
    const landingMin = parseClockTime(getLocalTime(outbound.arriveAt));
    const endMin = landingMin + AIRPORT_EXIT_MIN + leg.durationMin;
    return Math.max(0, endMin - parseClockTime(LATEST_CHECK_IN_TIME));
  }
  if (leg.id === DEPARTURE_TRANSFER_ID) {
    const takeOffMin = parseClockTime(getLocalTime(inbound.departAt));
    const startMin = takeOffMin - AIRPORT_CHECK_IN_MIN - leg.durationMin;
    return Math.max(0, parseClockTime(EARLIEST_DEPARTURE_TIME) - startMin);
  }
  return 0;
}
