import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { pushStatusBarEntry } from '../store/status-bar-store';

interface FocusedStatusBarProps {
  isOverDark: boolean;
}

/**
 * Sets the status bar while its screen is focused. The navigator applies the style, because
 * React Native's `StatusBar` calls an API that does nothing from iOS 27.
 */
export default function FocusedStatusBar({ isOverDark }: FocusedStatusBarProps) {
  useFocusEffect(
    useCallback(() => pushStatusBarEntry({ style: isOverDark ? 'light' : 'dark' }), [isOverDark]),
  );
  return null;
}
