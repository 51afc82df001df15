import type { TripDay } from '@duru/core/trip/days';

import type { Locale } from '../../i18n/use-locale';

export function describeDayCities({ segments }: TripDay, locale: Locale): string {
  return segments.map(({ stop }) => locale.getCityName(stop.cityId)).join(' → ');
}

/** For example `Tue 4 May · Paris → Interlaken`. */
export function describeDay(tripDay: TripDay, locale: Locale): string {
  const cities = describeDayCities(tripDay, locale);
  return tripDay.date ? `${locale.formatDateWithWeekday(tripDay.date)} · ${cities}` : cities;
}
