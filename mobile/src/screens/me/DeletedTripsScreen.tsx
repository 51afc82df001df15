import { listDeletedTrips, TRIP_RESTORE_DAYS } from '@duru/core/api/trips';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getQueryKey } from '../../api/queries';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useServices } from '../../lib/services';
import DeletedTripCard from './DeletedTripCard';

export default function DeletedTripsScreen() {
  const { t } = useTranslation('me');
  const { api, tripSync } = useServices();
  const query = useQuery({
    queryKey: getQueryKey(listDeletedTrips),
    queryFn: async () => {
      // A deletion may still be waiting on this phone.
      await tripSync.syncAllTrips().catch(console.warn);
      return (await api.call(listDeletedTrips, {})).trips;
    },
    gcTime: 0,
  });

  return (
    <Screen title={t('deletedTrips.title')}>
      <QueryView query={query}>
        {trips =>
          trips.length === 0 ? (
            <EmptyState
              icon="trash-outline"
              title={t('deletedTrips.empty')}
              message={t('deletedTrips.rule', { dayCount: TRIP_RESTORE_DAYS })}
            />
          ) : (
            trips.map(trip => (
              <DeletedTripCard key={trip.id} trip={trip} onRestored={query.refetch} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
