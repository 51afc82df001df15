import { getCityIdOfPlace, type Place } from '@duru/core/catalogue/place';
import type { DaySegment } from '@duru/core/trip/days';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';

import { listSegmentItems } from '../days/segments';
import { getItemRole } from '../items/item-roles';
import type { PlanningContext } from '../planning-context';
import { listBookedPlaces, listLocalBookings } from './booked-places';
import { scorePlace } from './place-score';

/** Knows which guide places a plan for `segments` may add without visiting any place twice. */
export class PlacePool {
  private readonly reusableItems: ScheduleItem[];
  private readonly takenPlaceIds: Set<string>;

  constructor(
    private readonly context: PlanningContext,
    segments: readonly DaySegment[],
  ) {
    const { trip } = context;
    const releasedItems = segments
      .flatMap(segment => listSegmentItems(trip, segment))
      .filter(item => getItemRole(context, item) === 'released');
    this.reusableItems = [...releasedItems, ...trip.schedule.filter(item => item.day === null)];
    this.takenPlaceIds = new Set(
      trip.schedule
        .filter(item => !this.reusableItems.includes(item))
        .flatMap(item => item.placeId ?? []),
    );
  }

  listAvailablePlaces(cityId: string): Place[] {
    const { catalogue, trip, includePlaceIds, excludePlaceIds } = this.context;
    const bookedPlaces = listBookedPlaces(catalogue, cityId, listLocalBookings(trip, cityId));
    return catalogue
      .listPlaces(cityId)
      .filter(place => !this.takenPlaceIds.has(place.id) && !bookedPlaces.includes(place))
      .filter(place => !excludePlaceIds.includes(place.id))
      .filter(place => includePlaceIds.includes(place.id) || scorePlace(place, this.context) > 0);
  }

  /** The cities of the places that stay in the schedule. */
  listScheduledCityIds(): string[] {
    return [...this.takenPlaceIds].map(getCityIdOfPlace);
  }

  /** A released or unscheduled item for the place, which a plan moves instead of adding another. */
  findReusableItem(placeId: string): ScheduleItem | undefined {
    return this.reusableItems.find(item => item.placeId === placeId);
  }
}
