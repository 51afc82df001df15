import type { Trip } from '@duru/core/trip/trip';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { DrawerHandle } from '../../components/drawer/Drawer';
import { useRouteMapContent } from '../../components/map/use-route-map-content';
import MapScreen from '../../components/MapScreen';
import TripGate from '../../components/TripGate';
import type { RootParams, ScreenProps } from '../../navigation/routes';
import { createTripViewState, TripViewContext } from './trip-view-state';
import TripHeader from './TripHeader';
import TripPanels from './TripPanels';

function TripView({ trip, params }: { trip: Trip; params: RootParams['Trip'] }) {
  const [viewState] = useState(() => createTripViewState(params));
  useLayoutEffect(
    () =>
      viewState.setState(({ day }) => ({ panel: params.panel ?? 'route', day: params.day ?? day })),
    [params, viewState],
  );

  const routeMapContent = useRouteMapContent(trip.stops);
  const panelMapContent = useStore(viewState, ({ panel, mapContents }) => mapContents[panel]);
  const drawerRef = useRef<DrawerHandle>(null);
  const showMap = useCallback(() => drawerRef.current?.snapTo('middle'), []);

  return (
    <TripViewContext value={viewState}>
      <MapScreen
        mapContent={panelMapContent ?? routeMapContent}
        header={<TripHeader trip={trip} />}
        drawerRef={drawerRef}>
        <TripPanels trip={trip} onShowMap={showMap} />
      </MapScreen>
    </TripViewContext>
  );
}

export default function TripScreen({ route: { params } }: ScreenProps<'Trip'>) {
  return (
    <TripGate tripId={params.tripId}>
      {trip => <TripView key={trip.id} trip={trip} params={params} />}
    </TripGate>
  );
}
