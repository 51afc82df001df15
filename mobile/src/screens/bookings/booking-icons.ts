import type { BookingType } from '@duru/core/trip/booking';

import type { IconName } from '../../components/Icon';

export const BOOKING_ICONS: Record<BookingType, IconName> = {
  flight: 'airplane',
  train: 'train',
  bus: 'bus',
  ferry: 'boat',
  lodging: 'bed',
  tour: 'flag',
  ticket: 'ticket',
};
