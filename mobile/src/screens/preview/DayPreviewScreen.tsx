import { hasCoordinates } from '@duru/core/geo/distance';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import TripGate from '../../components/TripGate';
import type { ScreenProps } from '../../navigation/routes';
import DayFlyover from './DayFlyover';

export default function DayPreviewScreen({ navigation, route }: ScreenProps<'DayPreview'>) {
  const { t } = useTranslation('preview');
  const { tripId, day } = route.params;
  return (
    <TripGate tripId={tripId}>
      {trip =>
        trip.schedule.some(item => item.day === day && hasCoordinates(item)) ? (
          <DayFlyover trip={trip} day={day} />
        ) : (
          <Screen title={t('title')}>
            <EmptyState
              icon="cube-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('backToDay'), onPress: () => navigation.goBack() }}
            />
          </Screen>
        )
      }
    </TripGate>
  );
}
