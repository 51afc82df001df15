import { countDaysBetween } from '@duru/core/time/dates';
import { countMinutesBetween, getLocalDate, getLocalTime } from '@duru/core/time/zoned-time';
import { isTransportBooking, type Booking } from '@duru/core/trip/booking';
import { useTranslation } from 'react-i18next';

import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface BookingTimesProps {
  booking: Pick<Booking, 'type' | 'startAt' | 'endAt'>;
  /** The date that the reader is looking at; an end on another date names its own. */
  shownDate?: string;
}

/** A stay's dates and nights, or both local times of anything else, with a journey's duration. */
export default function BookingTimes({ booking, shownDate }: BookingTimesProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatDuration } = useLocale();
  const { startAt, endAt } = booking;
  const startDate = getLocalDate(startAt);
  const formatTime = (zonedTime: string) => {
    const date = getLocalDate(zonedTime);
    const time = getLocalTime(zonedTime);
    return date === (shownDate ?? startDate) ? time : `${formatDate(date)} ${time}`;
  };

  if (!endAt) {
    return <Text>{formatTime(startAt)}</Text>;
  }
  if (booking.type === 'lodging') {
    const endDate = getLocalDate(endAt);
    const nights = t('nights', { count: countDaysBetween(startDate, endDate) });
    return <Text>{`${formatDateRange(startDate, endDate)} · ${nights}`}</Text>;
  }
  if (isTransportBooking(booking)) {
    const duration = formatDuration(countMinutesBetween(startAt, endAt));
    return <Text>{`${formatTime(startAt)} → ${formatTime(endAt)} · ${duration}`}</Text>;
  }
  return <Text>{`${formatTime(startAt)} – ${formatTime(endAt)}`}</Text>;
}
