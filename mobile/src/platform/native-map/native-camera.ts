import type { Coordinates } from '@duru/core/geo/distance';
import type { Camera } from '@duru/core/map/camera';
import {
  getMetresPerPoint,
  projectCoordinates,
  unprojectPoint,
  type Point,
} from '@duru/core/map/projection';
import { RADIANS_PER_DEGREE } from '@duru/core/math';
import type { Camera as NativeCamera, LatLng } from 'react-native-maps';

/** MapKit has no zoom level, only an altitude. Its vertical field of view is about 30°. */
const HALF_FIELD_OF_VIEW = 15 * RADIANS_PER_DEGREE;

export function convertToLatLng(point: Point): LatLng {
  const { lat, lon } = unprojectPoint(point);
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

function computeAltitudeAtZoomZero(latitude: number, pitch: number, viewHeight: number): number {
  const halfViewMetres = (getMetresPerPoint(latitude, 0) * viewHeight) / 2;
  return (halfViewMetres / Math.tan(HALF_FIELD_OF_VIEW)) * Math.cos(pitch * RADIANS_PER_DEGREE);
}

/** Google Maps reads `zoom` and Apple Maps reads `altitude`, so both are set. */
export function convertToNativeCamera(camera: Camera, viewHeight: number): NativeCamera {
  const { zoom, pitch } = camera;
  const center = convertToLatLng(camera);
  const altitude = computeAltitudeAtZoomZero(center.latitude, pitch, viewHeight) / 2 ** zoom;
  return { center, zoom, altitude, pitch, heading: 0 };
}

export function convertFromNativeCamera(nativeCamera: NativeCamera, viewHeight: number): Camera {
  const { center, pitch, zoom, altitude = 1 } = nativeCamera;
  const maxAltitude = computeAltitudeAtZoomZero(center.latitude, pitch, viewHeight);
  return {
    ...projectCoordinates(convertFromLatLng(center)),
    zoom: zoom ?? Math.log2(maxAltitude / altitude),
    pitch,
  };
}
