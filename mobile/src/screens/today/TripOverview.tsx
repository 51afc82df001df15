import type { Trip } from '@duru/core/trip/trip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import EmptyState from '../../components/EmptyState';
import { useRouteMapContent } from '../../components/map/use-route-map-content';
import MapScreen from '../../components/MapScreen';
import { useAppNavigation } from '../../navigation/routes';

interface TripOverviewProps {
  trip: Trip;
  phase: 'undated' | 'past';
  header: ReactNode;
}

/** A trip that has no current or coming day. */
export default function TripOverview({ trip, phase, header }: TripOverviewProps) {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const mapContent = useRouteMapContent(trip.stops);
  const openNextStep = () =>
    phase === 'undated'
      ? navigation.navigate('EditTripDetails', { tripId: trip.id })
      : navigation.navigate('Tabs', { screen: 'Home' });

  return (
    <MapScreen mapContent={mapContent} header={header}>
      <DrawerScrollView>
        <EmptyState
          icon={phase === 'undated' ? 'calendar-outline' : 'home-outline'}
          title={t(`${phase}.title`)}
          message={t(`${phase}.message`)}
          action={{ label: t(`${phase}.action`), onPress: openNextStep }}
        />
      </DrawerScrollView>
    </MapScreen>
  );
}
