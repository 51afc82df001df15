import type { City } from '@duru/core/catalogue/city';
import type { OpeningInterval } from '@duru/core/catalogue/opening-hours';
import { MINUTES_PER_DAY } from '@duru/core/time/clock-time';
import { countMinutesBetween, createZonedTime } from '@duru/core/time/zoned-time';
import { getTimes } from 'suncalc';

/** Sunrise to sunset in local minutes. In the polar night, civil twilight stands in for the day. */
export function getDaylight({ lat, lon, timeZone }: City, date: string): OpeningInterval {
  const noon = createZonedTime(date, '12:00', timeZone);
  const { sunrise, sunset, dawn, dusk, alwaysUp } = getTimes(new Date(noon), lat, lon);
  const start = sunrise ?? dawn;
  const end = sunset ?? dusk;
  if (!start || !end) {
    return { open: 0, close: alwaysUp ? MINUTES_PER_DAY : 0 };
  }
  const toLocalMinutes = (instant: Date) =>
    MINUTES_PER_DAY / 2 + countMinutesBetween(noon, instant.toISOString());
  return { open: toLocalMinutes(start), close: toLocalMinutes(end) };
}
