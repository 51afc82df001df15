import type { DirectionsQuery } from '../api/transit';
import { formatClockTime, MINUTES_PER_DAY, parseClockTime } from '../time/clock-time';
import type { DayEntry, DayRow } from './day-rows';
import type { TripDay } from './days';

const DEPARTURE_LEAD_MIN = 30;

/** A check-in or check-out time is a limit rather than an appointment, so it does not count. */
function findStartMin(entry: DayEntry): number | null {
  const isAppointment =
    entry.kind === 'item' || (entry.kind === 'booking' && entry.booking.type !== 'lodging');
  return isAppointment && entry.time ? parseClockTime(entry.time) : null;
}

/** One query for each hop in `rows`, in order, with a time where either end of the hop has one. */
export function listHopQueries(rows: readonly DayRow[], { segments }: TripDay): DirectionsQuery[] {
  const queries: DirectionsQuery[] = [];
  let previousEndMin: number | null = null;
  for (const { entry, hop } of rows) {
    const startMin = findStartMin(entry);
    if (hop) {
      const { from, to } = hop;
      const departureMin = startMin === null ? previousEndMin : startMin - DEPARTURE_LEAD_MIN;
      queries.push({
        // A day trip goes out and back on the network of the stop's own city.
        cityId: segments.some(({ stop }) => stop.cityId === to.cityId) ? to.cityId : from.cityId,
        from: { lat: from.lat, lon: from.lon },
        to: { lat: to.lat, lon: to.lon },
        time: departureMin === null ? undefined : formatClockTime(departureMin + MINUTES_PER_DAY),
      });
    }
    const durationMin = entry.kind === 'item' ? entry.item.durationMin : null;
    previousEndMin = startMin === null ? null : startMin + (durationMin ?? 0);
  }
  return queries;
}
