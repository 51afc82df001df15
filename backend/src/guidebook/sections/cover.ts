import { createRouteContent } from '@duru/core/map/map-content';
import { joinDetails } from '@duru/core/text/join-details';
import { getEndDate } from '@duru/core/trip/days';
import { countNights } from '@duru/core/trip/stop';

import type { Book } from '../book';
import { drawMap } from '../layout/draw-map';
import { toDrawableText } from '../layout/fonts';
import { drawParagraphs } from '../layout/rows';
import { CONTENT_WIDTH, PAGE, STYLES } from '../layout/theme';

const MAX_LARGE_TITLE_LINES = 3;
/** A short route is still shown among coasts and borders. */
const MAP_FRAMING = { padding: 80, maxZoom: 6.5 };

export function drawCover(book: Book): void {
  const { trip, writer, messages, formatter, language } = book;
  const title = toDrawableText(trip.title) || messages.untitledTrip;
  const isTitleLong =
    writer.wrapText(title, STYLES.title, CONTENT_WIDTH).length > MAX_LARGE_TITLE_LINES;
  const dates = [trip.startDate, getEndDate(trip)].flatMap(date =>
    date ? formatter.formatDateWithYear(date) : [],
  );

  drawParagraphs(writer, [STYLES.label, messages.series]);
  writer.y += 14;
  drawParagraphs(writer, [
    isTitleLong ? STYLES.heading : STYLES.title,
    title.replaceAll('\n', ' '),
  ]);
  writer.y += 8;
  drawParagraphs(
    writer,
    [STYLES.subheading, dates.join(' – ')],
    [
      STYLES.lead,
      joinDetails([
        messages.tripLength(countNights(trip.stops)),
        messages.travellers(trip.travellers),
      ]),
    ],
  );
  writer.y += 18;

  const cities = trip.stops.map(({ cityId }) => ({
    ...book.getGuide(cityId).city,
    label: book.getCityName(cityId),
  }));
  if (cities.length > 0) {
    drawMap(writer, {
      ...createRouteContent(cities),
      language,
      height: PAGE.bottom - writer.y,
      ...MAP_FRAMING,
    });
  }
}
