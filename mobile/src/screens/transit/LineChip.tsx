import type { RideStep, TransitMode } from '@duru/core/api/transit';
import { StyleSheet } from 'react-native';

import Icon, { type IconName } from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { radii, spacing } from '../../theme/tokens';
import { chooseOutlineColor, chooseTextColor } from './line-colors';

const MODE_ICONS: Record<TransitMode, IconName> = {
  metro: 'subway',
  tram: 'train-outline',
  rail: 'train',
  funicular: 'trending-up',
  ferry: 'boat',
  bus: 'bus',
};

interface LineChipProps {
  ride: RideStep;
}

export default function LineChip({ ride: { line, mode, colour } }: LineChipProps) {
  const textColor = chooseTextColor(colour);
  return (
    <Row
      testID="line-chip"
      gap="xs"
      style={[styles.chip, { backgroundColor: colour, borderColor: chooseOutlineColor(colour) }]}>
      <Icon name={MODE_ICONS[mode]} size={13} color={textColor} />
      <Text variant="label" color={textColor}>
        {line}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
});
