import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useServices } from '../../lib/services';
import { isRevoked } from '../../store/stored-trip';
import TripSyncNotice from './TripSyncNotice';

interface SyncNoticesProps {
  /** Without it, every trip's notices show. */
  tripId?: string;
}

export default function SyncNotices({ tripId }: SyncNoticesProps) {
  const { t } = useTranslation(['sync', 'common']);
  const { tripStore } = useServices();
  const hasStorageError = useStore(tripStore.state, state => state.hasStorageError);
  const noticeTripIds = useStore(
    tripStore.state,
    useShallow(state =>
      Object.values(state.entries)
        .filter(({ stored }) => isRevoked(stored) || stored.rejected.length > 0)
        .map(({ trip }) => trip.id)
        .filter(id => !tripId || id === tripId),
    ),
  );
  return (
    <>
      {hasStorageError && (
        <Notice tone="danger" icon="warning-outline" message={t('storageError')}>
          <Button
            isCompact
            variant="plain"
            label={t('common:retry')}
            onPress={() => tripStore.retryWrites()}
          />
        </Notice>
      )}
      {noticeTripIds.map(id => (
        <TripSyncNotice key={id} tripId={id} />
      ))}
    </>
  );
}
