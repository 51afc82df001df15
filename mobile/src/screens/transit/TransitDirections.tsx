import type { Directions } from '@duru/core/api/transit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import { spacing } from '../../theme/tokens';
import LineChip from './LineChip';
import { useOpenHopStore } from './open-hop-store';
import RideDetails from './RideDetails';
import WalkSummary from './WalkSummary';

interface TransitDirectionsProps {
  hopKey: string;
  directions: Directions;
}

/** A chip for each line of a journey. Tapping them opens the steps. */
export default function TransitDirections({ hopKey, directions }: TransitDirectionsProps) {
  const { t } = useTranslation('transit');
  const duration = useLocale().formatDuration(directions.durationMin);
  const isOpen = useOpenHopStore(state => state.hopKey === hopKey);
  const rides = directions.steps.filter(step => step.mode !== 'walk');
  const lines = rides.map(ride => `${t(`mode.${ride.mode}`)} ${ride.line}`).join(', ');

  return (
    <Column gap="sm">
      <Touchable
        aria-label={t('directionsLabel', { lines, duration })}
        aria-expanded={isOpen}
        style={styles.summary}
        onPress={() => useOpenHopStore.setState({ hopKey: isOpen ? null : hopKey })}>
        <Row gap="xs" wraps style={styles.chips}>
          {rides.map((ride, index) => (
            <Fragment key={index}>
              {index > 0 && <Icon name="chevron-forward" size={12} color="secondary" />}
              <LineChip ride={ride} />
            </Fragment>
          ))}
          <Text variant="strong" style={styles.duration}>
            {duration}
          </Text>
        </Row>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Touchable>
      {isOpen && (
        <Column>
          {directions.steps.map((step, index) =>
            step.mode === 'walk' ? (
              <WalkSummary key={index} walk={step} />
            ) : (
              <RideDetails key={index} ride={step} />
            ),
          )}
          <Text variant="caption">{t('typicalTimes')}</Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  chips: { flex: 1 },
  duration: { marginLeft: spacing.xs },
});
