import type { NewStop } from '@duru/core/trip/stop';
import { useEffect, useState } from 'react';

import { useServices } from '../../lib/services';
import { useTripTitle } from '../../lib/trip-title';
import { useAppNavigation } from '../../navigation/routes';
import type { RouteDraft } from '../../store/route-draft';
import { loadStudioDraft } from '../../store/studio-draft';
import { useCreateTrip } from '../../store/trip-hooks';
import RouteEditor from './RouteEditor';

export default function StudioScreen() {
  const { storage } = useServices();
  const navigation = useAppNavigation();
  const createTrip = useCreateTrip();
  const createTitle = useTripTitle();
  const [draft, setDraft] = useState<RouteDraft | null>(null);
  useEffect(() => {
    void loadStudioDraft(storage).then(setDraft);
  }, [storage]);

  if (!draft) {
    return null;
  }
  const saveTrip = (stops: NewStop[]) => {
    const tripId = createTrip({ title: createTitle(stops, 'other'), stops });
    if (tripId) {
      navigation.navigate('Trip', { tripId });
      draft.state.setState({ stops: [], history: [] });
    }
  };
  return <RouteEditor draft={draft} onSave={saveTrip} />;
}
