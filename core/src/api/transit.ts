import { z } from 'zod';

import { clockTimeSchema, latitudeSchema, longitudeSchema, slugSchema } from '../schemas';
import { cityParamsSchema } from './catalogue';
import type { Endpoint } from './endpoint';

export const MAX_DIRECTIONS_PER_REQUEST = 50;

export const transitModeSchema = z.enum(['metro', 'tram', 'rail', 'funicular', 'ferry', 'bus']);
export type TransitMode = z.infer<typeof transitModeSchema>;

const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

const coordinatesTextSchema = z
  .string()
  .max(80)
  .regex(/^ *-?[\d.]+(e-\d+)? *, *-?[\d.]+(e-\d+)? *$/, 'must be LAT,LON in decimal degrees')
  .transform(text => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  })
  .pipe(coordinatesSchema);

const stepSchema = z.object({
  /** A station's name, or `Origin` at the start of the journey. */
  from: z.string(),
  /** A station's name, or `Destination` at the end of the journey. */
  to: z.string(),
  stops: z.int(),
  /** Leaves out waiting. */
  durationMin: z.int(),
  distanceKm: z.number(),
  /** Both ends and, on a ride, every station between them. */
  path: z.array(coordinatesSchema),
});

const walkStepSchema = stepSchema.extend({ mode: z.literal('walk'), line: z.null() });
export type WalkStep = z.infer<typeof walkStepSchema>;

const rideStepSchema = stepSchema.extend({
  mode: transitModeSchema,
  line: z.string(),
  colour: z.string(),
  /** The terminus or, on a circular line, the next station. */
  direction: z.string(),
  isCircular: z.boolean(),
  /** Reaching the platform and waiting there. */
  waitMin: z.int(),
  /** True when the city's normal tickets are not valid. */
  hasSpecialFare: z.boolean(),
  /** Other lines that call at the same stations. `waitMin` is for whichever comes first. */
  alternativeLines: z.array(z.string()),
});
export type RideStep = z.infer<typeof rideStepSchema>;

export type DirectionsStep = WalkStep | RideStep;

const directionsSchema = z.object({
  /** `straight` has no steps: `distanceKm` is the straight line and `durationMin` an estimate. */
  kind: z.enum(['transit', 'walk', 'straight']),
  /** From door to door, waits included. */
  durationMin: z.int(),
  distanceKm: z.number(),
  steps: z.array(z.union([walkStepSchema, rideStepSchema])),
});
export type Directions = z.infer<typeof directionsSchema>;

export const getDirections = {
  method: 'GET',
  path: '/v1/cities/:id/directions',
  summary: 'Get directions between two points, leaving at a local time or else at midday',
  params: cityParamsSchema,
  query: z.object({
    from: coordinatesTextSchema,
    to: coordinatesTextSchema,
    time: clockTimeSchema.optional(),
  }),
  response: directionsSchema,
} satisfies Endpoint;

const directionsQuerySchema = z.object({
  cityId: slugSchema,
  from: coordinatesSchema,
  to: coordinatesSchema,
  time: clockTimeSchema.optional(),
});
export type DirectionsQuery = z.infer<typeof directionsQuerySchema>;

export const listDirections = {
  method: 'POST',
  path: '/v1/directions',
  summary: 'Get directions for several pairs of points, in the order given; changes nothing',
  body: z.object({ queries: z.array(directionsQuerySchema).max(MAX_DIRECTIONS_PER_REQUEST) }),
  response: z.object({ directions: z.array(directionsSchema) }),
} satisfies Endpoint;

const stationSchema = coordinatesSchema.extend({ name: z.string() });
export type Station = z.infer<typeof stationSchema>;

const transitMapSchema = z.object({
  stations: z.array(stationSchema),
  /** One entry for each branch, so a name can repeat. */
  lines: z.array(
    z.object({
      name: z.string(),
      mode: transitModeSchema,
      colour: z.string(),
      /** Indexes into `stations`, in running order. */
      stationIndexes: z.array(z.int()),
    }),
  ),
});
export type TransitMap = z.infer<typeof transitMapSchema>;

export const getTransitNetwork = {
  method: 'GET',
  path: '/v1/cities/:id/transit',
  summary: "Get a city's lines and stations; both lists are empty where it has no network",
  params: cityParamsSchema,
  response: transitMapSchema,
} satisfies Endpoint;
