import { countNights } from '@duru/core/trip/stop';
import type { Trip } from '@duru/core/trip/trip';
import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import type { DrawerHandle, DrawerPosition } from '../../components/drawer/Drawer';
import type { MapContent } from '../../components/map/map-types';
import { useRouteMapContent } from '../../components/map/use-route-map-content';
import MapScreen from '../../components/MapScreen';
import SegmentedControl from '../../components/SegmentedControl';
import TripGate from '../../components/TripGate';
import { TRIP_PANEL_NAMES, type ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import BookingsPanel from '../bookings/BookingsPanel';
import DaysPanel from '../days/DaysPanel';
import EstimatePanel from '../estimate/EstimatePanel';
import RoutePanel from '../route/RoutePanel';
import SyncNotices from '../sync/SyncNotices';
import { SetMapContentContext } from './trip-panel';
import TripHeader from './TripHeader';

// Memoised, so that a panel does not render again when it changes the map's content.
const PANELS = {
  route: memo(RoutePanel),
  estimate: memo(EstimatePanel),
  bookings: memo(BookingsPanel),
  days: memo(DaysPanel),
};

function TripView({ trip, route, navigation }: ScreenProps<'Trip'> & { trip: Trip }) {
  const { t } = useTranslation('trip');
  const { panel = 'route', day = 1 } = route.params;
  const drawerRef = useRef<DrawerHandle>(null);
  const routeMapContent = useRouteMapContent(trip.stops);
  const [panelMapContent, setPanelMapContent] = useState<MapContent | null>(null);
  const changeDay = useCallback(
    (newDay: number) => navigation.setParams({ day: newDay }),
    [navigation],
  );
  const snapDrawerTo = useCallback(
    (position: DrawerPosition) => drawerRef.current?.snapTo(position),
    [],
  );
  const Panel = PANELS[panel];

  return (
    <MapScreen
      mapContent={panelMapContent ?? routeMapContent}
      header={<TripHeader trip={trip} />}
      drawerRef={drawerRef}>
      <Column gap="sm" style={styles.panelSwitch}>
        <SegmentedControl
          values={TRIP_PANEL_NAMES}
          selectedValue={panel}
          getLabel={name => t(`panel.${name}`)}
          onChange={name => navigation.setParams({ panel: name })}
        />
        <SyncNotices tripId={trip.id} />
      </Column>
      <SetMapContentContext value={setPanelMapContent}>
        <Panel
          trip={trip}
          day={Math.min(day, countNights(trip.stops) + 1)}
          onDayChange={changeDay}
          snapDrawerTo={snapDrawerTo}
        />
      </SetMapContentContext>
    </MapScreen>
  );
}

export default function TripScreen(props: ScreenProps<'Trip'>) {
  return (
    <TripGate tripId={props.route.params.tripId}>
      {trip => <TripView trip={trip} {...props} />}
    </TripGate>
  );
}

const styles = StyleSheet.create({
  panelSwitch: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
