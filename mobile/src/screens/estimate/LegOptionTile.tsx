import type { LegOption } from '@duru/core/estimate/options';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import { useInstantValue } from '../../lib/use-instant-value';
import { colors, radii, spacing } from '../../theme/tokens';
import { BOOKING_ICONS } from '../bookings/booking-icons';

interface LegOptionTileProps {
  option: LegOption;
  isSelected: boolean;
  onSelect: () => void;
}

export default function LegOptionTile({ option, isSelected, onSelect }: LegOptionTileProps) {
  const { t } = useTranslation();
  const { formatDuration, formatKrw } = useLocale();
  const { kind, durationMin, fareKrw } = option;
  const [isChecked, setIsChecked] = useInstantValue(isSelected, onSelect);
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      style={[styles.tile, isChecked && styles.selected]}
      onPress={() => setIsChecked(true)}>
      <Row gap="xs">
        <Icon name={kind === 'night_train' ? 'moon' : BOOKING_ICONS[kind]} size={14} color="body" />
        <Text variant="caption" color="body">
          {t(`mode.${kind}`)} · {formatDuration(durationMin)}
        </Text>
      </Row>
      <Text variant="heading">{formatKrw(fareKrw)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected },
});
