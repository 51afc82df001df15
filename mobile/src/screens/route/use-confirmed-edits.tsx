import { computeChangeImpact } from '@duru/core/edits/change-impact';
import type { EditDraft } from '@duru/core/edits/edit';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';

import { createEditContext } from '../../lib/cities';
import { useEditTrip } from '../../store/trip-hooks';
import ChangeImpactSheet, { type ChangeImpactSheetProps } from './ChangeImpactSheet';

/**
 * For edits to dates or stops. `requestEdits` first shows what will move, if anything will, then
 * applies the drafts and calls `onApplied`. The caller renders `confirmationSheet`.
 */
export function useConfirmedEdits(trip: Trip) {
  const editTrip = useEditTrip(trip.id);
  const [pending, setPending] = useState<Omit<ChangeImpactSheetProps, 'onCancel'> | null>(null);

  function requestEdits(drafts: readonly EditDraft[], onApplied?: () => void): void {
    const applyDrafts = () => {
      setPending(null);
      if (editTrip(drafts)) {
        onApplied?.();
      }
    };
    const impact = computeChangeImpact(trip, drafts, createEditContext());
    if (impact) {
      setPending({ impact, onConfirm: applyDrafts });
    } else {
      applyDrafts();
    }
  }

  const confirmationSheet = pending && (
    <ChangeImpactSheet {...pending} onCancel={() => setPending(null)} />
  );
  return { requestEdits, confirmationSheet };
}
