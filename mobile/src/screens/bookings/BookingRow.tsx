import type { Booking } from '@duru/core/trip/booking';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import { showErrorToast } from '../../lib/error-message';
import { useAppNavigation } from '../../navigation/routes';
import { useEditTrip } from '../../store/trip-hooks';
import AdviceBadge from '../advice/AdviceBadge';
import { BOOKING_ICONS } from './booking-icons';
import BookingTimes from './BookingTimes';
import StatusToggle from './StatusToggle';

interface BookingRowProps {
  booking: Booking;
  isOutsideTrip: boolean;
}

function BookingRow({ booking, isOutsideTrip }: BookingRowProps) {
  const { t } = useTranslation('bookings');
  const { formatDate, formatKrw, formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const { id: bookingId, tripId, status, price, priceKrw, url } = booking;
  const editTrip = useEditTrip(tripId);
  const updateBooking = (changes: Partial<Booking>) =>
    editTrip([{ type: 'updateBooking', bookingId, changes }]);
  const isActive = status !== 'cancelled';

  return (
    <Card testID="booking-row">
      <Row style={styles.summary}>
        <Touchable
          style={styles.details}
          onPress={() => navigation.navigate('EditBooking', { tripId, bookingId })}>
          <Row gap="xs">
            <Icon name={BOOKING_ICONS[booking.type]} size={16} />
            <Text variant="label">{t(`type.${booking.type}`)}</Text>
          </Row>
          <Text variant="heading" style={!isActive && styles.cancelled}>
            {booking.title}
          </Text>
          <BookingTimes booking={booking} />
          <Row wraps>
            {priceKrw !== null && <Text variant="strong">{formatKrw(priceKrw)}</Text>}
            {price && <Text color="secondary">{formatMoney(price)}</Text>}
          </Row>
          {booking.confirmationCode ? (
            <Text variant="caption">{t('code', { code: booking.confirmationCode })}</Text>
          ) : null}
          {booking.address ? <Text variant="caption">{booking.address}</Text> : null}
          {booking.note ? (
            <Text variant="caption" numberOfLines={2}>
              {booking.note}
            </Text>
          ) : null}
          {isActive && booking.freeCancellationDate && (
            <Text variant="caption" color="accent">
              {t('freeCancellation', { date: formatDate(booking.freeCancellationDate) })}
            </Text>
          )}
        </Touchable>
        <StatusToggle
          booking={booking}
          onChange={newStatus => updateBooking({ status: newStatus })}
        />
      </Row>
      <AdviceBadge booking={booking} />
      {isActive && isOutsideTrip && (
        <Notice tone="warning" icon="warning-outline" message={t('outsideTrip')} />
      )}
      {isActive && booking.needsReview && (
        <Notice tone="warning" icon="warning-outline" message={t('needsReview')}>
          <Button
            variant="onShell"
            isCompact
            label={t('keep')}
            onPress={() => updateBooking({ needsReview: false })}
          />
        </Notice>
      )}
      {status === 'planned' && url && (
        <Button
          role="link"
          variant="secondary"
          isCompact
          icon="open-outline"
          label={t('openSite')}
          onPress={() => void Linking.openURL(url).catch(showErrorToast)}
        />
      )}
    </Card>
  );
}

export default memo(BookingRow);

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  details: { flex: 1, gap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
});
