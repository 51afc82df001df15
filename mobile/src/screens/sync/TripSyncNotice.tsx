import { useTranslation } from 'react-i18next';

import { useServices } from '../../lib/services';
import { isRevoked } from '../../store/stored-trip';
import { useTripEntry } from '../../store/trip-hooks';
import UnsavedEditsNotice from './UnsavedEditsNotice';

interface TripSyncNoticeProps {
  tripId: string;
}

/** Reports that the trip is gone, or that the server refused some edits, until it is dismissed. */
export default function TripSyncNotice({ tripId }: TripSyncNoticeProps) {
  const { t } = useTranslation('sync');
  const { tripStore } = useServices();
  const stored = useTripEntry(tripId)?.stored;
  if (!stored) {
    return null;
  }
  const { title } = stored.snapshot;
  if (isRevoked(stored)) {
    const edits = [...stored.rejected, ...stored.queue.map(edit => ({ edit }))];
    const cause = t(stored.status === 'removed' ? 'removed' : 'deleted', { title });
    return (
      <UnsavedEditsNotice
        message={edits.length > 0 ? `${cause} ${t('unsent', { count: edits.length })}` : cause}
        edits={edits}
        targetTitles={stored.targetTitles}
        onDismiss={() => tripStore.removeTrip(tripId)}
      />
    );
  }
  return (
    <UnsavedEditsNotice
      message={t('rejected', { title, count: stored.rejected.length })}
      edits={stored.rejected}
      targetTitles={stored.targetTitles}
      onDismiss={() => tripStore.updateStored(tripId, () => ({ rejected: [] }))}
    />
  );
}
