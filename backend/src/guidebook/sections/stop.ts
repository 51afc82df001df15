import { placeCategorySchema, type Place } from '@duru/core/catalogue/place';
import type { Ticket } from '@duru/core/catalogue/ticket';
import { formatClosingDays } from '@duru/core/format/opening-hours';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { createRouteContent } from '@duru/core/map/map-content';
import { joinDetails } from '@duru/core/text/join-details';
import type { Stop } from '@duru/core/trip/stop';

import type { Book } from '../book';
import { createBackdrop, drawMap } from '../layout/draw-map';
import { drawParagraphs, drawSubheading, drawTableRow } from '../layout/rows';
import { CONTENT_WIDTH, STYLES } from '../layout/theme';
import { describePrice } from './descriptions';

const PICK_COUNTS = { see: 6, eat: 3, shop: 2 };
/** The map is not fitted to picks beyond this, so that the centre stays legible. */
const CENTRE_RADIUS_KM = 6;
const MAP_HEIGHT = 210;
const PRICE_WIDTH = 70;

function drawPick(book: Book, place: Place, pinNumber: number): void {
  const { writer, messages, formatter } = book;
  const closingDays = formatClosingDays(place, formatter);
  const distanceKm = computeDistanceKm(place, book.getGuide(place.cityId).city);
  const facts = joinDetails([
    book.getName(place) !== place.name && place.name,
    closingDays && messages.closedOn(closingDays),
    place.bookAhead && messages.bookAhead[place.bookAhead],
    distanceKm > CENTRE_RADIUS_KM && messages.fromCentre(formatter.formatDistance(distanceKm)),
  ]);
  drawTableRow(
    writer,
    [
      {
        left: 22,
        right: PRICE_WIDTH,
        paragraphs: [
          [STYLES.strong, book.getName(place)],
          [STYLES.caption, facts],
          [STYLES.body, book.selectText(place.note, place.noteKo)],
        ],
      },
      {
        left: CONTENT_WIDTH - PRICE_WIDTH,
        anchor: 'end',
        paragraphs: [
          [STYLES.body, place.admission && describePrice(book, place.admission)],
          [STYLES.caption, formatter.formatDuration(place.durationMin)],
        ],
      },
    ],
    pinNumber,
  );
}

function drawGettingAround(book: Book, tickets: readonly Ticket[]): void {
  const { writer, messages } = book;
  drawSubheading(writer, messages.gettingAround);
  for (const ticket of tickets) {
    const { validity, validation, price, currency } = ticket;
    const facts = joinDetails([
      validity && messages.validity[validity.unit](validity.count),
      validation && messages.validation[validation],
    ]);
    drawTableRow(writer, [
      {
        right: PRICE_WIDTH,
        paragraphs: [
          [STYLES.strong, book.getName(ticket)],
          [STYLES.caption, facts],
          [STYLES.body, book.selectText(ticket.note, ticket.noteKo)],
        ],
      },
      {
        left: CONTENT_WIDTH - PRICE_WIDTH,
        anchor: 'end',
        paragraphs: [
          [STYLES.body, describePrice(book, { amount: price, currency })],
          [STYLES.caption, messages.fareYear(ticket.priceYear, ticket.isChecked)],
        ],
      },
    ]);
  }
}

export function drawStop(book: Book, stop: Stop): void {
  const { writer, messages, language } = book;
  const guide = book.getGuide(stop.cityId);
  const { city, places, tickets } = guide;
  const picks = placeCategorySchema.options.flatMap(category =>
    places.filter(place => place.category === category).slice(0, PICK_COUNTS[category]),
  );
  const { markers } = createRouteContent(
    picks.map(place => ({ ...place, label: book.getName(place) })),
  );
  const focus = [
    city,
    ...picks.filter(place => computeDistanceKm(place, city) <= CENTRE_RADIUS_KM),
  ];

  drawParagraphs(writer, [STYLES.lead, book.selectText(city.summary, city.summaryKo)]);
  writer.y += 10;
  drawMap(writer, {
    markers,
    focus,
    backdrop: createBackdrop(guide),
    language,
    height: MAP_HEIGHT,
  });
  picks.forEach((place, index) => {
    if (place.category !== picks[index - 1]?.category) {
      drawSubheading(writer, messages.placeCategory[place.category]);
    }
    drawPick(book, place, index + 1);
  });
  if (tickets.length > 0) {
    drawGettingAround(book, tickets);
  }
}
