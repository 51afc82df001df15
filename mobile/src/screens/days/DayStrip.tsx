import type { TripDay } from '@duru/core/trip/days';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
// React Native's own list does not scroll sideways inside the drawer on Android.
import { FlatList } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { useLocale } from '../../i18n/use-locale';
import { runAfterPaint } from '../../lib/run-after-paint';
import { spacing } from '../../theme/tokens';
import DayTab, { DayTabsContext, MAX_TAB_FONT_SCALE, type DaySelection } from './DayTab';

const DAY_TAB_WIDTH = 68;
const UNSCHEDULED_TAB_WIDTH = 48;
const TAB_GAP = 6;

/** Makes the tabs drop targets. Coordinates are relative to the window. */
export interface DayStripHandle {
  startDrag(): void;
  moveDrag(x: number, y: number): void;
  /** Returns the tab under the last position, unless that is the selected one. */
  endDrag(): DaySelection | null;
}

interface DayStripProps {
  days: readonly TripDay[];
  selection: DaySelection;
  unscheduledCount: number;
  onSelect: (selection: DaySelection) => void;
  ref?: Ref<DayStripHandle>;
}

export default function DayStrip({
  days,
  selection,
  unscheduledCount,
  onSelect,
  ref,
}: DayStripProps) {
  const { t } = useTranslation(['days', 'common']);
  const { formatDate, getCityName } = useLocale();
  const tabWidth = DAY_TAB_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TAB_FONT_SCALE);
  const tabPitch = tabWidth + TAB_GAP;
  const stripRef = useRef<View>(null);
  const listRef = useRef<FlatList<TripDay>>(null);
  const scrollOffset = useRef(0);
  // Null unless an item is being dragged.
  const [dropFrame, setDropFrame] = useState<LayoutRectangle | null>(null);
  const [hoveredTab, setHoveredTab] = useState<DaySelection | null>(null);

  const findTabAt = (x: number, y: number): DaySelection | null => {
    if (!dropFrame || y < dropFrame.y || y > dropFrame.y + dropFrame.height) {
      return null;
    }
    if (x > dropFrame.x + dropFrame.width - UNSCHEDULED_TAB_WIDTH) {
      return 'unscheduled';
    }
    return days[Math.floor((x - dropFrame.x + scrollOffset.current) / tabPitch)]?.day ?? null;
  };

  useImperativeHandle(ref, () => ({
    startDrag: () =>
      stripRef.current?.measureInWindow((x, y, width, height) =>
        setDropFrame({ x, y, width, height }),
      ),
    moveDrag: (x, y) => setHoveredTab(findTabAt(x, y)),
    endDrag: () => {
      setDropFrame(null);
      setHoveredTab(null);
      return hoveredTab === selection ? null : hoveredTab;
    },
  }));

  // Keeps the previous day in view too, so that an item can be dropped on either neighbour.
  const scrollToSelection = useLatestCallback(() => {
    if (selection !== 'unscheduled') {
      listRef.current?.scrollToOffset({ offset: Math.max(0, selection - 2) * tabPitch });
    }
  });
  useEffect(() => runAfterPaint(scrollToSelection), [scrollToSelection, selection]);

  const selectTab = useLatestCallback(onSelect);
  const dayList = useMemo(
    () => (
      <FlatList
        ref={listRef}
        horizontal
        data={days}
        renderItem={({ item: { day, date, stop } }) => (
          <View style={{ width: tabPitch }}>
            <DayTab
              tab={day}
              title={t('common:dayNumber', { day })}
              detail={date ? formatDate(date) : getCityName(stop.cityId)}
              width={tabWidth}
              onSelect={selectTab}
            />
          </View>
        )}
        keyExtractor={({ day }) => String(day)}
        getItemLayout={(_days, index) => ({ index, length: tabPitch, offset: tabPitch * index })}
        initialNumToRender={6}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelection}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.x;
        }}
      />
    ),
    [days, formatDate, getCityName, scrollToSelection, selectTab, t, tabPitch, tabWidth],
  );

  return (
    <View ref={stripRef} collapsable={false} role="radiogroup" style={styles.strip}>
      <DayTabsContext value={{ selection, hoveredTab: dropFrame ? hoveredTab : undefined }}>
        {dayList}
        <DayTab
          tab="unscheduled"
          title={t('unscheduled')}
          detail={String(unscheduledCount)}
          width={UNSCHEDULED_TAB_WIDTH}
          onSelect={selectTab}
        />
      </DayTabsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: TAB_GAP,
    marginHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
