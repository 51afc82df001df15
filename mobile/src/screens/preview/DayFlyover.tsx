import { getElement } from '@duru/core/collections';
import { planFlights } from '@duru/core/map/flight';
import { createRouteContent } from '@duru/core/map/map-content';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from '../../components/BackButton';
import FocusedStatusBar from '../../components/FocusedStatusBar';
import MapView from '../../components/map/MapView';
import Row from '../../components/Row';
import TitlePill from '../../components/TitlePill';
import { useLayoutSize } from '../../components/map/use-layout-size';
import { useLocale } from '../../i18n/use-locale';
import { colors, sizes, spacing } from '../../theme/tokens';
import PlaybackCard from './PlaybackCard';
import type { PreviewPlace } from './preview-places';
import { usePlayback } from './use-playback';

interface DayFlyoverProps {
  /** At least one. */
  places: readonly PreviewPlace[];
  day: number;
}

export default function DayFlyover({ places, day }: DayFlyoverProps) {
  const { t } = useTranslation('preview');
  const { getCityName } = useLocale();
  const safeArea = useSafeAreaInsets();
  const { size: footerSize, handleLayout } = useLayoutSize();

  const flights = useMemo(() => planFlights(places), [places]);
  const route = useMemo(() => createRouteContent(places), [places]);
  const playback = usePlayback(flights);
  const markers = useMemo(
    () =>
      route.markers.map((marker, index) => ({ ...marker, isSelected: index === playback.index })),
    [playback.index, route],
  );

  const { cityId } = getElement(places, playback.index);
  const headerTop = safeArea.top + spacing.md;

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOverDark />
      <MapView
        {...route}
        markers={markers}
        flight={getElement(flights, playback.index)}
        cityId={cityId}
        insets={{ top: headerTop + sizes.searchPill, bottom: footerSize?.height ?? 0 }}
        onMarkerPress={markerId => playback.stepTo(markers.findIndex(({ id }) => id === markerId))}
      />
      <Row style={[styles.overlay, { paddingTop: headerTop }]}>
        <BackButton variant="floating" />
        <TitlePill title={t('title')} subtitle={`${t('day', { day })} · ${getCityName(cityId)}`} />
      </Row>
      <View
        style={[styles.overlay, { paddingBottom: safeArea.bottom + spacing.lg }]}
        onLayout={handleLayout}>
        <PlaybackCard places={places} playback={playback} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.shell },
  overlay: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
