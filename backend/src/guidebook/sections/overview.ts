import { joinDetails } from '@duru/core/text/join-details';
import { findLodgingForNight } from '@duru/core/trip/day-timeline';
import { listTripDays } from '@duru/core/trip/days';
import { getItemTitle } from '@duru/core/trip/schedule-item';

import type { Book } from '../book';
import { drawParagraphs, drawTableRow } from '../layout/rows';
import { COLORS, CONTENT_WIDTH, STYLES } from '../layout/theme';
import { describeJourney, describeStay } from './descriptions';

const MAX_HIGHLIGHTS = 4;
const STAY_WIDTH = 125;

export function drawOverview(book: Book): void {
  const { trip, writer, messages, language } = book;
  if (trip.stops.length === 0) {
    drawParagraphs(writer, [STYLES.lead, messages.noStops]);
    return;
  }
  const days = listTripDays(trip);
  writer.drawRule(COLORS.ink, 0.8);
  trip.stops.forEach((stop, index) => {
    const arrivalDate = days.find(day => day.stop === stop)?.date;
    const lodging = arrivalDate ? findLodgingForNight(trip.bookings, arrivalDate) : undefined;
    const highlights = trip.schedule
      .filter(item => item.stopId === stop.id && item.day !== null && item.placeId)
      .slice(0, MAX_HIGHLIGHTS)
      .map(item => getItemTitle(item, language));
    drawTableRow(
      writer,
      [
        {
          left: 22,
          paragraphs: [
            [STYLES.strong, book.getCityName(stop.cityId)],
            [STYLES.caption, describeJourney(book, stop)],
            [STYLES.caption, lodging && joinDetails([messages.bookingType.lodging, lodging.title])],
            [STYLES.body, highlights.join(', ')],
          ],
        },
        {
          left: CONTENT_WIDTH - STAY_WIDTH,
          anchor: 'end',
          paragraphs: [[STYLES.body, describeStay(book, stop)]],
        },
      ],
      index + 1,
    );
  });
}
