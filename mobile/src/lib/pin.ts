import { hasCoordinates, type Coordinates } from '@duru/core/geo/distance';
import { latitudeSchema, longitudeSchema } from '@duru/core/schemas';
import { z } from 'zod';

// A form holds a position as one value; items and bookings store it as two nullable fields.
interface PositionFields {
  lat: number | null;
  lon: number | null;
}

export const pinSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema }).nullable();

export function toPin(fields: PositionFields): Coordinates | null {
  return hasCoordinates(fields) ? { lat: fields.lat, lon: fields.lon } : null;
}

export function toPositionFields(pin: Coordinates | null): PositionFields {
  return pin ?? { lat: null, lon: null };
}
