import type { Booking } from '@duru/core/trip/booking';
import { sumBookingsKrw } from '@duru/core/trip/booking-rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRates } from '../../api/use-rates';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

const COUNTED_STATUSES = ['planned', 'booked'] as const;

interface BookingTotalsProps {
  bookings: readonly Booking[];
}

export default function BookingTotals({ bookings }: BookingTotalsProps) {
  const { t } = useTranslation('bookings');
  const { formatKrw } = useLocale();
  const { rates } = useRates();
  return (
    <Row wraps style={styles.totals}>
      {COUNTED_STATUSES.map(status => {
        const matches = bookings.filter(booking => booking.status === status);
        return (
          <View key={status} accessible testID={`total-${status}`} style={styles.total}>
            <Text variant="label" color={status === 'booked' ? 'success' : 'secondary'}>
              {`${t(`status.${status}`)} · ${matches.length}`}
            </Text>
            <Text variant="subtitle">{formatKrw(sumBookingsKrw(matches, rates))}</Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { flex: 1 },
  total: { flexGrow: 1 },
});
