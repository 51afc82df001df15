import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { useBottomInset } from '../../navigation/bottom-inset';
import { spacing } from '../../theme/tokens';
import ListGap from '../ListGap';

/** A virtualised list that shares its scroll gesture with the drawer. */
export default function DrawerList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const DrawerScrollable = useBottomSheetScrollableCreator();
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <FlashList
      renderScrollComponent={DrawerScrollable}
      keyboardShouldPersistTaps="handled"
      // These lists are filtered and re-sorted, so the position should not follow a row.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListGap}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      {...props}
    />
  );
}
