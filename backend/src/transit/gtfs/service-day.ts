import { sumBy } from '@duru/core/collections';
import { addDays, countDaysBetween, getWeekdayIndex } from '@duru/core/time/dates';

import { streamRows, type Feed } from './feed';
import { calendarDateRow, calendarRow } from './rows';

const SERVICE_ADDED = '1';
const SATURDAY_INDEX = 5;
/** Bounds the work for calendars that are left open until a distant year. */
const MAX_CALENDAR_DAYS = 3660;

async function readServiceIdsByDate(feed: Feed): Promise<Map<string, Set<string>>> {
  const serviceIdsByDate = new Map<string, Set<string>>();
  const addService = (date: string, serviceId: string) =>
    serviceIdsByDate.set(date, (serviceIdsByDate.get(date) ?? new Set<string>()).add(serviceId));

  if (feed.files.has('calendar.txt')) {
    await streamRows(feed, 'calendar.txt', calendarRow, row => {
      const { monday, tuesday, wednesday, thursday, friday, saturday, sunday } = row;
      const runsOnWeekday = [monday, tuesday, wednesday, thursday, friday, saturday, sunday];
      const dayCount = countDaysBetween(row.start_date, row.end_date) + 1;
      for (let dayOffset = 0; dayOffset < Math.min(dayCount, MAX_CALENDAR_DAYS); dayOffset++) {
        const date = addDays(row.start_date, dayOffset);
        if (runsOnWeekday[getWeekdayIndex(date)]) {
          addService(date, row.service_id);
        }
      }
    });
  }
  if (feed.files.has('calendar_dates.txt')) {
    await streamRows(feed, 'calendar_dates.txt', calendarDateRow, row => {
      if (row.exception_type === SERVICE_ADDED) {
        addService(row.date, row.service_id);
      } else {
        serviceIdsByDate.get(row.date)?.delete(row.service_id);
      }
    });
  }
  return serviceIdsByDate;
}

/** Selects the trips of the feed's busiest weekday. A feed with no calendar runs every trip daily. */
export async function selectServiceDayTrips<Trip>(
  feed: Feed,
  tripsByServiceId: Map<string, Trip[]>,
): Promise<Trip[]> {
  if (!feed.files.has('calendar.txt') && !feed.files.has('calendar_dates.txt')) {
    return [...tripsByServiceId.values()].flat();
  }
  const listTrips = (serviceId: string) => tripsByServiceId.get(serviceId) ?? [];
  const [serviceDay] = [...(await readServiceIdsByDate(feed))]
    .map(([date, serviceIds]) => ({
      date,
      serviceIds,
      isWeekend: getWeekdayIndex(date) >= SATURDAY_INDEX,
      tripCount: sumBy([...serviceIds], serviceId => listTrips(serviceId).length),
    }))
    .filter(day => day.tripCount > 0)
    .sort(
      (first, second) =>
        Number(first.isWeekend) - Number(second.isWeekend) || second.tripCount - first.tripCount,
    );
  if (!serviceDay) {
    throw new Error('no trip in trips.txt runs on any date of calendar.txt or calendar_dates.txt');
  }
  feed.reportProgress(`Using the timetable of ${serviceDay.date}`);
  return [...serviceDay.serviceIds].flatMap(listTrips);
}
