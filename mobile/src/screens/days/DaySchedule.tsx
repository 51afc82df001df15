import type { DayRow } from '@duru/core/trip/day-rows';
import type { TripDay } from '@duru/core/trip/days';
import { createDropEdit } from '@duru/core/trip/item-moves';
import { useMemo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import Button from '../../components/Button';
import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import { useAppNavigation } from '../../navigation/routes';
import { showToast } from '../../store/toast-store';
import { useEditTrip } from '../../store/trip-hooks';
import DayActions from './DayActions';
import DayRowView from './DayRowView';
import type { DayStripHandle } from './DayStrip';
import type { DaySelection } from './DayTab';
import { describeDayCities } from './describe-day';
import SortableTimeline from './SortableTimeline';

const FIRST_FRAME_ROW_COUNT = 4;

interface DayScheduleProps {
  tripId: string;
  tripDay: TripDay;
  rows: DayRow[];
  stripRef: RefObject<DayStripHandle | null>;
  onRowPress: (row: DayRow) => void;
  onDropOnTab: (itemId: string, tab: DaySelection) => void;
}

export default function DaySchedule({ tripId, tripDay, rows, ...timelineProps }: DayScheduleProps) {
  const { t } = useTranslation('days');
  const locale = useLocale();
  const navigation = useAppNavigation();
  const editTrip = useEditTrip(tripId);
  const scrollRef = useAnimatedRef<ScrollView>();
  const { day, date, stop } = tripDay;

  // The drag grid is slow to mount, so a newly selected day first shows a few plain rows.
  const grid = useValueAfterPaint(
    useMemo(() => ({ day, rows }), [day, rows]),
    null,
  );
  const isSortable = grid?.day === day;

  const reorderItem = useLatestCallback((itemId: string, droppedRows: DayRow[]) => {
    const edit = createDropEdit(tripDay, rows, itemId, droppedRows);
    if (edit) {
      editTrip([edit]);
    } else {
      showToast({ message: t('bookingsKeepTime') });
    }
  });

  return (
    <DrawerScrollView ref={scrollRef}>
      <View>
        <SplitRow
          trailing={
            <Row>
              {rows.some(row => row.pinNumber) && (
                <Button
                  variant="secondary"
                  isCompact
                  icon="play"
                  label={t('preview')}
                  onPress={() => navigation.navigate('DayPreview', { tripId, day })}
                />
              )}
              <IconButton
                variant="filled"
                icon="add"
                label={t('addPlace')}
                onPress={() =>
                  navigation.navigate('CityGuide', { cityId: stop.cityId, tripId, day })
                }
              />
            </Row>
          }>
          <Text variant="subtitle" role="heading">
            {describeDayCities(tripDay, locale)}
          </Text>
          {date && <Text>{locale.formatDateWithWeekday(date)}</Text>}
        </SplitRow>
        {/* The previous day's grid is as slow to unmount, so until then it is only hidden. */}
        <View style={!isSortable && styles.hidden}>
          {grid && (
            <SortableTimeline
              key={grid.day}
              rows={isSortable ? rows : grid.rows}
              scrollRef={scrollRef}
              onReorder={reorderItem}
              {...timelineProps}
            />
          )}
        </View>
        {!isSortable &&
          rows.slice(0, FIRST_FRAME_ROW_COUNT).map(row => <DayRowView key={row.key} row={row} />)}
      </View>
      {!rows.some(row => row.entry.kind === 'item') && (
        <Notice icon="map-outline" message={t('emptyDay')} />
      )}
      <DayActions tripId={tripId} tripDay={tripDay} />
    </DrawerScrollView>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
