import { isTransportBooking, type Booking } from '@duru/core/trip/booking';
import { getAdviceEndDate, isAwaitingBooking } from '@duru/core/trip/booking-advice';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPack } from '../../api/account-queries';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import { useLocale } from '../../i18n/use-locale';
import { useLocalDate } from '../home/use-local-date';

interface AdviceBadgeProps {
  booking: Booking;
}

export default function AdviceBadge({ booking }: AdviceBadgeProps) {
  const { t } = useTranslation('advice');
  const { formatDate, formatDateRange } = useLocale();
  const hasPack = useHasPack('self');
  const today = useLocalDate();
  const { adviceDate, type } = booking;

  function describeAdvice(): ComponentProps<typeof Badge> | null {
    if (!hasPack || adviceDate === undefined || !isAwaitingBooking(booking, today)) {
      return null;
    }
    if (adviceDate === null) {
      return isTransportBooking(booking) ? { tone: 'neutral', label: t('onTheDay') } : null;
    }
    if (adviceDate <= today) {
      return { tone: 'warning', icon: 'alarm-outline', label: t('now') };
    }
    const endDate = getAdviceEndDate(type, adviceDate);
    const label = endDate
      ? t('between', { dates: formatDateRange(adviceDate, endDate) })
      : t('from', { date: formatDate(adviceDate) });
    return { icon: 'calendar-outline', label };
  }

  const badgeProps = describeAdvice();
  return (
    badgeProps && (
      <Row>
        <Badge {...badgeProps} />
      </Row>
    )
  );
}
