import { z } from 'zod';

import { languageSchema } from '../language';
import type { Endpoint } from './endpoint';
import { tripParamsSchema } from './trips';

export const tripFileQuerySchema = z.object({ lang: languageSchema.default('en') });
export type TripFileQuery = z.infer<typeof tripFileQuerySchema>;

function defineTripFile(name: string, extension: string, contentType: string, summary: string) {
  const endpoint = {
    method: 'GET',
    path: `/v1/trips/:id/${name}.${extension}`,
    summary,
    params: tripParamsSchema,
    query: tripFileQuerySchema,
    contentType,
  } satisfies Endpoint;
  return { ...endpoint, extension };
}

export type TripFileEndpoint = ReturnType<typeof defineTripFile>;

export const getGuidebook = defineTripFile(
  'guidebook',
  'pdf',
  'application/pdf',
  "Generate the trip's guidebook (pack)",
);

export const getCalendar = defineTripFile(
  'calendar',
  'ics',
  'text/calendar',
  'Export the bookings and the schedule as iCalendar',
);

export const getPlacesGpx = defineTripFile(
  'places',
  'gpx',
  'application/gpx+xml',
  'Export the located schedule items and bookings as GPX waypoints',
);

export const getPlacesKml = defineTripFile(
  'places',
  'kml',
  'application/vnd.google-earth.kml+xml',
  'Export the located schedule items and bookings as KML placemarks',
);

export const getCosts = defineTripFile(
  'costs',
  'csv',
  'text/csv',
  'Export booking prices and shared expenses as CSV',
);
