import type { Place } from '@duru/core/catalogue/place';
import { createId } from '@duru/core/ids';
import type { TripDay } from '@duru/core/trip/days';
import { getDayPosition } from '@duru/core/trip/item-moves';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import { getCity } from '../../lib/cities';
import { useEditTrip } from '../../store/trip-hooks';
import { findNearestStop } from '../days/nearest-stop';

/** `baseStop` is the stop in the place's city, or the one from which it would be a day trip. */
export function useAddPlace(trip: Trip, place: Place) {
  const { t } = useTranslation('guide');
  const editTrip = useEditTrip(trip.id);
  const baseStop = findNearestStop(trip.stops, getCity(place.cityId));

  /** With null, the place goes to Unscheduled. */
  const addPlace = (tripDay: TripDay | null) => {
    const { id: placeId, name: title, nameKo: titleKo, lat, lon, durationMin } = place;
    const position = tripDay ? getDayPosition(tripDay, baseStop.cityId) : { stopId: baseStop.id };
    const item = { id: createId(), placeId, title, titleKo, lat, lon, durationMin, ...position };
    editTrip(
      [{ type: 'addScheduleItem', item }],
      tripDay ? t('addedToDay', { day: tripDay.day }) : t('addedWithoutDay'),
    );
  };
  return { baseStop, addPlace };
}
