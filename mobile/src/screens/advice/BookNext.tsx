import type { Booking } from '@duru/core/trip/booking';
import { isAwaitingBooking, listAdvisedBookings } from '@duru/core/trip/booking-advice';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPack } from '../../api/account-queries';
import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useLocalDate } from '../home/use-local-date';
import BookNextRow from './BookNextRow';
import ReminderStatus from './ReminderStatus';

const COLLAPSED_ROW_COUNT = 3;

interface BookNextProps {
  bookings: readonly Booking[];
}

/** What to book first or, without a pack, an offer of that advice. */
export default function BookNext({ bookings }: BookNextProps) {
  const { t } = useTranslation('advice');
  const navigation = useAppNavigation();
  const hasPack = useHasPack('self');
  const today = useLocalDate();
  const [isExpanded, setIsExpanded] = useState(false);
  const advisedBookings = listAdvisedBookings(bookings, today);

  if (!hasPack && bookings.some(booking => isAwaitingBooking(booking, today))) {
    return (
      <ActionRow
        icon="lock-closed-outline"
        title={t('locked')}
        subtitle={t('lockedHint')}
        onPress={() => navigation.navigate('Packs', { requiredKind: 'self' })}
      />
    );
  }
  if (advisedBookings.length === 0) {
    return null;
  }
  return (
    <Card testID="book-next">
      <Row>
        <Text variant="heading" role="heading" grows>
          {t('next')}
        </Text>
        {advisedBookings.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="plain"
            isCompact
            aria-expanded={isExpanded}
            label={isExpanded ? t('showFewer') : t('showAll', { total: advisedBookings.length })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {advisedBookings.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(booking => (
        <BookNextRow key={booking.id} booking={booking} />
      ))}
      {advisedBookings.some(({ adviceDate }) => adviceDate > today) && <ReminderStatus />}
    </Card>
  );
}
