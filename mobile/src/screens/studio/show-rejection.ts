import { LIMITS } from '@duru/core/limits';
import i18next from 'i18next';

import type { DraftRejection } from '../../store/route-draft';
import { showToast } from '../../store/toast-store';

/** Tells the user why the draft refused a change, if it did. */
export function showRejection(rejection: DraftRejection | null): void {
  if (rejection) {
    showToast({ message: i18next.t(`rejection.${rejection}`, { ns: 'studio', ...LIMITS }) });
  }
}
