import type { City } from '../catalogue/city';
import { sumBy } from '../collections';
import { getLocalizedName, type Language } from '../language';
import { convertToKrw, roundToHundredKrw } from '../money/money';
import { addMinutes, createZonedTime } from '../time/zoned-time';
import type { Booking, NewBooking } from '../trip/booking';
import { AIRPORT_CHECK_IN_MIN, AIRPORT_EXIT_MIN, LATEST_CHECK_IN_TIME } from './airport-transfers';
import { getChosenFlight, type LodgingStay } from './choices';
import type { Estimate } from './estimate';
import {
  ARRIVAL_TRANSFER_ID,
  DEPARTURE_TRANSFER_ID,
  INCHEON,
  type FlightOption,
  type Leg,
  type LegOption,
  type LodgingOption,
} from './options';
import { computeStayKrw } from './total';

// A `sourceKey` names neither the estimate nor a date, because a booking outlives both.
export type OptionBooking = Omit<NewBooking, 'id'> & { sourceKey: string };

export interface BookingContext {
  estimate: Estimate;
  language: Language;
  getCity: (cityId: string) => City;
}

const CHECK_IN_TIME = '15:00';
const CHECK_OUT_TIME = '11:00';
const DAY_DEPARTURE_TIME = '09:00';
const NIGHT_DEPARTURE_TIME = '21:00';

/** The flight out and the flight back, each with half of the party's fare. */
export function createFlightBookings(
  flight: FlightOption,
  { estimate, language }: BookingContext,
): OptionBooking[] {
  const { outbound, inbound } = flight;
  const carrier = getLocalizedName({ name: flight.carrier, nameKo: flight.carrierKo }, language);
  const directions = [
    { journey: outbound, from: INCHEON, to: outbound.airport, anchor: 'tripStart' },
    { journey: inbound, from: inbound.airport, to: INCHEON, anchor: 'tripEnd' },
  ] as const;
  return directions.map(({ journey, from, to, anchor }) => ({
    type: 'flight',
    title: `${carrier} ${from.code} → ${to.code}`,
    startAt: journey.departAt,
    timeZone: from.timeZone,
    endAt: journey.arriveAt,
    endTimeZone: to.timeZone,
    priceKrw: Math.round((flight.priceKrw * estimate.travellers) / 2),
    address: getLocalizedName(from, language),
    lat: journey.airport.lat,
    lon: journey.airport.lon,
    url: flight.deepLink,
    operatorId: flight.carrierId,
    sourceKey: `flight:${flight.carrierId}:${from.code}:${to.code}`,
    anchor,
  }));
}

/** The usual check-in time, or later on day 1 when the flight lands too late for it. */
function getCheckInTime(
  { stop, checkInDate }: LodgingStay,
  { estimate, getCity }: BookingContext,
): string {
  const { timeZone } = getCity(stop.cityId);
  const usualAt = createZonedTime(checkInDate, CHECK_IN_TIME, timeZone);
  const flight = getChosenFlight(estimate);
  if (!flight || stop.order > 0) {
    return usualAt;
  }
  const transferMin = estimate.legs.find(leg => leg.id === ARRIVAL_TRANSFER_ID)?.durationMin ?? 0;
  const arriveAt = addMinutes(flight.outbound.arriveAt, AIRPORT_EXIT_MIN + transferMin, timeZone);
  const latestAt = createZonedTime(checkInDate, LATEST_CHECK_IN_TIME, timeZone);
  if (arriveAt > latestAt) {
    return latestAt;
  }
  return arriveAt > usualAt ? arriveAt : usualAt;
}

export function createLodgingBooking(
  lodging: LodgingOption,
  stay: LodgingStay,
  context: BookingContext,
): OptionBooking {
  const { timeZone } = context.getCity(stay.stop.cityId);
  return {
    type: 'lodging',
    title: lodging.name,
    startAt: getCheckInTime(stay, context),
    endAt: createZonedTime(stay.checkOutDate, CHECK_OUT_TIME, timeZone),
    timeZone,
    priceKrw: computeStayKrw({ ...lodging, nights: stay.nights }, context.estimate),
    lat: lodging.lat,
    lon: lodging.lon,
    sourceKey: `lodging:${stay.stop.id}:${lodging.name}`,
    anchor: 'stay',
    stopId: stay.stop.id,
  };
}

function getLegAnchor({ id }: Leg): Pick<Booking, 'anchor' | 'stopId'> {
  switch (id) {
    case ARRIVAL_TRANSFER_ID:
      return { anchor: 'tripStart', stopId: null };
    case DEPARTURE_TRANSFER_ID:
      return { anchor: 'tripEnd', stopId: null };
    default:
      return { anchor: 'arrival', stopId: id };
  }
}

function getChangeMinutes({ durationMin, segments }: LegOption): number {
  return Math.round(
    (durationMin - sumBy(segments, segment => segment.durationMin)) /
      Math.max(1, segments.length - 1),
  );
}

/** The catalogue has no timetables, so this is a likely time for the user to correct. */
function suggestDepartureTime(
  leg: Leg,
  option: LegOption,
  { estimate, getCity }: BookingContext,
): string {
  const { timeZone } = getCity(leg.fromCityId);
  const flight = getChosenFlight(estimate);
  if (flight && leg.id === ARRIVAL_TRANSFER_ID) {
    return addMinutes(flight.outbound.arriveAt, AIRPORT_EXIT_MIN, timeZone);
  }
  if (flight && leg.id === DEPARTURE_TRANSFER_ID) {
    return addMinutes(flight.returnAt, -AIRPORT_CHECK_IN_MIN - option.durationMin, timeZone);
  }
  const overnightIndex = option.segments.findIndex(segment => segment.isOvernight);
  if (overnightIndex < 0) {
    return createZonedTime(leg.date, DAY_DEPARTURE_TIME, timeZone);
  }
  const feederMin = sumBy(
    option.segments.slice(0, overnightIndex),
    segment => segment.durationMin + getChangeMinutes(option),
  );
  return addMinutes(
    createZonedTime(leg.date, NIGHT_DEPARTURE_TIME, timeZone),
    -feederMin,
    timeZone,
  );
}

/** One booking for each vehicle, since each is bought from its own operator. */
export function createLegBookings(
  leg: Leg,
  option: LegOption,
  context: BookingContext,
): OptionBooking[] {
  const { estimate, language, getCity } = context;
  let nextStartAt = suggestDepartureTime(leg, option, context);
  return option.segments.map(segment => {
    const from = getCity(segment.fromCityId);
    const to = getCity(segment.toCityId);
    const startAt = nextStartAt;
    const endAt = addMinutes(startAt, segment.durationMin, to.timeZone);
    nextStartAt = addMinutes(endAt, getChangeMinutes(option), to.timeZone);
    return {
      type: segment.mode,
      title: `${getLocalizedName(from, language)} → ${getLocalizedName(to, language)}`,
      startAt,
      timeZone: from.timeZone,
      endAt,
      endTimeZone: to.timeZone,
      priceKrw: roundToHundredKrw(convertToKrw(segment.fare, estimate.rates)) * estimate.travellers,
      lat: from.lat,
      lon: from.lon,
      url: segment.url,
      operatorId: segment.operatorId,
      sourceKey: `leg:${leg.id}:${option.kind}:${from.id}:${to.id}`,
      ...getLegAnchor(leg),
    };
  });
}
