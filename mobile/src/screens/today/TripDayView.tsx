import { getElement } from '@duru/core/collections';
import type { Countdown } from '@duru/core/trip/countdown';
import { listTripDays } from '@duru/core/trip/days';
import { findNowAndNext } from '@duru/core/trip/now-and-next';
import type { Trip } from '@duru/core/trip/trip';
import { getCurrentCityId, type TripClock } from '@duru/core/trip/trip-clock';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import Button from '../../components/Button';
import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import MapScreen from '../../components/MapScreen';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import { useDayMapContent } from '../days/use-day-map-content';
import { useDayRows } from '../transit/use-day-rows';
import CountdownCard from './CountdownCard';
import DayFacts from './DayFacts';
import DayPager from './DayPager';
import DaySwipe from './DaySwipe';
import NowAndNextCard from './NowAndNextCard';
import OfflineStatus from './OfflineStatus';
import ReadOnlySchedule from './ReadOnlySchedule';
import TonightCard from './TonightCard';

interface TripDayViewProps {
  /** A current or upcoming trip. */
  trip: Trip;
  countdown: Countdown;
  clock: TripClock;
  header: ReactNode;
}

export default function TripDayView({ trip, countdown, clock, header }: TripDayViewProps) {
  const { t } = useTranslation('today');
  const { startDate, stops } = trip;
  const days = useMemo(() => listTripDays({ startDate, stops }), [startDate, stops]);
  const isUnderWay = countdown.phase === 'current';
  const defaultDay = isUnderWay ? countdown.dayCount : 1;

  // A choice lasts until the date rolls over, so that each morning starts on its own day.
  const [choice, setChoice] = useState({ day: defaultDay, defaultDay });
  const day = Math.min(choice.defaultDay === defaultDay ? choice.day : defaultDay, days.length);
  const chooseDay = (chosenDay: number) => {
    if (chosenDay >= 1 && chosenDay <= days.length) {
      setChoice({ day: chosenDay, defaultDay });
    }
  };

  const stepDay = useLatestCallback((step: number) => chooseDay(day + step));

  const tripDay = getElement(days, day - 1);
  const isToday = isUnderWay && day === defaultDay;
  const rows = useDayRows(trip, tripDay);
  // The full schedule starts below the fold.
  const schedule = useValueAfterPaint(
    useMemo(() => ({ tripDay, rows }), [rows, tripDay]),
    null,
  );
  const mapContent = useDayMapContent(rows, tripDay.stop.cityId);
  const cityId = isToday ? getCurrentCityId(trip, tripDay, clock) : tripDay.stop.cityId;

  return (
    <MapScreen mapContent={mapContent} header={header}>
      <DrawerScrollView>
        <DaySwipe onSwipe={stepDay}>
          {!isUnderWay && (
            <CountdownCard dayCount={countdown.dayCount} cityId={getElement(stops, 0).cityId} />
          )}
          <DayPager
            tripDay={tripDay}
            dayCount={days.length}
            isToday={isToday}
            onDayChange={chooseDay}
          />
          {isUnderWay && !isToday && (
            <Button
              variant="secondary"
              isCompact
              icon="return-down-back"
              label={t('backToToday')}
              onPress={() => chooseDay(defaultDay)}
            />
          )}
          {isToday && <NowAndNextCard {...findNowAndNext(trip, tripDay, clock)} />}
          <DayFacts cityId={cityId} now={clock.now} />
          <TonightCard trip={trip} tripDay={tripDay} clock={isToday ? clock : null} />
          {schedule && (
            <>
              <ReadOnlySchedule tripId={trip.id} {...schedule} />
              <OfflineStatus tripId={trip.id} />
            </>
          )}
        </DaySwipe>
      </DrawerScrollView>
    </MapScreen>
  );
}
