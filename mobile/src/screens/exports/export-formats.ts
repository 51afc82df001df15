import { getCalendar, getCosts, getPlacesGpx, getPlacesKml } from '@duru/core/api/exports';
import { hasCoordinates } from '@duru/core/geo/distance';
import type { Trip } from '@duru/core/trip/trip';

/** `hasContent` is false for a file that would come out empty. */
export function listExportFormats({ startDate, schedule, bookings, expenses }: Trip) {
  const activeBookings = bookings.filter(booking => booking.status !== 'cancelled');
  const hasEvents =
    activeBookings.length > 0 || (startDate !== null && schedule.some(item => item.day !== null));
  const hasPlaces = [...schedule, ...activeBookings].some(hasCoordinates);
  const hasCosts = expenses.length > 0 || activeBookings.some(booking => booking.priceKrw !== null);
  return [
    { name: 'calendar', endpoint: getCalendar, icon: 'calendar-outline', hasContent: hasEvents },
    { name: 'kml', endpoint: getPlacesKml, icon: 'map-outline', hasContent: hasPlaces },
    { name: 'gpx', endpoint: getPlacesGpx, icon: 'navigate-outline', hasContent: hasPlaces },
    { name: 'costs', endpoint: getCosts, icon: 'wallet-outline', hasContent: hasCosts },
  ] as const;
}
