import type { Trip } from '@duru/core/trip/trip';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Text from '../../components/Text';
import { useTripDatesLabel } from '../trip/use-trip-dates-label';

interface TripChoiceProps {
  trip: Trip;
  isSelected: boolean;
  onPress: () => void;
}

export default function TripChoice({ trip, ...cardProps }: TripChoiceProps) {
  const datesLabel = useTripDatesLabel(trip);
  return (
    <Card {...cardProps}>
      <Column gap="none">
        <Text variant="heading">{trip.title}</Text>
        <Text>{datesLabel}</Text>
      </Column>
    </Card>
  );
}
