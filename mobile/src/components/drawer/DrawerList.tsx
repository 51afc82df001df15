import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import ListGap from '../ListGap';
import DrawerScrollView from './DrawerScrollView';

// FlashList passes more props, which are new on every render and would defeat the memoisation.
function renderScrollView({
  ref,
  onScroll,
  children,
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <DrawerScrollView ref={ref} hasGaps={false} keyboardDismissMode="on-drag" onScroll={onScroll}>
      {children}
    </DrawerScrollView>
  );
}

/** A virtualised list that shares its scroll gesture with the drawer. */
export default function DrawerList<Item>(
  props: Omit<FlashListProps<Item>, keyof ScrollViewProps> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      renderScrollComponent={renderScrollView}
      // These lists are filtered and re-sorted, so the position should not follow a row.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListGap}
      {...props}
    />
  );
}
