import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useBottomInset } from '../../navigation/bottom-inset';
import { spacing } from '../../theme/tokens';
import { memoExceptChildren } from '../memo-except-children';
import { useActivePageEffect } from '../pages/page-context';

interface DrawerScrollViewProps extends Pick<ScrollViewProps, 'keyboardDismissMode' | 'onScroll'> {
  /** False when `children` space themselves. */
  hasGaps?: boolean;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A scroll view that shares its gesture with the drawer. */
function DrawerScrollView({ hasGaps = true, ...props }: DrawerScrollViewProps) {
  const gap = hasGaps ? spacing.md : spacing.none;
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <BottomSheetScrollView
      focusHook={useActivePageEffect}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap, paddingHorizontal: spacing.lg, paddingBottom }}
      {...props}
    />
  );
}

export default memoExceptChildren(DrawerScrollView);
