import { getCountdown } from '@duru/core/trip/countdown';
import type { Trip } from '@duru/core/trip/trip';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import RouteThumbnail from '../../components/map/RouteThumbnail';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/tokens';
import { useTripDatesLabel } from '../trip/use-trip-dates-label';

const FEATURED_THUMBNAIL = { height: 168, hasLabels: true };
const COMPACT_THUMBNAIL = { width: 84, height: 84 };
const PHASE_TONES = { current: 'success', upcoming: 'accent', past: 'neutral' } as const;

interface TripCardProps {
  trip: Trip;
  today: string;
  /** Shows a large map above the text. */
  isFeatured: boolean;
  onOpenOptions: (tripId: string) => void;
}

export default memo(function TripCard({ trip, today, isFeatured, onOpenOptions }: TripCardProps) {
  const { t } = useTranslation('home');
  const { getCityName } = useLocale();
  const navigation = useAppNavigation();
  const datesLabel = useTripDatesLabel(trip);
  const { phase, dayCount } = getCountdown(trip, today);

  return (
    <View style={styles.container}>
      <Card
        testID={`trip-card-${trip.id}`}
        style={[styles.card, !isFeatured && styles.compactCard]}
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}>
        <RouteThumbnail
          stops={trip.stops}
          {...(isFeatured ? FEATURED_THUMBNAIL : COMPACT_THUMBNAIL)}
        />
        <Column gap="xs" grows={!isFeatured} style={styles.details}>
          <Text
            variant={isFeatured ? 'subtitle' : 'heading'}
            numberOfLines={2}
            style={styles.title}>
            {trip.title}
          </Text>
          <Text numberOfLines={1}>
            {trip.stops.map(stop => getCityName(stop.cityId)).join(' → ')}
          </Text>
          <Row wraps>
            {phase !== 'undated' && (
              <Badge
                tone={PHASE_TONES[phase]}
                label={t(`countdown.${phase}`, { count: dayCount })}
              />
            )}
            <Text variant="caption">{datesLabel}</Text>
          </Row>
        </Column>
      </Card>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('tripOptions', { title: trip.title })}
        style={[styles.options, isFeatured && styles.featuredOptions]}
        onPress={() => onOpenOptions(trip.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg },
  card: { padding: spacing.sm },
  compactCard: { flexDirection: 'row', alignItems: 'center' },
  details: { padding: spacing.xs },
  title: { marginRight: sizes.touchTarget - spacing.sm },
  options: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  featuredOptions: { top: FEATURED_THUMBNAIL.height + spacing.md },
});
