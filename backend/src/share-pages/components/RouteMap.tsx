import type { Coordinates } from '@duru/core/geo/distance';
import { createRouteContent } from '@duru/core/map/map-content';
import type { Stop } from '@duru/core/trip/stop';

import type { PageContext } from '../page-context';
import SceneMap from './SceneMap';

interface RouteMapProps {
  context: PageContext;
  stops: Stop[];
  /** A stop without a position of its own is drawn at its city's centre. */
  findPosition?: (stop: Stop) => Coordinates | undefined;
}

export default function RouteMap({ context, stops, findPosition }: RouteMapProps) {
  const points = stops.map(stop => ({
    ...(findPosition?.(stop) ?? context.catalogue.getCity(stop.cityId)),
    label: context.getCityName(stop.cityId),
  }));
  return <SceneMap context={context} height={280} padding={48} {...createRouteContent(points)} />;
}
