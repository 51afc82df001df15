import type { TripDay } from '@duru/core/trip/days';
import { getDayPosition } from '@duru/core/trip/item-moves';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import { useEditTrip } from '../../store/trip-hooks';
import { findItemStop } from './nearest-stop';

/** The returned function moves an item to a day, or with null to Unscheduled, and offers Undo. */
export function useMoveItem(trip: Trip) {
  const { t } = useTranslation('days');
  const editTrip = useEditTrip(trip.id);
  return (item: ScheduleItem, tripDay: TripDay | null) => {
    const position = tripDay
      ? getDayPosition(tripDay, findItemStop(trip.stops, item)?.cityId)
      : { stopId: item.stopId, dayOffset: null };
    editTrip(
      [{ type: 'moveScheduleItem', itemId: item.id, ...position }],
      tripDay ? t('movedToDay', { day: tripDay.day }) : t('movedToUnscheduled'),
    );
  };
}
