import { buildStaticScene } from '@duru/core/map/static-scene';
import type { RouteStop } from '@duru/core/trip/stop';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColors, radii } from '../../theme/tokens';
import StaticMap from './StaticMap';
import { useLayoutSize } from './use-layout-size';
import { useRouteMapContent } from './use-route-map-content';

/** Wide enough for a coast or border to show around even a short route. */
const LABELLED_OPTIONS = { padding: 20, pinRadius: 10, maxZoom: 6.4 };
const PLAIN_OPTIONS = { padding: 14, pinRadius: 4, maxZoom: 4.4 };

interface RouteThumbnailProps {
  stops: readonly RouteStop[];
  /** Defaults to the parent's width. */
  width?: number;
  height: number;
  hasLabels?: boolean;
}

export default function RouteThumbnail({ stops, width, height, hasLabels }: RouteThumbnailProps) {
  const { size, handleLayout } = useLayoutSize();
  const { markers, lines } = useRouteMapContent(stops);
  const scene = useMemo(
    () =>
      size &&
      buildStaticScene({
        ...size,
        ...(hasLabels ? LABELLED_OPTIONS : PLAIN_OPTIONS),
        markers: hasLabels ? markers : markers.map(marker => ({ ...marker, label: '', badge: '' })),
        lines,
      }),
    [hasLabels, lines, markers, size],
  );
  return (
    <View aria-hidden style={[styles.thumbnail, { width, height }]} onLayout={handleLayout}>
      <View style={StyleSheet.absoluteFill}>{scene && <StaticMap scene={scene} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: mapColors.water,
    pointerEvents: 'none',
  },
});
