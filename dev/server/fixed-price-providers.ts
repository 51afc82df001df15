import type { FlightProvider } from '@duru/backend/flights/flight-provider';
import type { LodgingProvider } from '@duru/backend/lodgings/lodging-provider';
import { addMinutes, createZonedTime, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';

const FLIGHTS = [
  { name: 'A', priceKrw: 1_000_000, durationMin: 900 },
  { name: 'B', priceKrw: 1_200_000, durationMin: 840 },
  { name: 'C', priceKrw: 1_500_000, durationMin: 780 },
];

const LODGINGS = [
  { name: 'Hotel Lisboa', priceLevel: 'budget', nightlyKrw: 100_000, rating: 4.3 },
  { name: 'Hotel Porto', priceLevel: 'midrange', nightlyKrw: 150_000, rating: 4.5 },
  { name: 'Hotel Faro', priceLevel: 'upscale', nightlyKrw: 250_000, rating: 4.8 },
] as const;

const LODGING_SPACING_DEGREES = 0.005;

export const fixedPriceFlightProvider: FlightProvider = {
  searchFlights: ({ arrival, departure, startDate, endDate }) => {
    const departAt = createZonedTime(startDate, '10:00', KOREA_TIME_ZONE);
    const returnAt = createZonedTime(endDate, '19:00', departure.timeZone);
    const offers = FLIGHTS.map(({ name, priceKrw, durationMin }) => ({
      carrierId: `test-air-${name.toLowerCase()}`,
      carrier: `Test Air ${name}`,
      carrierKo: `테스트 항공 ${name}`,
      departAt,
      returnAt,
      stops: 0,
      priceKrw,
      deepLink: 'https://example.com',
      outbound: {
        airport: arrival,
        departAt,
        arriveAt: addMinutes(departAt, durationMin, arrival.timeZone),
        durationMin,
        hub: null,
      },
      inbound: {
        airport: departure,
        departAt: returnAt,
        arriveAt: addMinutes(returnAt, durationMin, KOREA_TIME_ZONE),
        durationMin,
        hub: null,
      },
    }));
    return Promise.resolve(offers);
  },
};

export const fixedPriceLodgingProvider: LodgingProvider = {
  searchLodgings: ({ city }) =>
    Promise.resolve(
      LODGINGS.map((lodging, index) => ({
        ...lodging,
        kind: 'hotel',
        lat: city.lat,
        lon: city.lon + index * LODGING_SPACING_DEGREES,
        dormBedKrw: null,
      })),
    ),
};
