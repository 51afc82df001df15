import { getEndDate } from '@duru/core/trip/days';
import { countNights } from '@duru/core/trip/stop';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/use-locale';

/** The trip's dates and length, such as `3 May – 12 May · 9 nights`. */
export function useTripDatesLabel(trip: Pick<Trip, 'startDate' | 'stops'>): string {
  const { t } = useTranslation(['trip', 'common']);
  const { formatDateRange } = useLocale();
  const endDate = getEndDate(trip);
  const dates = trip.startDate && endDate ? formatDateRange(trip.startDate, endDate) : t('noDates');
  return `${dates} · ${t('common:nights', { count: countNights(trip.stops) })}`;
}
