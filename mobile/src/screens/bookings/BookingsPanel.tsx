import type { TripPanelProps } from '../trip/trip-panel';

export default function BookingsPanel(_props: TripPanelProps) {
  return null;
}
