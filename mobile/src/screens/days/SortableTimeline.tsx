import type { DayRow } from '@duru/core/trip/day-rows';
import { memo, useCallback, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SORTABLE_LIST_PROPS } from '../../components/sortable-list-props';
import DayRowView from './DayRowView';
import type { DayStripHandle } from './DayStrip';
import type { DaySelection } from './DayTab';
import DragHandle from './DragHandle';

const DRAG_HANDLE = <DragHandle />;

interface SortableTimelineProps {
  rows: DayRow[];
  scrollRef: AnimatedRef<ScrollView>;
  stripRef: RefObject<DayStripHandle | null>;
  onRowPress: (row: DayRow) => void;
  onReorder: (itemId: string, droppedRows: DayRow[]) => void;
  onDropOnTab: (itemId: string, tab: DaySelection) => void;
}

/** A day's rows. An item is dragged by its handle, within the day or onto the day strip. */
function SortableTimeline({
  rows,
  scrollRef,
  stripRef,
  onRowPress,
  onReorder,
  onDropOnTab,
}: SortableTimelineProps) {
  // The grid keeps a dropped order until its data changes, so a refused drop remounts it.
  const [resetCount, setResetCount] = useState(0);
  const renderRow = useCallback(
    ({ item: row }: { item: DayRow }) => (
      <DayRowView row={row} onPress={onRowPress} itemControl={DRAG_HANDLE} />
    ),
    [onRowPress],
  );

  return (
    <Sortable.Grid
      key={resetCount}
      data={rows}
      renderItem={renderRow}
      {...SORTABLE_LIST_PROPS}
      scrollableRef={scrollRef}
      onDragStart={() => stripRef.current?.startDrag()}
      onDragMove={({ touchData }) =>
        stripRef.current?.moveDrag(touchData.absoluteX, touchData.absoluteY)
      }
      onDragEnd={({ key, data, fromIndex, toIndex }) => {
        const tab = stripRef.current?.endDrag();
        if (tab) {
          onDropOnTab(key, tab);
        } else if (fromIndex !== toIndex) {
          onReorder(key, data);
        }
      }}
      onActiveItemDropped={({ indexToKey }) => {
        if (rows.some((row, index) => row.key !== indexToKey[index])) {
          setResetCount(count => count + 1);
        }
      }}
    />
  );
}

export default memo(SortableTimeline);
