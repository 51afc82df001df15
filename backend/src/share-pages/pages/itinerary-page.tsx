import { joinDetails } from '@duru/core/text/join-details';
import { getLocalDate, getLocalTime } from '@duru/core/time/zoned-time';
import type { Booking } from '@duru/core/trip/booking';
import { getBookingGroup } from '@duru/core/trip/booking-rules';
import { buildDayTimeline, type TimelineEntry } from '@duru/core/trip/day-timeline';
import { listTripDays, type TripDay } from '@duru/core/trip/days';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import type { Trip } from '@duru/core/trip/trip';
import type { VNode } from 'preact';

import ListRow from '../components/ListRow';
import RouteMap from '../components/RouteMap';
import Section from '../components/Section';
import type { PageContext } from '../page-context';
import type { PageContent } from '../render-document';

/** Few enough that rows of the longest text fit on a page beside the largest map. */
const ROWS_PER_SECTION = 16;

function renderSections({ messages }: PageContext, title: string, detail: string, rows: VNode[]) {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_SECTION) }, (_, index) => (
    <Section title={title} detail={index === 0 ? detail : messages.continued}>
      <ol>{rows.slice(index * ROWS_PER_SECTION, (index + 1) * ROWS_PER_SECTION)}</ol>
    </Section>
  ));
}

function renderEntry({ language, messages }: PageContext, entry: TimelineEntry) {
  if (entry.kind === 'item') {
    return <ListRow leading={entry.time ?? '–'} title={getItemTitle(entry.item, language)} />;
  }
  const { title, type } = entry.booking;
  const edgeLabel = messages.bookingEdge[getBookingGroup(type)][entry.edge];
  const detail = joinDetails([messages.bookingType[type], edgeLabel]);
  return <ListRow isHighlighted leading={entry.time} title={title} details={[detail]} />;
}

function renderDay(context: PageContext, trip: Trip, tripDay: TripDay) {
  const { messages, getCityName, formatDateWithWeekday } = context;
  const cityNames = tripDay.segments.map(({ stop }) => getCityName(stop.cityId)).join(' → ');
  const rows = buildDayTimeline(trip, tripDay).map(entry => renderEntry(context, entry));
  return renderSections(
    context,
    joinDetails([messages.day(tripDay.day), cityNames]),
    tripDay.date ? formatDateWithWeekday(tripDay.date) : '',
    rows.length > 0 ? rows : [<li class="hint">{messages.itinerary.emptyDay}</li>],
  );
}

function renderBooking({ messages, formatDate }: PageContext, booking: Booking) {
  const times = [booking.startAt, booking.endAt].flatMap(zonedTime =>
    zonedTime ? `${formatDate(getLocalDate(zonedTime))} ${getLocalTime(zonedTime)}` : [],
  );
  return (
    <ListRow
      leading={messages.bookingType[booking.type]}
      title={booking.title}
      badge={booking.status === 'booked' && messages.bookingStatus.booked}
      details={[times.join(' → '), booking.address]}
    />
  );
}

export function buildItineraryPage(context: PageContext, trip: Trip): PageContent {
  const { unscheduled, bookings } = context.messages;
  const { label, localTimes } = context.messages.itinerary;
  const unscheduledRows = trip.schedule
    .filter(item => item.day === null)
    .map(item => <ListRow title={getItemTitle(item, context.language)} />);
  const bookingRows = trip.bookings
    .filter(booking => booking.status !== 'cancelled')
    .map(booking => renderBooking(context, booking));
  return {
    label,
    title: trip.title,
    subtitle: context.describeTrip(trip),
    description: joinDetails([context.describeTrip(trip), context.describeRoute(trip)]),
    map: <RouteMap context={context} stops={trip.stops} />,
    sections: [
      ...listTripDays(trip).flatMap(tripDay => renderDay(context, trip, tripDay)),
      ...renderSections(context, unscheduled, '', unscheduledRows),
      ...renderSections(context, bookings, localTimes, bookingRows),
    ],
  };
}
