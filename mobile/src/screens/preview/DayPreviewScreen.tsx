import TripGate from '../../components/TripGate';
import type { ScreenProps } from '../../navigation/routes';
import DayPreview from './DayPreview';

export default function DayPreviewScreen({ route }: ScreenProps<'DayPreview'>) {
  const { tripId, day } = route.params;
  return <TripGate tripId={tripId}>{trip => <DayPreview trip={trip} day={day} />}</TripGate>;
}
