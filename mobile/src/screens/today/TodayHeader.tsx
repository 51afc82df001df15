import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import TitlePill from '../../components/TitlePill';
import { useTripDatesLabel } from '../trip/use-trip-dates-label';
import TripChoice from './TripChoice';

interface TodayHeaderProps {
  trip: Trip;
  trips: readonly Trip[];
  onTripChange: (tripId: string) => void;
}

export default function TodayHeader({ trip, trips, onTripChange }: TodayHeaderProps) {
  const { t } = useTranslation('today');
  const datesLabel = useTripDatesLabel(trip);
  const [isChoosing, setIsChoosing] = useState(false);
  const chooseTrip = (tripId: string) => {
    setIsChoosing(false);
    onTripChange(tripId);
  };

  return (
    <>
      <TitlePill title={trip.title} subtitle={datesLabel} />
      {trips.length > 1 && (
        <IconButton
          variant="floating"
          icon="swap-horizontal"
          label={t('switchTrip')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <Sheet title={t('switchTrip')} onClose={() => setIsChoosing(false)}>
          {trips.map(choice => (
            <TripChoice
              key={choice.id}
              trip={choice}
              isSelected={choice.id === trip.id}
              onPress={() => chooseTrip(choice.id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
