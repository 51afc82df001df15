import BottomSheet from '@gorhom/bottom-sheet';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors, radii, shadows, spring } from '../../theme/tokens';
import { memoExceptChildren } from '../memo-except-children';
import Touchable from '../Touchable';

const POSITIONS = ['low', 'middle', 'high'] as const;
export type DrawerPosition = (typeof POSITIONS)[number];

/** Only a vertical drag moves the drawer, so sideways lists and swipes in it keep their touches. */
const ACTIVE_OFFSET_Y: [number, number] = [-8, 8];
/** The grip's touch target extends this far above the surface, so that the grip looks slim. */
const GRIP_OVERHANG = 16;
const NO_ANIMATION = { duration: 0 };

export interface DrawerHandle {
  snapTo(position: DrawerPosition): void;
}

interface DrawerProps {
  heights: Record<DrawerPosition, number>;
  initialPosition: DrawerPosition;
  onPositionChange: (position: DrawerPosition) => void;
  children: ReactNode;
  ref?: Ref<DrawerHandle>;
}

function Surface() {
  return <View style={styles.surface} />;
}

function Drawer({ heights, initialPosition, onPositionChange, children, ref }: DrawerProps) {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(initialPosition === 'high');
  const snapPoints = useMemo(
    () => POSITIONS.map(position => heights[position] + GRIP_OVERHANG),
    [heights],
  );

  const snapTo = useCallback((position: DrawerPosition) => {
    sheetRef.current?.snapToIndex(POSITIONS.indexOf(position));
  }, []);
  useImperativeHandle(ref, () => ({ snapTo }), [snapTo]);

  // With its container's size and no handle of its own, the sheet has nothing to measure first.
  const containerLayout = useSharedValue({
    height: useSafeAreaFrame().height,
    offset: { top: 0, right: 0, bottom: 0, left: 0 },
  });
  // It then slides in even with `animateOnMount` off, so its first animation takes no time instead.
  const [isPlaced, setIsPlaced] = useState(false);

  const handleChange = (index: number) => {
    const position = POSITIONS[index] ?? 'high';
    setIsPlaced(true);
    setIsExpanded(position === 'high');
    onPositionChange(position);
  };

  return (
    <BottomSheet
      ref={sheetRef}
      index={POSITIONS.indexOf(initialPosition)}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      // Over-drag pads the content by the sheet's position, which costs a layout on every frame.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      activeOffsetY={ACTIVE_OFFSET_Y}
      animationConfigs={isPlaced ? spring : NO_ANIMATION}
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerLayoutState={containerLayout}
      handleComponent={null}
      backgroundComponent={Surface}
      onChange={handleChange}>
      {/* The grip is also a button, for people who cannot drag. */}
      <Touchable
        aria-label={t(isExpanded ? 'collapseDrawer' : 'expandDrawer')}
        style={styles.grip}
        onPress={() => snapTo(isExpanded ? 'middle' : 'high')}>
        <View style={styles.gripBar} />
      </Touchable>
      {children}
    </BottomSheet>
  );
}

export default memoExceptChildren(Drawer);

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    top: GRIP_OVERHANG,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.drawer,
  },
  grip: { paddingTop: GRIP_OVERHANG, alignItems: 'center', justifyContent: 'center' },
  gripBar: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
});
