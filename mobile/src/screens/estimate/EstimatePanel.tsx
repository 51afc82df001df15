import type { TripPanelProps } from '../trip/trip-panel';

export default function EstimatePanel(_props: TripPanelProps) {
  return null;
}
