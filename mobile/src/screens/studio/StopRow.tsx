import type { RouteLeg } from '@duru/core/api/studio';
import { LIMITS } from '@duru/core/limits';
import type { NewStop } from '@duru/core/trip/stop';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import type { RouteDraft } from '../../store/route-draft';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import LegLine from '../route/LegLine';
import StopNumber from '../route/StopNumber';
import { showRejection } from './show-rejection';

interface StopRowProps {
  draft: RouteDraft;
  stop: NewStop;
  index: number;
  /** The leg to the next stop. */
  leg: RouteLeg | undefined;
  onOpen: (stop: NewStop) => void;
}

function StopRow({ draft, stop, index, leg, onOpen }: StopRowProps) {
  const { t } = useTranslation('studio');
  const city = useLocale().getCityName(stop.cityId);
  return (
    <View testID="stop-row">
      <Row gap="none" style={styles.card}>
        <Sortable.Handle>
          <Row gap="none" testID="drag-handle" style={styles.handle}>
            <StopNumber index={index} />
            <Icon name="chevron-expand" size={16} color="secondary" />
          </Row>
        </Sortable.Handle>
        {/* On a narrow phone or with large text, the stepper wraps under the name. */}
        <Row gap="none" wraps style={styles.middle}>
          <Touchable
            aria-label={t('stopOptions', { city })}
            style={styles.name}
            onPress={() => onOpen(stop)}>
            <Text variant="heading">{city}</Text>
            <Icon name="chevron-forward" size={14} color="secondary" />
          </Touchable>
          <Stepper
            label={t('nightsIn', { city })}
            value={stop.nights}
            valueText={t('nights', { ns: 'common', count: stop.nights })}
            min={1}
            max={LIMITS.nightsPerStop}
            onChange={nights => showRejection(draft.setNights(stop.id, nights))}
          />
        </Row>
        <IconButton
          icon="close"
          label={t('removeStop', { city })}
          onPress={() => draft.removeStop(stop.id)}
        />
      </Row>
      <LegLine leg={leg} />
    </View>
  );
}

export default memo(StopRow);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, borderRadius: radii.card, backgroundColor: colors.card },
  handle: { minHeight: sizes.touchTarget, paddingLeft: spacing.sm },
  middle: { flex: 1 },
  name: {
    flexGrow: 1,
    flexBasis: 104,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
});
