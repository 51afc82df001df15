import { FlashList, type FlashListProps } from '@shopify/flash-list';

import ListGap from './ListGap';
import { useBottomInset } from '../navigation/bottom-inset';
import { spacing } from '../theme/tokens';

/** A list that fills a `Screen` and ends above the home bar or the tab pill. */
export default function ScreenList<Item>(props: FlashListProps<Item>) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ItemSeparatorComponent={ListGap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
