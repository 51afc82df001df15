import type { Place } from '@duru/core/catalogue/place';
import type { TripDay } from '@duru/core/trip/days';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useInstantValue } from '../../lib/use-instant-value';
import { isClosedOnDay, isPlannedOnDay } from './place-facts';
import { useAddPlace } from './use-add-place';

interface AddToDayButtonProps {
  trip: Trip;
  tripDay: TripDay;
  place: Place;
}

/** Adds a place in one tap to the day from which the guide was opened. */
export default function AddToDayButton({ trip, tripDay, place }: AddToDayButtonProps) {
  const { t } = useTranslation('guide');
  const { addPlace } = useAddPlace(trip, place);
  const { day } = tripDay;
  const [isPlanned, setIsPlanned] = useInstantValue(isPlannedOnDay(place, trip, tripDay), () =>
    addPlace(tripDay),
  );
  return (
    <>
      {isClosedOnDay(place, tripDay) && (
        <Notice tone="warning" icon="warning-outline" message={t('closedOnDay', { day })} />
      )}
      <Button
        label={t(isPlanned ? 'plannedOnDay' : 'addToDay', { day })}
        disabled={isPlanned}
        onPress={() => setIsPlanned(true)}
      />
    </>
  );
}
