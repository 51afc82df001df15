import type { RouteLeg } from '@duru/core/api/studio';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import LegLine from '../route/LegLine';
import StopNumber from '../route/StopNumber';
import StopControls, { type StopControlsProps } from './StopControls';

interface StopRowProps extends StopControlsProps {
  index: number;
  /** The leg to the next stop. */
  leg: RouteLeg | undefined;
}

function StopRow({ index, leg, ...controlsProps }: StopRowProps) {
  return (
    <View testID="stop-row">
      <Row gap="none" style={styles.card}>
        <Sortable.Handle>
          <Row gap="none" testID="drag-handle" style={styles.handle}>
            <StopNumber index={index} />
            <Icon name="chevron-expand" size={16} color="secondary" />
          </Row>
        </Sortable.Handle>
        <StopControls {...controlsProps} />
      </Row>
      <LegLine leg={leg} />
    </View>
  );
}

export default memo(StopRow);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, borderRadius: radii.card, backgroundColor: colors.card },
  handle: { minHeight: sizes.touchTarget, paddingLeft: spacing.sm },
});
