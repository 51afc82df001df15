import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { useBottomInset } from '../../navigation/bottom-inset';
import { spacing } from '../../theme/tokens';

interface DrawerScrollViewProps {
  children: ReactNode;
}

export default function DrawerScrollView({ children }: DrawerScrollViewProps) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom }}>
      {children}
    </BottomSheetScrollView>
  );
}
