import { getElement } from '@duru/core/collections';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, radii, shadows, sizes, spacing } from '../../theme/tokens';
import type { PreviewPlace } from './preview-places';
import type { Playback } from './use-playback';

/** Larger text would leave no room for the map. */
const MAX_FONT_SCALE = 1.4;

interface PlaybackCardProps {
  places: readonly PreviewPlace[];
  playback: Playback;
}

export default function PlaybackCard({ places, playback }: PlaybackCardProps) {
  const { t } = useTranslation('preview');
  const { formatDistance, formatDuration } = useLocale();
  const { index, isPlaying, isAtEnd, play, stepTo } = playback;
  const place = getElement(places, index);
  const previousPlace = places[index - 1];
  const details = [
    t('position', { number: index + 1, total: places.length }),
    place.time,
    place.durationMin && formatDuration(place.durationMin),
  ];
  const playButton = isAtEnd
    ? ({ icon: 'refresh', label: t('replay') } as const)
    : ({ icon: 'play', label: t('play') } as const);

  return (
    <Column style={styles.card}>
      <Row gap="xs">
        {places.map((_, placeIndex) => (
          <View
            key={placeIndex}
            style={[styles.segment, placeIndex <= index && styles.reachedSegment]}
          />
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
          {place.label}
        </Text>
        <Text numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {previousPlace
            ? t('distance', {
                distance: formatDistance(computeDistanceKm(previousPlace, place)),
                name: previousPlace.label,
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
