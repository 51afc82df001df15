import type { RouteLeg } from '@duru/core/api/studio';
import type { NewStop } from '@duru/core/trip/stop';
import { memo, useCallback, useState } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SORTABLE_LIST_PROPS } from '../../components/sortable-list-props';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import type { RouteDraft } from '../../store/route-draft';
import StopRow from './StopRow';
import StopSheet from './StopSheet';

interface StopListProps {
  draft: RouteDraft;
  /** By the index of the stop that each leaves. */
  legs: readonly (RouteLeg | undefined)[];
  tripId: string | undefined;
  scrollRef: AnimatedRef<ScrollView>;
}

function StopList({ draft, legs, tripId, scrollRef }: StopListProps) {
  const allIds = useStore(
    draft.state,
    useShallow(({ stops }) => stops.map(stop => stop.id)),
  );
  // A new row is slow to mount, so it follows its pin. Any other change shows at once.
  const paintedIds = useValueAfterPaint(allIds);
  const stopIds = useStore(
    draft.state,
    useShallow(({ stops }) => stops.map(stop => stop.id).filter(id => paintedIds.includes(id))),
  );
  const [openStop, setOpenStop] = useState<NewStop | null>(null);
  const renderStop = useCallback<SortableGridRenderItem<string>>(
    ({ item, index }) => (
      <StopRow draft={draft} stopId={item} index={index} leg={legs[index]} onOpen={setOpenStop} />
    ),
    [draft, legs],
  );

  return (
    <>
      <Sortable.Grid
        data={stopIds}
        renderItem={renderStop}
        scrollableRef={scrollRef}
        onDragEnd={({ fromIndex, toIndex }) => draft.moveStop(fromIndex, toIndex)}
        {...SORTABLE_LIST_PROPS}
      />
      {openStop && (
        <StopSheet
          draft={draft}
          stop={openStop}
          tripId={tripId}
          onClose={() => setOpenStop(null)}
        />
      )}
    </>
  );
}

export default memo(StopList);
