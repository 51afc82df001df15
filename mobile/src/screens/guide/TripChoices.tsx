import type { City } from '@duru/core/catalogue/city';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useCreateTrip, useTrips } from '../../store/trip-hooks';

interface TripChoicesProps {
  city: City;
  onSelect: (tripId: string) => void;
}

/** The user's trips that visit `city`, and a way to start one that does. */
export default function TripChoices({ city, onSelect }: TripChoicesProps) {
  const { t } = useTranslation('guide');
  const { getName, getCityName } = useLocale();
  const createTrip = useCreateTrip();
  const trips = useTrips().filter(trip => trip.stops.some(stop => stop.cityId === city.id));
  const names = { city: getName(city) };

  const startTrip = () => {
    const tripId = createTrip({
      title: t('newTripTitle', names),
      stops: [{ cityId: city.id, nights: Math.max(1, city.usualNights) }],
    });
    if (tripId) {
      onSelect(tripId);
    }
  };

  return (
    <>
      <Text variant="lead">{trips.length > 0 ? t('chooseTrip') : t('noTripHere', names)}</Text>
      {trips.map(trip => (
        <ActionRow
          key={trip.id}
          icon="map-outline"
          title={trip.title}
          subtitle={trip.stops.map(stop => getCityName(stop.cityId)).join(' · ')}
          onPress={() => onSelect(trip.id)}
        />
      ))}
      <ActionRow icon="add" title={t('startTrip', names)} onPress={startTrip} />
    </>
  );
}
