import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import ToastHost from './ToastHost';

/** The layer starts partly visible, so that the tap's own frame already shows it. */
const INITIAL_OPACITY = 0.4;
const FADE_MS = 150;

interface ModalLayerProps {
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A full-screen layer that is open while mounted. Its content fades in, not the native modal:
 * while one modal animates, iOS ignores a request to present or dismiss another.
 */
export default function ModalLayer({ label, onClose, style, children }: ModalLayerProps) {
  const opacity = useSharedValue(INITIAL_OPACITY);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_MS })), [opacity]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      {/* A modal is a separate window, outside the app's gesture root and above its toasts. */}
      <GestureHandlerRootView>
        <Animated.View style={[styles.layer, { opacity }, style]} onAccessibilityEscape={onClose}>
          {children}
        </Animated.View>
        <ToastHost isInModal />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
