import { getElement } from '@duru/core/collections';
import type { DayRow } from '@duru/core/trip/day-rows';
import { listTripDays } from '@duru/core/trip/days';
import type { Trip } from '@duru/core/trip/trip';
import { use, useCallback, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../navigation/routes';
import { useIdleTask } from '../../navigation/use-idle-task';
import { useDayRows } from '../transit/use-day-rows';
import { TripViewContext, usePanelMapContent } from '../trip/trip-view-state';
import DaySchedule from './DaySchedule';
import DayStrip, { type DayStripHandle } from './DayStrip';
import type { DaySelection } from './DayTab';
import ItemSheet from './ItemSheet';
import UnscheduledList from './UnscheduledList';
import { useDayMapContent } from './use-day-map-content';
import { useMoveItem } from './use-move-item';

export default function DaysPanel({ trip }: { trip: Trip }) {
  const viewState = use(TripViewContext);
  const navigation = useAppNavigation();
  const moveItem = useMoveItem(trip);
  const stripRef = useRef<DayStripHandle>(null);
  const [showsUnscheduled, setShowsUnscheduled] = useState(false);
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  const { id: tripId, startDate, stops, schedule } = trip;
  const days = useMemo(() => listTripDays({ startDate, stops }), [startDate, stops]);
  const day = useStore(viewState, state => Math.min(state.day, days.length));
  const tripDay = getElement(days, day - 1);
  const rows = useDayRows(trip, tripDay);
  const unscheduledItems = useMemo(() => schedule.filter(item => item.day === null), [schedule]);
  const openItem = schedule.find(item => item.id === openItemId);

  const openRow = useCallback(
    ({ entry }: DayRow) => {
      if (entry.kind === 'item') {
        setOpenItemId(entry.item.id);
      } else if (entry.kind !== 'transfer') {
        navigation.navigate('EditBooking', { tripId, bookingId: entry.booking.id });
      }
    },
    [navigation, tripId],
  );
  const { cityId } = tripDay.stop;
  useIdleTask(
    useCallback(
      () => navigation.preload('CityGuide', { cityId, tripId }),
      [cityId, navigation, tripId],
    ),
  );
  const mapContent = useDayMapContent(rows, cityId, openRow);
  usePanelMapContent('days', showsUnscheduled ? null : mapContent);

  const selectTab = (tab: DaySelection) => {
    setShowsUnscheduled(tab === 'unscheduled');
    if (tab !== 'unscheduled') {
      viewState.setState({ day: tab });
    }
  };

  const dropOnTab = useLatestCallback((itemId: string, tab: DaySelection) => {
    const item = schedule.find(({ id }) => id === itemId);
    if (item) {
      moveItem(item, tab === 'unscheduled' ? null : getElement(days, tab - 1));
    }
  });

  return (
    <>
      <DayStrip
        ref={stripRef}
        days={days}
        selection={showsUnscheduled ? 'unscheduled' : day}
        unscheduledCount={unscheduledItems.length}
        onSelect={selectTab}
      />
      {showsUnscheduled ? (
        <UnscheduledList tripId={tripId} items={unscheduledItems} onItemPress={setOpenItemId} />
      ) : (
        <DaySchedule
          tripId={tripId}
          tripDay={tripDay}
          rows={rows}
          stripRef={stripRef}
          onRowPress={openRow}
          onDropOnTab={dropOnTab}
        />
      )}
      {openItem && (
        <ItemSheet trip={trip} days={days} item={openItem} onClose={() => setOpenItemId(null)} />
      )}
    </>
  );
}
