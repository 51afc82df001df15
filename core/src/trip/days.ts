import { getElement } from '../collections';
import { addDays } from '../time/dates';
import { countNights, type Stop } from './stop';
import type { TripContent } from './trip';

type TripRoute = Pick<TripContent, 'startDate' | 'stops'>;

/** The part of a day spent at one stop. */
export interface DaySegment {
  stop: Stop;
  dayOffset: number;
}

export interface TripDay extends DaySegment {
  /** From 1. `stop` is where the night is spent, or the last stop on the last day. */
  day: number;
  date: string | null;
  /** On a travel day, the stop being left and then `stop`. Otherwise only `stop`. */
  segments: DaySegment[];
}

/** N nights make N + 1 days. */
export function listTripDays({ startDate, stops }: TripRoute): TripDay[] {
  const days: TripDay[] = [];
  stops.forEach((stop, stopIndex) => {
    const previousStop = stops[stopIndex - 1];
    const dayCount = stopIndex === stops.length - 1 ? stop.nights + 1 : stop.nights;
    for (let dayOffset = 0; dayOffset < dayCount; dayOffset++) {
      const segments = [{ stop, dayOffset }];
      if (dayOffset === 0 && previousStop) {
        segments.unshift({ stop: previousStop, dayOffset: previousStop.nights });
      }
      const date = startDate && addDays(startDate, days.length);
      days.push({ day: days.length + 1, date, stop, dayOffset, segments });
    }
  });
  return days;
}

/** Maps each stop id to the number of the day on which the stop is reached. */
export function getArrivalDays(stops: readonly Stop[]): Map<string, number> {
  const arrivalDays = new Map<string, number>();
  let day = 1;
  for (const stop of stops) {
    arrivalDays.set(stop.id, day);
    day += stop.nights;
  }
  return arrivalDays;
}

export interface Stay {
  stop: Stop;
  checkInDate: string;
  checkOutDate: string;
}

export function listStays(stops: readonly Stop[], startDate: string): Stay[] {
  const stays: Stay[] = [];
  for (const stop of stops) {
    const checkInDate = stays.length > 0 ? getElement(stays, -1).checkOutDate : startDate;
    stays.push({ stop, checkInDate, checkOutDate: addDays(checkInDate, stop.nights) });
  }
  return stays;
}

export function getEndDate({ startDate, stops }: TripRoute): string | null {
  return startDate && addDays(startDate, countNights(stops));
}
