import { groupBy } from '@duru/core/collections';
import { hasCoordinates } from '@duru/core/geo/distance';
import type { Language } from '@duru/core/language';
import { joinDetails } from '@duru/core/text/join-details';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';
import { XMLBuilder } from 'fast-xml-parser';

import { removeControlCharacters } from './export-text';
import { TRIP_LABELS } from '../trip-labels';

/** Fixed notation, because a longitude near Greenwich would otherwise print with an exponent. */
const COORDINATE_DIGITS = 6;

/** Bookings carry no confirmation code here, since a map is often shared. */
function listWaypoints({ schedule, bookings }: TripContent, language: Language) {
  const labels = TRIP_LABELS[language];
  const items = schedule.map(item => ({
    record: item,
    name: getItemTitle(item, language),
    group: item.day === null ? labels.unscheduled : labels.day(item.day),
    details: [item.startTime, item.note],
  }));
  const activeBookings = bookings
    .filter(booking => booking.status !== 'cancelled')
    .map(booking => ({
      record: booking,
      name: booking.title,
      group: labels.bookings,
      details: [labels.bookingType[booking.type], booking.address],
    }));
  return [...items, ...activeBookings].flatMap(({ record, name, group, details }) =>
    hasCoordinates(record)
      ? {
          name,
          group,
          description: joinDetails([group, ...details]),
          lat: record.lat.toFixed(COORDINATE_DIGITS),
          lon: record.lon.toFixed(COORDINATE_DIGITS),
        }
      : [],
  );
}

function buildXml(root: object): string {
  const builder = new XMLBuilder({ ignoreAttributes: false, format: true });
  const declaration = { '@_version': '1.0', '@_encoding': 'UTF-8' };
  return removeControlCharacters(builder.build({ '?xml': declaration, ...root }));
}

export function buildGpx(trip: TripContent, language: Language): string {
  return buildXml({
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Duru',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name: trip.title },
      wpt: listWaypoints(trip, language).map(({ lat, lon, name, description, group }) => ({
        '@_lat': lat,
        '@_lon': lon,
        name,
        desc: description,
        type: group,
      })),
    },
  });
}

export function buildKml(trip: TripContent, language: Language): string {
  const groups = groupBy(listWaypoints(trip, language), waypoint => waypoint.group);
  return buildXml({
    kml: {
      '@_xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        name: trip.title,
        Folder: Array.from(groups, ([group, waypoints]) => ({
          name: group,
          Placemark: waypoints.map(({ lat, lon, name, description }) => ({
            name,
            description,
            Point: { coordinates: `${lon},${lat}` },
          })),
        })),
      },
    },
  });
}
