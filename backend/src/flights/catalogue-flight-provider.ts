import type { Airport, FlightJourney } from '@duru/core/estimate/options';
import { roundToHundredKrw } from '@duru/core/money/money';
import { countDaysBetween, getMonth } from '@duru/core/time/dates';
import {
  addMinutes,
  createZonedTime,
  getLocalDate,
  KOREA_TIME_ZONE,
  shiftZonedTime,
} from '@duru/core/time/zoned-time';

import type { FlightOffer, FlightProvider, FlightSearch } from './flight-provider';
import { createFareCalculator } from './flight-fares';
import type { FlightSchedule, FlightTimetable } from './flight-timetable';

function getHub({ hubCode, hubName, hubNameKo }: FlightSchedule): FlightJourney['hub'] {
  return hubCode ? { code: hubCode, name: hubName, nameKo: hubNameKo } : null;
}

/** An overnight flight leaves Incheon the day before, so that it still lands on `arrivalDate`. */
function createOutbound(
  schedule: FlightSchedule,
  airport: Airport,
  arrivalDate: string,
): FlightJourney {
  const durationMin = schedule.outboundMinutes;
  const sameDayDepartAt = createZonedTime(arrivalDate, schedule.outboundDeparture, KOREA_TIME_ZONE);
  const sameDayArriveAt = addMinutes(sameDayDepartAt, durationMin, airport.timeZone);
  const dayOffset = countDaysBetween(getLocalDate(sameDayArriveAt), arrivalDate);
  const departAt = shiftZonedTime(sameDayDepartAt, KOREA_TIME_ZONE, dayOffset);
  const arriveAt = addMinutes(departAt, durationMin, airport.timeZone);
  return { airport, departAt, arriveAt, durationMin, hub: getHub(schedule) };
}

function createInbound(
  schedule: FlightSchedule,
  airport: Airport,
  departureDate: string,
): FlightJourney {
  const durationMin = schedule.returnMinutes;
  const departAt = createZonedTime(departureDate, schedule.returnDeparture, airport.timeZone);
  const arriveAt = addMinutes(departAt, durationMin, KOREA_TIME_ZONE);
  return { airport, departAt, arriveAt, durationMin, hub: getHub(schedule) };
}

function listOffers(timetable: FlightTimetable, search: FlightSearch): FlightOffer[] {
  const { arrival, departure, startDate, endDate } = search;
  const priceOutbound = createFareCalculator(startDate, 'outbound');
  const priceInbound = createFareCalculator(endDate, 'inbound');
  return timetable.listRoundTrips(search, getMonth(startDate), getMonth(endDate)).map(roundTrip => {
    const outbound = createOutbound(roundTrip.outbound, arrival, startDate);
    const inbound = createInbound(roundTrip.inbound, departure, endDate);
    const fareKrw = priceOutbound(roundTrip.outbound) + priceInbound(roundTrip.inbound);
    return {
      carrierId: roundTrip.airline.id,
      carrier: roundTrip.airline.name,
      carrierKo: roundTrip.airline.nameKo,
      departAt: outbound.departAt,
      returnAt: inbound.departAt,
      stops: outbound.hub || inbound.hub ? 1 : 0,
      priceKrw: roundToHundredKrw(fareKrw),
      deepLink: roundTrip.airline.url,
      outbound,
      inbound,
    };
  });
}

export function createCatalogueFlightProvider(timetable: FlightTimetable): FlightProvider {
  return { searchFlights: search => Promise.resolve(listOffers(timetable, search)) };
}
