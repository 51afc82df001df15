import { z } from 'zod';

import { travelModeSchema } from '../api/legs';
import { moneySchema } from '../money/money';
import {
  dateSchema,
  instantSchema,
  krwSchema,
  latitudeSchema,
  longitudeSchema,
  slugSchema,
  timeZoneSchema,
} from '../schemas';
import { KOREA_TIME_ZONE } from '../time/zoned-time';

const namedCodeSchema = z.object({ code: z.string(), name: z.string(), nameKo: z.string() });

export const airportSchema = namedCodeSchema.extend({
  cityId: slugSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  timeZone: timeZoneSchema,
});
export type Airport = z.infer<typeof airportSchema>;

export const INCHEON: Omit<Airport, 'cityId'> = {
  code: 'ICN',
  name: 'Incheon International Airport',
  nameKo: '인천국제공항',
  lat: 37.4602,
  lon: 126.4407,
  timeZone: KOREA_TIME_ZONE,
};

/** One direction of a round trip. Its other end is Incheon. */
const flightJourneySchema = z.object({
  airport: airportSchema,
  departAt: instantSchema,
  arriveAt: instantSchema,
  durationMin: z.int(),
  /** Null for a non-stop flight. */
  hub: namedCodeSchema.nullable(),
});
export type FlightJourney = z.infer<typeof flightJourneySchema>;

export const flightOptionSchema = z.object({
  /** One option can be both the cheapest and the fastest, which leaves another with no label. */
  labels: z.array(z.enum(['cheapest', 'fastest', 'balanced'])),
  carrierId: slugSchema,
  carrier: z.string(),
  carrierKo: z.string(),
  /** When the outbound flight leaves Incheon. */
  departAt: instantSchema,
  /** When the return flight leaves Europe. */
  returnAt: instantSchema,
  /** The larger number of changes of the two directions. */
  stops: z.int(),
  /** The round trip, for one traveller. */
  priceKrw: krwSchema,
  deepLink: z.string(),
  outbound: flightJourneySchema,
  inbound: flightJourneySchema,
});
export type FlightOption = z.infer<typeof flightOptionSchema>;

export function getFlightMinutes({
  outbound,
  inbound,
}: Pick<FlightOption, 'outbound' | 'inbound'>): number {
  return outbound.durationMin + inbound.durationMin;
}

export const lodgingOptionSchema = z.object({
  name: z.string(),
  kind: z.enum(['hostel', 'hotel', 'apartment']),
  priceLevel: z.enum(['budget', 'midrange', 'upscale', 'luxury']),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** A private room for two, averaged over the stay. */
  nightlyKrw: krwSchema,
  /** One bed for one night. Null where there is no dormitory. */
  dormBedKrw: krwSchema.nullable(),
  /** The star class, where known. */
  rating: z.number().nullable(),
});
export type LodgingOption = z.infer<typeof lodgingOptionSchema>;

export const legOptionKindSchema = z.enum([...travelModeSchema.options, 'night_train']);
export type LegOptionKind = z.infer<typeof legOptionKindSchema>;

/** `swiss_half` means that the Swiss Travel Pass halves the fare. */
export const passCoverageSchema = z.enum(['eurail', 'swiss', 'swiss_half']);

/** One vehicle of a leg. */
const legSegmentSchema = z.object({
  fromCityId: slugSchema,
  toCityId: slugSchema,
  mode: travelModeSchema,
  durationMin: z.int(),
  isOvernight: z.boolean(),
  operatorId: slugSchema,
  operatorName: z.string(),
  url: z.string().nullable(),
  fare: moneySchema,
  passes: z.array(passCoverageSchema),
  /** The compulsory reservation that a pass holder still pays. */
  passReservationEur: z.number(),
});
export type LegSegment = z.infer<typeof legSegmentSchema>;

const legFiguresSchema = z.object({
  mode: travelModeSchema,
  /** For one traveller, with any compulsory reservation. */
  fareKrw: krwSchema,
  /** Centre to centre. */
  durationMin: z.int(),
  changes: z.int(),
});

const legOptionSchema = legFiguresSchema.extend({
  kind: legOptionKindSchema,
  segments: z.array(legSegmentSchema),
});
export type LegOption = z.infer<typeof legOptionSchema>;

export const ARRIVAL_TRANSFER_ID = 'arrival';
export const DEPARTURE_TRANSFER_ID = 'departure';

/** `mode`, `fareKrw`, `durationMin` and `changes` are those of the chosen option. */
export const legSchema = legFiguresSchema.extend({
  /** The id of the stop that the leg reaches, or one of the two airport transfer ids. */
  id: slugSchema,
  fromCityId: slugSchema,
  toCityId: slugSchema,
  date: dateSchema,
  /** The recommended option comes first. It is never a night train. */
  options: z.array(legOptionSchema),
});
export type Leg = z.infer<typeof legSchema>;

export function isAirportTransfer({ id }: Pick<Leg, 'id'>): boolean {
  return id === ARRIVAL_TRANSFER_ID || id === DEPARTURE_TRANSFER_ID;
}
