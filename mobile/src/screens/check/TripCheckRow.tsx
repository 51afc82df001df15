import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import { useAppNavigation } from '../../navigation/routes';
import { useTripCheck } from './use-trip-check';

interface TripCheckRowProps {
  trip: Trip;
}

export default function TripCheckRow({ trip }: TripCheckRowProps) {
  const { t } = useTranslation(['check', 'trip']);
  const navigation = useAppNavigation();
  const count = useTripCheck(trip).findings.length;
  return (
    <ActionRow
      icon="shield-checkmark-outline"
      title={t('trip:tool.TripCheck.title')}
      badge={
        count > 0
          ? { tone: 'warning', label: t('findingCount', { count }) }
          : { tone: 'success', label: t('allClear.title') }
      }
      onPress={() => navigation.navigate('TripCheck', { tripId: trip.id })}
    />
  );
}
