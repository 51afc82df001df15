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

import { colors, radii, shadows, spring } from '../../theme/tokens';
import { memoExceptChildren } from '../memo-except-children';
import Touchable from '../Touchable';

const POSITIONS = ['low', 'middle', 'high'] as const;
export type DrawerPosition = (typeof POSITIONS)[number];

/** Only a vertical drag moves the drawer, so sideways lists and swipes in it keep their touches. */
const ACTIVE_OFFSET_Y: [number, number] = [-8, 8];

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

function Drawer({ heights, initialPosition, onPositionChange, children, ref }: DrawerProps) {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(initialPosition === 'high');
  const snapPoints = useMemo(() => POSITIONS.map(position => heights[position]), [heights]);

  const snapTo = useCallback((position: DrawerPosition) => {
    sheetRef.current?.snapToIndex(POSITIONS.indexOf(position));
  }, []);
  useImperativeHandle(ref, () => ({ snapTo }), [snapTo]);

  // The grip is also a button, for people who cannot drag.
  const renderGrip = useCallback(
    () => (
      <Touchable
        aria-label={t(isExpanded ? 'collapseDrawer' : 'expandDrawer')}
        style={styles.grip}
        onPress={() => snapTo(isExpanded ? 'middle' : 'high')}>
        <View style={styles.gripBar} />
      </Touchable>
    ),
    [isExpanded, snapTo, t],
  );

  const handleChange = (index: number) => {
    const position = POSITIONS[index] ?? 'high';
    setIsExpanded(position === 'high');
    onPositionChange(position);
  };

  return (
    <BottomSheet
      ref={sheetRef}
      index={POSITIONS.indexOf(initialPosition)}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      // Over-drag pads the content by the sheet's position, which costs a layout on every frame.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      activeOffsetY={ACTIVE_OFFSET_Y}
      animationConfigs={spring}
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={renderGrip}
      backgroundComponent={null}
      style={styles.sheet}
      onChange={handleChange}>
      {children}
    </BottomSheet>
  );
}

export default memoExceptChildren(Drawer);

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.drawer,
  },
  // The touch target extends above the sheet, so that the visible grip stays slim.
  grip: { marginTop: -16, paddingTop: 16, alignItems: 'center', justifyContent: 'center' },
  gripBar: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
});
