import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';

import { useBottomInset } from '../../navigation/bottom-inset';
import { spacing } from '../../theme/tokens';
import { memoExceptChildren } from '../memo-except-children';

interface DrawerScrollViewProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

function DrawerScrollView({ children, ref }: DrawerScrollViewProps) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <BottomSheetScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom }}>
      {children}
    </BottomSheetScrollView>
  );
}

export default memoExceptChildren(DrawerScrollView);
