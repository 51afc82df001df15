import type { RouteLeg } from '@duru/core/api/studio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, spacing } from '../../theme/tokens';
import { BOOKING_ICONS } from '../bookings/booking-icons';
import { STOP_NUMBER_SIZE } from './StopNumber';

const LINE_WIDTH = 2;
const MIN_HEIGHT = 28;

interface LegLineProps {
  /** Without it the space stays empty, so that rows do not shift when it has loaded. */
  leg: RouteLeg | undefined;
}

export default function LegLine({ leg }: LegLineProps) {
  const { t } = useTranslation(['route', 'common']);
  const { formatDuration } = useLocale();
  if (!leg) {
    return <View style={styles.gap} />;
  }
  if (!leg.journey) {
    return (
      <Row style={styles.line}>
        <Icon name="alert-circle" size={14} color="warning" />
        <Text variant="caption" color="warning">
          {t('noConnection')}
        </Text>
      </Row>
    );
  }
  const { mode, durationMin, changes } = leg.journey;
  const changesText = changes === 0 ? t('direct') : t('changes', { count: changes });
  return (
    <Row style={styles.line}>
      <Icon name={BOOKING_ICONS[mode]} size={14} color="secondary" />
      <Text variant="caption">
        {[t(`common:mode.${mode}`), formatDuration(durationMin), changesText].join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  gap: { height: MIN_HEIGHT },
  line: {
    minHeight: MIN_HEIGHT,
    marginLeft: spacing.sm + (STOP_NUMBER_SIZE - LINE_WIDTH) / 2,
    paddingLeft: spacing.xxl,
    borderLeftWidth: LINE_WIDTH,
    borderLeftColor: colors.fieldBorder,
  },
});
