import { TRIP_RESTORE_DAYS } from '@duru/core/api/trips';
import { addDays } from '@duru/core/time/dates';
import { getDateInZone, KOREA_TIME_ZONE } from '@duru/core/time/zoned-time';
import type { TripSummary } from '@duru/core/trip/trip';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';
import { showToast } from '../../store/toast-store';

interface DeletedTripCardProps {
  trip: TripSummary & { deletedAt: string };
  onRestored: () => Promise<unknown>;
}

export default function DeletedTripCard({ trip, onRestored }: DeletedTripCardProps) {
  const { t } = useTranslation('me');
  const { formatDate, getCityName } = useLocale();
  const { tripSync } = useServices();
  const restoration = useMutation({
    mutationFn: () => tripSync.restoreTrip(trip.id),
    onSuccess: () => {
      showToast({ message: t('deletedTrips.restored') });
      return onRestored();
    },
    onError: showErrorToast,
  });
  const purgeDate = addDays(getDateInZone(trip.deletedAt, KOREA_TIME_ZONE), TRIP_RESTORE_DAYS);

  return (
    <Card>
      <SplitRow
        trailing={
          <Button
            isCompact
            label={t('deletedTrips.restore')}
            aria-label={t('deletedTrips.restoreTrip', { title: trip.title })}
            isLoading={restoration.isPending}
            onPress={() => restoration.mutate()}
          />
        }>
        <Text variant="heading">{trip.title}</Text>
        <Text numberOfLines={2}>
          {trip.stops.map(stop => getCityName(stop.cityId)).join(' · ')}
        </Text>
        <Text variant="caption">
          {t('deletedTrips.purgeDate', { date: formatDate(purgeDate) })}
        </Text>
      </SplitRow>
    </Card>
  );
}
