import type { Place } from '@duru/core/catalogue/place';
import { listTripDays, type TripDay } from '@duru/core/trip/days';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import DayChoices from '../days/DayChoices';
import { isClosedOnDay, isPlannedOnDay } from './place-facts';
import { useAddPlace } from './use-add-place';

interface PlaceDayChoicesProps {
  trip: Trip;
  place: Place;
  onAdded: () => void;
}

export default function PlaceDayChoices({ trip, place, onAdded }: PlaceDayChoicesProps) {
  const { t } = useTranslation('guide');
  const { baseStop, addPlace } = useAddPlace(trip, place);

  const selectDay = (tripDay: TripDay | null) => {
    addPlace(tripDay);
    onAdded();
  };

  const getBadge = (tripDay: TripDay) => {
    if (isClosedOnDay(place, tripDay)) {
      return { label: t('closed'), tone: 'warning' } as const;
    }
    return isPlannedOnDay(place, trip, tripDay)
      ? ({ label: t('planned'), tone: 'success' } as const)
      : undefined;
  };

  return (
    <>
      <DayChoices
        days={listTripDays(trip)}
        cityId={baseStop.cityId}
        getTitle={({ day }) => t('addToDay', { day })}
        getBadge={getBadge}
        onSelect={selectDay}
      />
      <ActionRow
        icon="file-tray-outline"
        title={t('addWithoutDay')}
        onPress={() => selectDay(null)}
      />
    </>
  );
}
