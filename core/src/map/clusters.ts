import Supercluster from 'supercluster';

import { getElement } from '../collections';
import type { MapMarker } from './map-content';
import { TILE_SIZE } from './projection';

const CLUSTER_RADIUS = 44;
const MIN_CLUSTER_SIZE = 3;

/** Groups the markers that are close together at `zoom`. Each group keeps the order of `markers`. */
export function clusterMarkers(markers: readonly MapMarker[], zoom: number): MapMarker[][] {
  if (markers.length === 0) {
    return [];
  }
  // Supercluster indexes whole zooms only, so the radius makes up the fraction.
  const wholeZoom = Math.floor(zoom);
  const index = new Supercluster<{ markerIndex: number }>({
    minZoom: wholeZoom,
    maxZoom: wholeZoom,
    minPoints: MIN_CLUSTER_SIZE,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS / 2 ** (zoom - wholeZoom),
  }).load(
    markers.map(({ lat, lon }, markerIndex) => ({
      type: 'Feature',
      properties: { markerIndex },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], wholeZoom).map(({ properties }) => {
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties)
        : [properties];
    return members
      .sort((first, second) => first.markerIndex - second.markerIndex)
      .map(({ markerIndex }) => getElement(markers, markerIndex));
  });
}
