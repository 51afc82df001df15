import { LIMITS } from '@duru/core/limits';
import type { NewStop } from '@duru/core/trip/stop';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import type { RouteDraft } from '../../store/route-draft';
import { spacing } from '../../theme/tokens';
import { showRejection } from './show-rejection';

export interface StopControlsProps {
  draft: RouteDraft;
  stopId: string;
  onOpen: (stop: NewStop) => void;
}

function StopControls({ draft, stopId, onOpen }: StopControlsProps) {
  const { t } = useTranslation(['studio', 'common']);
  const { getCityName } = useLocale();
  const stop = useStore(draft.state, ({ stops }) => stops.find(({ id }) => id === stopId));
  if (!stop) {
    return null;
  }
  const city = getCityName(stop.cityId);
  return (
    <>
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
          valueText={t('common:nights', { count: stop.nights })}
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
    </>
  );
}

// Memoised apart from its row, which renders again whenever an earlier stop is removed or moved.
export default memo(StopControls);

const styles = StyleSheet.create({
  middle: { flex: 1 },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 104,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
});
