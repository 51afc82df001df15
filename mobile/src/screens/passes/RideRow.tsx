import type { PassRide, PassUse } from '@duru/core/api/passes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { BOOKING_ICONS } from '../bookings/booking-icons';

interface RideRowProps {
  ride: PassRide;
  dateLabel: string;
  /** Undefined when the ride is on a ticket. */
  passUse: PassUse | undefined;
}

export default function RideRow({ ride, dateLabel, passUse }: RideRowProps) {
  const { t } = useTranslation('passes');
  const { formatKrw, getCityName, getName } = useLocale();
  const { route, ticketsKrw, families, eurailOperatorName } = ride;
  const isMountain = route.mode === 'mountain';
  const costKrw = passUse ? ticketsKrw - passUse.coveredKrw + passUse.reservationKrw : ticketsKrw;
  const ticketLabel = t(families.length > 0 ? 'ticket' : 'notCovered');

  return (
    <Row gap="md" testID="pass-ride">
      <Icon name={isMountain ? 'snow' : BOOKING_ICONS[route.mode]} />
      <SplitRow
        grows
        trailing={
          <Column gap="none" style={styles.amounts}>
            <Text variant="strong">
              {passUse && costKrw === 0 ? t('included') : formatKrw(costKrw)}
            </Text>
            {passUse && (
              <Text variant="caption" style={styles.replaced}>
                {formatKrw(ticketsKrw)}
              </Text>
            )}
          </Column>
        }>
        <Text variant="strong">
          {isMountain
            ? getName(route)
            : `${getCityName(route.fromCityId)} → ${getCityName(route.toCityId)}`}
        </Text>
        <Text variant="caption">
          {dateLabel} · {passUse ? t(`shortFamily.${passUse.family}`) : ticketLabel}
          {passUse?.family === 'eurail' && eurailOperatorName && ` (${eurailOperatorName})`}
        </Text>
        {passUse && passUse.reservationKrw > 0 && (
          <Text variant="caption" color="warning">
            {t('withReservation', { amount: formatKrw(passUse.reservationKrw) })}
          </Text>
        )}
      </SplitRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
  replaced: { textDecorationLine: 'line-through' },
});
