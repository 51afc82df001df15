import { getLocalDate } from '@duru/core/time/zoned-time';
import { getBookingGroup } from '@duru/core/trip/booking-rules';
import type { BookingEntry } from '@duru/core/trip/day-timeline';
import { useTranslation } from 'react-i18next';

import Row from '../../components/Row';
import Text from '../../components/Text';
import { BOOKING_ICONS } from '../bookings/booking-icons';
import BookingTimes from '../bookings/BookingTimes';
import EntryCard from './EntryCard';

interface BookingEntryCardProps {
  entry: BookingEntry;
  pinNumber?: number | null;
  onPress?: () => void;
}

export default function BookingEntryCard({ entry, ...cardProps }: BookingEntryCardProps) {
  const { t } = useTranslation('bookings');
  const { booking, edge, time } = entry;
  const shownAt = (edge === 'end' && booking.endAt) || booking.startAt;
  return (
    <EntryCard icon={BOOKING_ICONS[booking.type]} {...cardProps}>
      <Row wraps>
        <Text variant="label" color="accent">
          {`${time} ${t(`edge.${getBookingGroup(booking.type)}.${edge}`)}`}
        </Text>
        <Text variant="label" color={booking.status === 'booked' ? 'success' : 'secondary'}>
          {`${t(`type.${booking.type}`)} · ${t(`status.${booking.status}`)}`}
        </Text>
      </Row>
      <Text variant="heading">{booking.title}</Text>
      {booking.endAt && <BookingTimes booking={booking} shownDate={getLocalDate(shownAt)} />}
      {booking.confirmationCode ? (
        <Text>{t('code', { code: booking.confirmationCode })}</Text>
      ) : null}
    </EntryCard>
  );
}
