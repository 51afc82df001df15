import type { Booking } from '@duru/core/trip/booking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useInstantValue } from '../../lib/use-instant-value';

const STATUS_ICONS = {
  planned: 'ellipse-outline',
  booked: 'checkmark-circle',
  cancelled: 'close-circle-outline',
} as const;

interface StatusToggleProps {
  booking: Booking;
  onChange: (status: Booking['status']) => void;
}

/** Switches between planned and booked. Cancelling is done in the form. */
export default function StatusToggle({ booking, onChange }: StatusToggleProps) {
  const { t } = useTranslation('bookings');
  const [status, changeStatus] = useInstantValue(booking.status, onChange);
  const isBooked = status === 'booked';
  const color = isBooked ? 'success' : 'secondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isBooked}
      aria-label={t('bookedToggle', { title: booking.title })}
      style={styles.toggle}
      onPress={() => changeStatus(isBooked ? 'planned' : 'booked')}>
      <Icon name={STATUS_ICONS[status]} size={26} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {t(`status.${status}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { minWidth: 56, alignItems: 'center' },
});
