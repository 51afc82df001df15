import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';

import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import QueryView from '../../components/QueryView';
import { useEstimate, useEstimateRefresh } from './estimate-queries';
import EstimateForm from './EstimateForm';
import EstimateView from './EstimateView';

interface EstimatePanelProps {
  trip: Trip;
  onShowMap: () => void;
}

export default function EstimatePanel({ trip, onShowMap }: EstimatePanelProps) {
  const query = useEstimate(trip);
  useEstimateRefresh(trip.id);
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (query.data && !isFormOpen) {
    return (
      <EstimateView
        trip={trip}
        estimate={query.data}
        onRequestNew={() => setIsFormOpen(true)}
        onShowMap={onShowMap}
      />
    );
  }
  return (
    <DrawerScrollView>
      <QueryView query={query}>
        {estimate => (
          <EstimateForm
            key={trip.stops.map(({ cityId, nights }) => `${cityId}:${nights}`).join()}
            trip={trip}
            previousEstimate={estimate}
            onClose={() => setIsFormOpen(false)}
          />
        )}
      </QueryView>
    </DrawerScrollView>
  );
}
