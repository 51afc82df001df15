import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColors } from '../../theme/tokens';
import InteractiveMap from './InteractiveMap';
import type { MapProps } from './map-types';
import { useLayoutSize } from './use-layout-size';
import { createViewport } from './viewport';

/** The map that screens use. It fills its parent. */
function MapView({ insets: { top, bottom }, ...content }: MapProps) {
  const { size, handleLayout } = useLayoutSize();
  const viewport = useMemo(
    () => size && createViewport(size, { top, bottom }),
    [bottom, size, top],
  );
  return (
    <View testID="map" style={styles.map} onLayout={handleLayout}>
      {viewport && <InteractiveMap {...content} viewport={viewport} />}
    </View>
  );
}

export default memo(MapView);

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: mapColors.water },
});
