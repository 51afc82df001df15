import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

/** The distance from the bottom of the window to the tab pill. */
export function getTabPillOffset(safeAreaBottom: number): number {
  return Math.max(safeAreaBottom + spacing.xs, spacing.xl);
}

/** The height at the bottom of this screen that the tab pill or the home bar covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return isTabScreen ? getTabPillOffset(bottom) + sizes.tabBar : bottom;
}
