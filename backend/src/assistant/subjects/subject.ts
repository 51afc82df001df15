import { getCityIdOfPlace, type Place } from '@duru/core/catalogue/place';
import { groupBy } from '@duru/core/collections';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import type { Catalogue } from '../../catalogue/catalogue';
import { toNameKey } from '../../catalogue/city-lookup';
import { isSuggestedItem } from '../../scheduling/items/item-roles';
import { listItemKeys, listPlaceKeys, type NameKey } from './name-keys';

/** Something that a message can name: a guide place, or an item of the user's own. */
export interface Subject {
  /** The place's id, or else the item's. */
  id: string;
  name: string;
  nameKo: string;
  cityId: string | null;
  place: Place | null;
  /** Its occurrences in the schedule. */
  items: ScheduleItem[];
  isOnRoute: boolean;
  keys: NameKey[];
}

/** Places this famous are recognised outside the trip's cities too. */
const WORLD_FAMOUS_IMPORTANCE = 5;

function listPlaceSubjects(
  trip: TripContent,
  catalogue: Catalogue,
  mentionedCityIds: string[],
): Subject[] {
  const itemsByPlaceId = groupBy(trip.schedule, item => item.placeId);
  const cityIds = new Set([
    ...trip.stops.map(({ cityId }) => cityId),
    ...trip.schedule.flatMap(({ placeId }) => (placeId ? getCityIdOfPlace(placeId) : [])),
  ]);
  // The catalogue reads guides a country at a time, so other countries are read only when mentioned.
  const countries = new Set(trip.stops.map(({ cityId }) => catalogue.getCity(cityId).country));
  const domesticCityIds = catalogue.tables.cities.flatMap(({ id, country }) =>
    countries.has(country) ? id : [],
  );
  return [...new Set([...cityIds, ...domesticCityIds, ...mentionedCityIds])]
    .flatMap(cityId => catalogue.listPlaces(cityId))
    .filter(place => cityIds.has(place.cityId) || place.importance === WORLD_FAMOUS_IMPORTANCE)
    .map(place => {
      const { id, name, nameKo, cityId } = place;
      const isOnRoute = cityIds.has(cityId);
      const keys = listPlaceKeys(place, catalogue.getCity(cityId)).filter(
        ({ isPartial }) => isOnRoute || !isPartial,
      );
      return {
        id,
        name,
        nameKo,
        cityId,
        place,
        items: itemsByPlaceId.get(id) ?? [],
        isOnRoute,
        keys,
      };
    });
}

export function listSubjects(
  trip: TripContent,
  catalogue: Catalogue,
  mentionedCityIds: string[],
): Subject[] {
  const subjects = listPlaceSubjects(trip, catalogue, mentionedCityIds);
  const cities = trip.stops.map(({ cityId }) => catalogue.getCity(cityId));
  // Reversed, so that the most important place keeps a key that several share.
  const subjectsByCityKey = new Map(
    subjects
      .filter(({ isOnRoute }) => isOnRoute)
      .reverse()
      .flatMap(subject => subject.keys.map(({ key }) => [`${subject.cityId}/${key}`, subject])),
  );

  for (const item of trip.schedule.filter(
    candidate => !candidate.placeId && !isSuggestedItem(candidate),
  )) {
    const { id, title: name, titleKo, stopId } = item;
    const cityId = trip.stops.find(stop => stop.id === stopId)?.cityId ?? null;
    // An item typed as "Louvre" is the guide's Louvre Museum.
    const cityKey = `${cityId}/${toNameKey(name)}`;
    const namesake = subjectsByCityKey.get(cityKey);
    if (namesake) {
      namesake.items.push(item);
    } else {
      const keys = listItemKeys(item, cities);
      const subject = {
        id,
        name,
        nameKo: titleKo ?? name,
        cityId,
        place: null,
        items: [item],
        isOnRoute: true,
        keys,
      };
      subjects.push(subject);
      subjectsByCityKey.set(cityKey, subject);
    }
  }
  return subjects;
}
