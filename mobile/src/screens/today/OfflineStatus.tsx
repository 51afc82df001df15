import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import Notice from '../../components/Notice';
import { useServices } from '../../lib/services';

interface OfflineStatusProps {
  tripId: string;
}

export default function OfflineStatus({ tripId }: OfflineStatusProps) {
  const { t } = useTranslation('today');
  const isSaved = useStore(useServices().prefetcher.state, state =>
    state.savedTripIds.includes(tripId),
  );
  return isSaved ? (
    <Notice tone="success" icon="checkmark-circle" message={t('offline.saved')} />
  ) : (
    <Notice tone="neutral" icon="cloud-download-outline" message={t('offline.partial')} />
  );
}
