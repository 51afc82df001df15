import { diffStops } from '@duru/core/edits/diff';
import type { NewStop } from '@duru/core/trip/stop';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useStore } from 'zustand';

import DiscardGuard from '../../components/DiscardGuard';
import TripGate from '../../components/TripGate';
import type { ScreenProps } from '../../navigation/routes';
import { RouteDraft } from '../../store/route-draft';
import { useConfirmedEdits } from '../route/use-confirmed-edits';
import RouteEditor from './RouteEditor';

function TripRouteEditor({ trip }: { trip: Trip }) {
  // Edits are taken against these stops, so that they name only what this user changed.
  const [openedStops] = useState(trip.stops);
  const [draft] = useState(() => new RouteDraft(trip.stops));
  const [isSaved, setIsSaved] = useState(false);
  const isDirty = useStore(draft.state, ({ stops }) => diffStops(openedStops, stops).length > 0);
  const { requestEdits, confirmationSheet } = useConfirmedEdits(trip);

  const saveRoute = (stops: NewStop[]) => {
    // A step about a stop that a companion has since removed would reject the whole change.
    const isCurrent = ({ id }: NewStop) =>
      trip.stops.some(stop => stop.id === id) || !openedStops.some(stop => stop.id === id);
    requestEdits(diffStops(openedStops.filter(isCurrent), stops.filter(isCurrent)), () =>
      setIsSaved(true),
    );
  };

  return (
    <>
      <RouteEditor draft={draft} trip={trip} onSave={saveRoute} />
      {confirmationSheet}
      <DiscardGuard isDirty={isDirty} isSaved={isSaved} />
    </>
  );
}

export default function EditRouteScreen({ route }: ScreenProps<'EditRoute'>) {
  return (
    <TripGate tripId={route.params.tripId}>{trip => <TripRouteEditor trip={trip} />}</TripGate>
  );
}
