import { buildStaticScene } from '@duru/core/map/static-scene';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import EdgeFade from '../../components/map/EdgeFade';
import StaticMap from '../../components/map/StaticMap';
import { useLayoutSize } from '../../components/map/use-layout-size';
import { useRouteMapContent } from '../../components/map/use-route-map-content';
import { CITIES } from '../../lib/cities';

const SAMPLE_ROUTE = [
  'london',
  'prague',
  'budapest',
  'rome',
  'interlaken',
  'barcelona',
  'paris',
].map(cityId => ({ cityId }));
const FADE_HEIGHT = 80;
const ROUTE_PADDING = 56;

/** A route all around Europe, over a dot for every city in the catalogue. */
export default function StartMap() {
  const { size, handleLayout } = useLayoutSize();
  const { markers, lines } = useRouteMapContent(SAMPLE_ROUTE);
  const scene = useMemo(
    () =>
      size && buildStaticScene({ ...size, markers, lines, dots: CITIES, padding: ROUTE_PADDING }),
    [lines, markers, size],
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {scene && (
        <StaticMap scene={scene}>
          <EdgeFade edge="top" height={FADE_HEIGHT} />
          <EdgeFade edge="bottom" height={FADE_HEIGHT} />
        </StaticMap>
      )}
    </View>
  );
}
