import { joinDetails } from '@duru/core/text/join-details';
import { listTripDays } from '@duru/core/trip/days';

import { createBook, type Book } from './book';
import type { GuidebookInput } from './guidebook-input';
import { drawBookings } from './sections/bookings';
import { drawWithContents, type Section } from './sections/contents';
import { drawCover } from './sections/cover';
import { createDaySection, drawUnscheduled } from './sections/day';
import { describeStay } from './sections/descriptions';
import { drawOverview } from './sections/overview';
import { drawPracticalFacts } from './sections/practical-facts';
import { drawStop } from './sections/stop';

function listSections(book: Book): Section[] {
  const { trip, messages } = book;
  const days = listTripDays(trip);
  const unscheduledItems = trip.schedule.filter(item => item.day === null);
  const stopSections = trip.stops.flatMap((stop, index): Section[] => [
    {
      title: book.getCityName(stop.cityId),
      subtitle: joinDetails([messages.stopNumber(index + 1), describeStay(book, stop)]),
      draw: () => drawStop(book, stop),
    },
    ...days.filter(day => day.stop === stop).map(day => createDaySection(book, day)),
  ]);
  return [
    { title: messages.overview, draw: () => drawOverview(book) },
    { title: messages.bookings, draw: () => drawBookings(book) },
    ...stopSections,
    ...(unscheduledItems.length > 0
      ? [{ title: messages.unscheduled, draw: () => drawUnscheduled(book, unscheduledItems) }]
      : []),
    { title: messages.practicalFacts, draw: () => drawPracticalFacts(book) },
  ];
}

export default function renderGuidebook(input: GuidebookInput): Promise<Uint8Array> {
  const book = createBook(input);
  drawCover(book);
  drawWithContents(book, listSections(book));
  return book.writer.finishDocument();
}
