import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTabPillOffset } from '../navigation/bottom-inset';
import { hideToast, useToastStore } from '../store/toast-store';
import { colors, radii, shadows, sizes, spacing } from '../theme/tokens';
import Button from './Button';
import Text from './Text';

const DISPLAY_MS = 3500;
const DISPLAY_WITH_ACTION_MS = 7000;

export default function ToastHost() {
  const toast = useToastStore(state => state.toast);
  const bottom = getTabPillOffset(useSafeAreaInsets().bottom) + sizes.tabBar + spacing.md;

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, isError, action } = toast;
  return (
    <Animated.View
      role="alert"
      entering={FadeIn}
      pointerEvents="box-none"
      style={[styles.toast, isError && styles.error, { bottom }]}>
      <Text color="onShell" grows>
        {message}
      </Text>
      {action && (
        <Button
          variant="onShell"
          isCompact
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    minHeight: sizes.searchPill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.shellCard,
    boxShadow: shadows.tabBar,
  },
  error: { backgroundColor: colors.danger },
});
