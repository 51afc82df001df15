import { getElement } from '@duru/core/collections';
import { computeDistanceKm, type Coordinates } from '@duru/core/geo/distance';
import { getItemTitle, type ScheduleItem } from '@duru/core/trip/schedule-item';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, radii, shadows, sizes, spacing } from '../../theme/tokens';
import type { Playback } from './use-playback';

/** Larger text would leave no room for the map. */
const MAX_FONT_SCALE = 1.4;

interface PlaybackCardProps {
  items: readonly (ScheduleItem & Coordinates)[];
  playback: Playback;
}

export default function PlaybackCard({ items, playback }: PlaybackCardProps) {
  const { t } = useTranslation('preview');
  const { language, formatDistance, formatDuration } = useLocale();
  const { index, isPlaying, isAtEnd, play, stepTo } = playback;
  const item = getElement(items, index);
  const previousItem = items[index - 1];
  const details = [
    t('position', { number: index + 1, total: items.length }),
    item.startTime,
    item.durationMin && formatDuration(item.durationMin),
  ];
  const playButton = isAtEnd
    ? ({ icon: 'refresh', label: t('replay') } as const)
    : ({ icon: 'play', label: t('play') } as const);

  return (
    <Column style={styles.card}>
      <Row gap="xs">
        {items.map(({ id }, itemIndex) => (
          <View key={id} style={[styles.segment, itemIndex <= index && styles.reachedSegment]} />
        ))}
      </Row>
      <View aria-live="polite">
        <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        <Text
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getItemTitle(item, language)}
        </Text>
        <Text numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {previousItem
            ? t('distance', {
                distance: formatDistance(computeDistanceKm(previousItem, item)),
                name: getItemTitle(previousItem, language),
              })
            : t('firstPlace')}
        </Text>
      </View>
      <Row gap="xxl" style={styles.controls}>
        <IconButton
          icon="play-skip-back"
          label={t('previous')}
          disabled={index === 0}
          onPress={() => stepTo(index - 1)}
        />
        <IconButton
          variant="filled"
          {...(isPlaying ? { icon: 'pause', label: t('pause') } : playButton)}
          style={styles.playButton}
          onPress={isPlaying ? () => stepTo(index) : play}
        />
        <IconButton
          icon="play-skip-forward"
          label={t('next')}
          disabled={isAtEnd}
          onPress={() => stepTo(index + 1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.drawer,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.selected },
  controls: { justifyContent: 'center' },
  playButton: { width: sizes.field, height: sizes.field },
});
