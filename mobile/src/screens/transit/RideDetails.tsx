import type { RideStep } from '@duru/core/api/transit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { radii, spacing } from '../../theme/tokens';
import { chooseOutlineColor } from './line-colors';
import LineChip from './LineChip';

interface RideDetailsProps {
  ride: RideStep;
}

export default function RideDetails({ ride }: RideDetailsProps) {
  const { t } = useTranslation('transit');
  const { formatDuration } = useLocale();
  const { colour, alternativeLines } = ride;
  return (
    <Row>
      <View
        style={[styles.track, { backgroundColor: colour, borderColor: chooseOutlineColor(colour) }]}
      />
      <Column gap="xs" grows>
        <Text variant="strong">{t('board', { station: ride.from })}</Text>
        <Row gap="xs" wraps>
          <LineChip ride={ride} />
          <Text>{t(ride.isCircular ? 'nextStop' : 'towards', { station: ride.direction })}</Text>
          {ride.hasSpecialFare && <Badge tone="warning" label={t('specialFare')} />}
        </Row>
        <Text variant="caption">
          {t(`mode.${ride.mode}`)} ·{' '}
          {t('ride', {
            count: ride.stops,
            duration: formatDuration(ride.durationMin),
            wait: formatDuration(ride.waitMin),
          })}
        </Text>
        {alternativeLines.length > 0 && (
          <Text variant="caption">{t('alternatives', { lines: alternativeLines.join(', ') })}</Text>
        )}
        <Text variant="strong">{t('alight', { station: ride.to })}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    width: spacing.sm,
    marginLeft: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
