import type { Trip } from '@duru/core/trip/trip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/routes';
import SyncNotices from '../screens/sync/SyncNotices';
import { useTrip } from '../store/trip-hooks';
import EmptyState from './EmptyState';
import Screen from './Screen';

interface TripGateProps {
  tripId: string;
  children: (trip: Trip) => ReactNode;
}

/** Wraps a screen about one trip, which a companion may delete while it is open. */
export default function TripGate({ tripId, children }: TripGateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trip = useTrip(tripId);
  if (trip) {
    return children(trip);
  }
  return (
    <Screen>
      <SyncNotices tripId={tripId} />
      <EmptyState
        icon="map-outline"
        title={t('tripGone')}
        action={{
          label: t('crash.goHome'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </Screen>
  );
}
