import { getElement } from '@duru/core/collections';
import { timeZoneSchema } from '@duru/core/schemas';
import { createNameSearch } from '@duru/core/text/name-search';
import { KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import { isTransportBooking, type BookingType } from '@duru/core/trip/booking';
import { listTripDays, type TripDay } from '@duru/core/trip/days';
import type { TripContent } from '@duru/core/trip/trip';
import { z } from 'zod';

import { CITIES, getCity } from '../../lib/cities';

export type TripRoute = Pick<TripContent, 'startDate' | 'stops'>;

/** People know cities, not zone names, so the form picks a time zone by one of these. */
export const zoneCitySchema = z.object({
  id: z.string(),
  name: z.string(),
  nameKo: z.string(),
  aliases: z.array(z.string()).optional(),
  timeZone: timeZoneSchema,
});
export type ZoneCity = z.infer<typeof zoneCitySchema>;

const INCHEON: ZoneCity = {
  id: 'incheon',
  name: 'Incheon',
  nameKo: '인천',
  aliases: ['ICN', 'Seoul', '서울', 'Busan', '부산', 'Korea', '한국'],
  timeZone: KOREA_TIME_ZONE,
};

/** Where flights from Korea to Europe connect outside Europe. */
const CONNECTING_CITIES: ZoneCity[] = [
  { id: 'dubai', name: 'Dubai', nameKo: '두바이', timeZone: 'Asia/Dubai' },
  { id: 'abu-dhabi', name: 'Abu Dhabi', nameKo: '아부다비', timeZone: 'Asia/Dubai' },
  { id: 'doha', name: 'Doha', nameKo: '도하', timeZone: 'Asia/Qatar' },
  { id: 'beijing', name: 'Beijing', nameKo: '베이징', timeZone: 'Asia/Shanghai' },
  { id: 'shanghai', name: 'Shanghai', nameKo: '상하이', timeZone: 'Asia/Shanghai' },
  { id: 'hong-kong', name: 'Hong Kong', nameKo: '홍콩', timeZone: 'Asia/Hong_Kong' },
  { id: 'taipei', name: 'Taipei', nameKo: '타이베이', timeZone: 'Asia/Taipei' },
  { id: 'tokyo', name: 'Tokyo', nameKo: '도쿄', timeZone: 'Asia/Tokyo' },
  { id: 'hanoi', name: 'Hanoi', nameKo: '하노이', timeZone: 'Asia/Ho_Chi_Minh' },
  { id: 'bangkok', name: 'Bangkok', nameKo: '방콕', timeZone: 'Asia/Bangkok' },
  { id: 'singapore', name: 'Singapore', nameKo: '싱가포르', timeZone: 'Asia/Singapore' },
  { id: 'delhi', name: 'Delhi', nameKo: '델리', timeZone: 'Asia/Kolkata' },
  { id: 'almaty', name: 'Almaty', nameKo: '알마티', timeZone: 'Asia/Almaty' },
  { id: 'tashkent', name: 'Tashkent', nameKo: '타슈켄트', timeZone: 'Asia/Tashkent' },
];

const ZONE_CITIES: readonly ZoneCity[] = [INCHEON, ...CITIES, ...CONNECTING_CITIES];

const searchAllZoneCities = createNameSearch(ZONE_CITIES, city => [
  city.name,
  city.nameKo,
  ...(city.aliases ?? []),
]);

function listTripZoneCities({ stops }: TripRoute): ZoneCity[] {
  return [INCHEON, ...new Set(stops.map(stop => getCity(stop.cityId)))];
}

/** An empty `query` offers Incheon and the trip's own cities. */
export function searchZoneCities(trip: TripRoute, query: string): readonly ZoneCity[] {
  return query === '' ? listTripZoneCities(trip) : searchAllZoneCities(query);
}

/** A booking stores only its zone. This names the zone after the city most likely meant. */
export function findZoneCity(trip: TripRoute, timeZone: string, likelyCity: ZoneCity): ZoneCity {
  const candidates = [likelyCity, ...listTripZoneCities(trip), ...ZONE_CITIES];
  return (
    candidates.find(city => city.timeZone === timeZone) ?? {
      id: timeZone,
      name: timeZone,
      nameKo: timeZone,
      timeZone,
    }
  );
}

/** A date outside the trip gives its first or last day; a trip with no dates, its first. */
export function findNearestTripDay(trip: TripRoute, date: string): TripDay {
  const days = listTripDays(trip);
  return days.find(day => day.date === null || day.date >= date) ?? getElement(days, -1);
}

/** Where a booking of `type` on `date` most likely starts and ends. */
export function inferZoneCities(
  trip: TripRoute,
  type: BookingType,
  date: string,
): { startCity: ZoneCity; endCity: ZoneCity } {
  const { day, stop, dayOffset, segments } = findNearestTripDay(trip, date);
  const city = getCity(stop.cityId);
  if (type === 'flight' && day === 1) {
    return { startCity: INCHEON, endCity: city };
  }
  if (type === 'flight' && dayOffset === stop.nights) {
    return { startCity: city, endCity: INCHEON };
  }
  const morningCity = getCity(getElement(segments, 0).stop.cityId);
  return { startCity: isTransportBooking({ type }) ? morningCity : city, endCity: city };
}
