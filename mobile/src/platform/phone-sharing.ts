import Share from 'react-native-share';

import type { Sharing } from './platform';

export const phoneSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
