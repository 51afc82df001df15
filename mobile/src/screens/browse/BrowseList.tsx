import { FlashList, type FlashListProps } from '@shopify/flash-list';

import ListGap from '../../components/ListGap';
import { useBottomInset } from '../../navigation/bottom-inset';
import { spacing } from '../../theme/tokens';

/** A filtered list that fills the tab and ends above the tab pill. */
export default function BrowseList<Item>(props: FlashListProps<Item>) {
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
