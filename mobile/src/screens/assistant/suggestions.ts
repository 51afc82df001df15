import { getElement, groupBy } from '@duru/core/collections';
import { listTripDays } from '@duru/core/trip/days';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import type { TripContent } from '@duru/core/trip/trip';

import type messages from '../../i18n/messages/assistant';
import type { Locale } from '../../i18n/use-locale';

interface Suggestion {
  key: keyof typeof messages.en.suggestions;
  day?: number;
  name?: string;
  city?: string;
}

const BUSY_DAY_PLACE_COUNT = 4;

/** Messages worth sending about this trip, the most useful first. */
export function listSuggestions(
  trip: TripContent,
  { language, getCityName }: Pick<Locale, 'language' | 'getCityName'>,
): Suggestion[] {
  const itemsByDay = groupBy(
    trip.schedule.filter(item => item.day && item.placeId),
    item => item.day,
  );
  const [busiestItems = []] = [...itemsByDay.values()].sort(
    (first, second) => second.length - first.length,
  );
  const [firstItem] = busiestItems;
  const emptyDay = listTripDays(trip).find(
    ({ day, dayOffset }) => dayOffset > 0 && !itemsByDay.has(day),
  );

  const suggestions: Suggestion[] = itemsByDay.size === 0 ? [{ key: 'planTrip' }] : [];
  if (emptyDay) {
    suggestions.push({ key: 'planDay', day: emptyDay.day });
  }
  if (firstItem?.day) {
    const { day } = firstItem;
    if (busiestItems.length >= BUSY_DAY_PLACE_COUNT) {
      suggestions.push({ key: 'lighten', day });
    }
    suggestions.push(
      { key: trip.tripType === 'family' ? 'children' : 'indoors', day },
      { key: 'food', name: getItemTitle(firstItem, language) },
    );
  }
  suggestions.push({ key: 'cost' });
  if (trip.stops.length > 1) {
    suggestions.push({ key: 'pass' });
  }
  return [
    ...suggestions,
    { key: 'booking' },
    { key: 'addNight', city: getCityName(getElement(trip.stops, -1).cityId) },
  ];
}
