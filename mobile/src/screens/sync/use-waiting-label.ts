import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { useServices } from '../../lib/services';

/** An edit that syncs within this time shows no mark, so that the mark does not flicker. */
const DISPLAY_DELAY_MS = 1000;

/** Says how many of the trip's changes are waiting to sync, if any are. */
export function useWaitingLabel(tripId: string): string | undefined {
  const { t } = useTranslation('sync');
  const count = useStore(useServices().tripStore.state, state => {
    const stored = state.entries[tripId]?.stored;
    return stored ? stored.queue.length + Number(stored.creation !== null) : 0;
  });
  const [isDelayed] = useDebounce(count > 0, DISPLAY_DELAY_MS);
  return isDelayed && count > 0 ? t('waiting', { count }) : undefined;
}
