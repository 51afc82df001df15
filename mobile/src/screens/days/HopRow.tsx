import { computeDistanceKm } from '@duru/core/geo/distance';
import type { Hop } from '@duru/core/trip/day-rows';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, spacing } from '../../theme/tokens';
import { getHopKey } from '../transit/open-hop-store';
import TransitDirections from '../transit/TransitDirections';
import WalkSummary from '../transit/WalkSummary';
import { RAIL_OFFSET } from './EntryCard';

const RAIL_WIDTH = 2;

interface HopRowProps {
  hop: Hop;
}

/** What lies between two consecutive located entries. */
export default function HopRow({ hop }: HopRowProps) {
  const { t } = useTranslation('days');
  const { formatDistance } = useLocale();
  const distance = formatDistance(computeDistanceKm(hop.from, hop.to));
  const { directions } = hop;
  return (
    <View style={styles.rail}>
      {directions?.kind === 'transit' && (
        <TransitDirections hopKey={getHopKey(hop)} directions={directions} />
      )}
      {directions?.kind === 'walk' && <WalkSummary walk={directions} />}
      {(!directions || directions.kind === 'straight') && (
        <Text variant="caption">{t('straightLine', { distance })}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    marginLeft: RAIL_OFFSET - RAIL_WIDTH / 2,
    paddingLeft: RAIL_OFFSET - RAIL_WIDTH / 2,
    paddingVertical: spacing.sm,
    borderLeftWidth: RAIL_WIDTH,
    borderLeftColor: colors.border,
  },
});
