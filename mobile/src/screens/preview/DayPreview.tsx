import type { Trip } from '@duru/core/trip/trip';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation } from '../../navigation/routes';
import DayFlyover from './DayFlyover';
import { listPreviewPlaces } from './preview-places';

interface DayPreviewProps {
  trip: Trip;
  day: number;
}

export default function DayPreview({ trip, day }: DayPreviewProps) {
  const { t } = useTranslation('preview');
  const { language } = useLocale();
  const navigation = useAppNavigation();
  const places = useMemo(() => listPreviewPlaces(trip, day, language), [day, language, trip]);
  if (places.length > 0) {
    return <DayFlyover places={places} day={day} />;
  }
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="cube-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('backToDay'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
