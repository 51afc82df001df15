import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import { useAppNavigation } from '../../navigation/routes';
import { useTripCheck } from './use-trip-check';

interface TripCheckRowProps {
  trip: Trip;
}

export default function TripCheckRow({ trip }: TripCheckRowProps) {
  const { t } = useTranslation(['check', 'trip']);
  const navigation = useAppNavigation();
  // Checking a long trip takes longer than a frame.
  const isPainted = useValueAfterPaint(true, false);
  const count = useTripCheck(trip, isPainted).findings.length;
  const badge =
    count > 0
      ? ({ tone: 'warning', label: t('findingCount', { count }) } as const)
      : ({ tone: 'success', label: t('allClear.title') } as const);
  return (
    <ActionRow
      icon="shield-checkmark-outline"
      title={t('trip:tool.TripCheck.title')}
      badge={isPainted ? badge : undefined}
      onPress={() => navigation.navigate('TripCheck', { tripId: trip.id })}
    />
  );
}
