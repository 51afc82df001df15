import { useState } from 'react';

import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import QueryView from '../../components/QueryView';
import type { TripPanelProps } from '../trip/trip-panel';
import { useEstimate } from './estimate-queries';
import EstimateForm from './EstimateForm';
import EstimateView from './EstimateView';

export default function EstimatePanel({ trip, snapDrawerTo }: TripPanelProps) {
  const query = useEstimate(trip);
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (query.data && !isFormOpen) {
    return (
      <EstimateView
        trip={trip}
        estimate={query.data}
        onRequestNew={() => setIsFormOpen(true)}
        onShowMap={() => snapDrawerTo('middle')}
      />
    );
  }
  return (
    <DrawerScrollView>
      <QueryView query={query}>
        {estimate => (
          <EstimateForm
            trip={trip}
            previousEstimate={estimate}
            onClose={() => setIsFormOpen(false)}
          />
        )}
      </QueryView>
    </DrawerScrollView>
  );
}
