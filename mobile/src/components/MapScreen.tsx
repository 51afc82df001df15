import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../navigation/bottom-inset';
import { colors, sizes, spacing } from '../theme/tokens';
import Drawer, { type DrawerHandle, type DrawerPosition } from './drawer/Drawer';
import FocusedStatusBar from './FocusedStatusBar';
import DeferredMap from './map/DeferredMap';
import type { MapContent } from './map/map-types';
import Row from './Row';

const LOW_DRAWER_HEIGHT = 130;
const MIDDLE_DRAWER_FRACTION = 0.56;

interface MapScreenProps {
  /** Must be memoised. */
  mapContent: MapContent;
  /** The map shows a tap's result, so its changes are not deferred. */
  isMapPrimary?: boolean;
  /** A row that floats over the map: floating buttons and a search or title pill. */
  header: ReactNode;
  initialDrawerPosition?: DrawerPosition;
  drawerRef?: Ref<DrawerHandle>;
  /** The drawer's content. It scrolls through `DrawerScrollView` or `DrawerList`. */
  children: ReactNode;
}

/** A dark map with a floating header and a snapping drawer over it. */
export default function MapScreen({
  mapContent,
  isMapPrimary,
  header,
  initialDrawerPosition = 'middle',
  drawerRef,
  children,
}: MapScreenProps) {
  const { height } = useSafeAreaFrame();
  const headerTop = useSafeAreaInsets().top + spacing.md;
  const headerBottom = headerTop + sizes.searchPill + spacing.md;
  const bottomInset = useBottomInset();
  const [isDrawerLow, setIsDrawerLow] = useState(initialDrawerPosition === 'low');
  const trackPosition = useCallback(
    (position: DrawerPosition) => setIsDrawerLow(position === 'low'),
    [],
  );

  const heights = useMemo(
    () => ({
      low: bottomInset + LOW_DRAWER_HEIGHT,
      middle: Math.round(height * MIDDLE_DRAWER_FRACTION),
      high: height - headerBottom,
    }),
    [bottomInset, headerBottom, height],
  );
  const mapInsets = useMemo(
    () => ({ top: headerBottom, bottom: isDrawerLow ? heights.low : heights.middle }),
    [headerBottom, heights, isDrawerLow],
  );

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOverDark />
      <DeferredMap content={mapContent} insets={mapInsets} isPrimary={isMapPrimary} />
      <Row style={[styles.header, { top: headerTop }]}>{header}</Row>
      <Drawer
        ref={drawerRef}
        heights={heights}
        initialPosition={initialDrawerPosition}
        onPositionChange={trackPosition}>
        {children}
      </Drawer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.shell },
  header: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
});
