import type { TripPanelProps } from '../trip/trip-panel';

export default function DaysPanel(_props: TripPanelProps) {
  return null;
}
