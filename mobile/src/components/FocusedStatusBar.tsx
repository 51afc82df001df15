import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

interface FocusedStatusBarProps {
  isOverDark: boolean;
}

/** Covered screens stay mounted, so only the focused one may set the status bar. */
export default function FocusedStatusBar({ isOverDark }: FocusedStatusBarProps) {
  return useIsFocused() ? (
    <StatusBar barStyle={isOverDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
