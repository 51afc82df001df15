import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import { getElement } from '@duru/core/collections';
import { hasCoordinates } from '@duru/core/geo/distance';
import { planFlights } from '@duru/core/map/flight';
import { createRouteContent } from '@duru/core/map/map-content';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import type { Trip } from '@duru/core/trip/trip';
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
import { usePlayback } from './use-playback';

interface DayFlyoverProps {
  trip: Trip;
  /** It must have at least one item with coordinates. */
  day: number;
}

export default function DayFlyover({ trip, day }: DayFlyoverProps) {
  const { t } = useTranslation('preview');
  const { language, getCityName } = useLocale();
  const safeArea = useSafeAreaInsets();
  const { size: footerSize, handleLayout } = useLayoutSize();

  const { items, flights, route } = useMemo(() => {
    const dayItems = trip.schedule.filter(item => item.day === day).filter(hasCoordinates);
    const stops = dayItems.map(item => ({ ...item, label: getItemTitle(item, language) }));
    return { items: dayItems, flights: planFlights(stops), route: createRouteContent(stops) };
  }, [day, language, trip.schedule]);
  const playback = usePlayback(flights);
  const markers = useMemo(
    () =>
      route.markers.map((marker, index) => ({ ...marker, isSelected: index === playback.index })),
    [playback.index, route],
  );

  const { placeId, stopId } = getElement(items, playback.index);
  const cityId = placeId
    ? getCityIdOfPlace(placeId)
    : trip.stops.find(stop => stop.id === stopId)?.cityId;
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
        <TitlePill
          title={t('title')}
          subtitle={[t('day', { day }), cityId && getCityName(cityId)].filter(Boolean).join(' · ')}
        />
      </Row>
      <View
        style={[styles.overlay, { paddingBottom: safeArea.bottom + spacing.lg }]}
        onLayout={handleLayout}>
        <PlaybackCard items={items} playback={playback} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.shell },
  overlay: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
