import type { BrowseItem } from '@duru/core/api/browse';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import { countNights } from '@duru/core/trip/stop';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/use-locale';
import { useTripTitle } from '../../lib/trip-title';
import { useAppNavigation } from '../../navigation/routes';
import { useCreateTrip } from '../../store/trip-hooks';

/** What a card and its detail view share: the texts, and "Use this route". */
export function useBrowseItem(item: BrowseItem) {
  const { t } = useTranslation();
  const { language, formatMonth } = useLocale();
  const navigation = useAppNavigation();
  const createTrip = useCreateTrip();
  const createTitle = useTripTitle();
  const { stops, season, tripType } = item;

  const estimate = 'total' in item ? item : undefined;
  const title = 'title' in item ? getItemTitle(item, language) : createTitle(stops, tripType);
  const facts = [
    t('nights', { count: countNights(stops) }),
    ...(estimate
      ? [formatMonth(estimate.month), t('travellers', { count: estimate.travellers })]
      : [t(`season.${season}`)]),
    ...(tripType === 'other' ? [] : [t(`tripType.${tripType}`)]),
  ].join(' · ');

  const copyRoute = () => {
    // A second tap during the transition must not create a second trip.
    const tripId = navigation.isFocused() && createTrip({ title, stops, season, tripType });
    if (tripId) {
      navigation.navigate('Trip', { tripId, month: estimate?.month });
    }
  };
  return { title, facts, estimate, copyRoute };
}
