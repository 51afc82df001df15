import { getEndDate } from '@duru/core/trip/days';
import { countNights } from '@duru/core/trip/stop';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BackButton from '../../components/BackButton';
import IconButton from '../../components/IconButton';
import TitlePill from '../../components/TitlePill';
import { useLocale } from '../../i18n/use-locale';
import TripToolsSheet from './TripToolsSheet';

interface TripHeaderProps {
  trip: Trip;
}

export default function TripHeader({ trip }: TripHeaderProps) {
  const { t } = useTranslation(['trip', 'common']);
  const { formatDateRange } = useLocale();
  const [areToolsOpen, setAreToolsOpen] = useState(false);
  const endDate = getEndDate(trip);
  const dates = trip.startDate && endDate ? formatDateRange(trip.startDate, endDate) : t('noDates');
  const nights = t('common:nights', { count: countNights(trip.stops) });

  return (
    <>
      <BackButton variant="floating" />
      <TitlePill title={trip.title} subtitle={`${dates} · ${nights}`} />
      <IconButton
        variant="floating"
        icon="grid-outline"
        label={t('tools')}
        onPress={() => setAreToolsOpen(true)}
      />
      {areToolsOpen && <TripToolsSheet tripId={trip.id} onClose={() => setAreToolsOpen(false)} />}
    </>
  );
}
