import type { Sharing } from '../../mobile/src/platform/platform';
import { showToast } from '../../mobile/src/store/toast-store';

/** The clipboard stands in for the phone's share sheet. */
export const browserSharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast({ message: 'Copied to the clipboard' });
  },
};
