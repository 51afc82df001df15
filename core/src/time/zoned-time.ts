// Hermes' Intl rejects some valid zone names, so the zone rules are bundled.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

import { MILLISECONDS_PER_MINUTE } from './clock-time';
import { addDays } from './dates';

// A zoned time is an ISO instant written with its own zone's offset, such as
// `2027-05-03T19:00:00+02:00`. Its local date and clock time are substrings.

export const KOREA_TIME_ZONE = 'Asia/Seoul';

const ZONED_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ssZ';
const TIME_ZONE_NAMES = new Set(moment.tz.names());

export function isTimeZone(name: string): boolean {
  return TIME_ZONE_NAMES.has(name);
}

export function toZonedTime(instant: string | number | Date, timeZone: string): string {
  return moment.tz(new Date(instant), timeZone).format(ZONED_TIME_FORMAT);
}

export function createZonedTime(date: string, clockTime: string, timeZone: string): string {
  return moment.tz(`${date}T${clockTime}`, timeZone).format(ZONED_TIME_FORMAT);
}

export function getLocalDate(zonedTime: string): string {
  return zonedTime.slice(0, 10);
}

export function getLocalTime(zonedTime: string): string {
  return zonedTime.slice(11, 16);
}

export function getDateInZone(instant: string | Date, timeZone: string): string {
  return getLocalDate(toZonedTime(instant, timeZone));
}

/** Keeps the clock time, also across a daylight-saving transition. */
export function shiftZonedTime(zonedTime: string, timeZone: string, dayCount: number): string {
  const date = addDays(getLocalDate(zonedTime), dayCount);
  return createZonedTime(date, getLocalTime(zonedTime), timeZone);
}

export function countMinutesBetween(startAt: string, endAt: string): number {
  return Math.round((Date.parse(endAt) - Date.parse(startAt)) / MILLISECONDS_PER_MINUTE);
}

/** The instant `minuteCount` minutes after `instant`, written in `timeZone`. */
export function addMinutes(instant: string, minuteCount: number, timeZone: string): string {
  return toZonedTime(Date.parse(instant) + minuteCount * MILLISECONDS_PER_MINUTE, timeZone);
}
