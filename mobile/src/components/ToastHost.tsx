import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../lib/use-is-keyboard-visible';
import { getTabPillOffset } from '../navigation/bottom-inset';
import { hideToast, registerToastHost, useHostedToast } from '../store/toast-store';
import { colors, radii, shadows, sizes, spacing } from '../theme/tokens';
import Button from './Button';
import Text from './Text';

const DISPLAY_MS = 3500;
const DISPLAY_WITH_ACTION_MS = 7000;

interface ToastHostProps {
  isInModal?: boolean;
}

export default function ToastHost({ isInModal }: ToastHostProps) {
  const hostId = useId();
  const toast = useHostedToast(hostId);
  const insets = useSafeAreaInsets();
  // A keyboard would hide a toast at the bottom, and there it would cover a sheet's buttons.
  const position =
    useIsKeyboardVisible() || isInModal
      ? { top: insets.top + spacing.md }
      : { bottom: getTabPillOffset(insets.bottom) + sizes.tabBar + spacing.md };

  useEffect(() => registerToastHost(hostId), [hostId]);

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
      style={[styles.toast, isError && styles.error, position]}>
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
