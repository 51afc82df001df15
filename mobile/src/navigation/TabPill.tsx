import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import Icon, { type IconName } from '../components/Icon';
import Touchable from '../components/Touchable';
import { useIsKeyboardVisible } from '../lib/use-is-keyboard-visible';
import { colors, radii, shadows, sizes, spacing, spring } from '../theme/tokens';
import { getTabPillOffset } from './bottom-inset';
import type { TabParams } from './routes';
import { usePreloadedTabs } from './use-preloaded-tabs';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Studio: 'map',
  Browse: 'compass',
  Today: 'today',
  Me: 'person',
};
const PADDING = 5;

export default function TabPill({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  usePreloadedTabs(navigation);
  const tabWidth = (width - 2 * (spacing.xl + PADDING)) / state.routes.length;
  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, spring) }],
  }));

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.pill, { bottom: getTabPillOffset(insets.bottom) }]}>
      <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tab.${name}`)}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}>
            <Icon name={TAB_ICONS[name]} size={24} color={isSelected ? 'onShell' : 'heading'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.tabBar,
  },
  indicator: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
