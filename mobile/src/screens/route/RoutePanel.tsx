import type { TripPanelProps } from '../trip/trip-panel';

export default function RoutePanel(_props: TripPanelProps) {
  return null;
}
