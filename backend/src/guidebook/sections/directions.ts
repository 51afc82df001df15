import type { Directions, RideStep } from '@duru/core/api/transit';
import { joinDetails } from '@duru/core/text/join-details';

import type { Book } from '../book';
import type { PageWriter } from '../layout/page-writer';
import { drawRow, type Paragraph } from '../layout/rows';
import { COLORS, PAGE, STYLES } from '../layout/theme';

const BAR_WIDTH = 2.5;
const BAR_INDENT = 9;

/** Text beside a bar in the line's colour. */
function drawStep(writer: PageWriter, left: number, color: string, paragraphs: Paragraph[]): void {
  drawRow(writer, [{ left: left + BAR_INDENT, paragraphs }], (top, height) => {
    writer.document.rect(PAGE.margin + left, top + 1, BAR_WIDTH, height - 2).fill(color);
  });
}

function describeRide({ messages }: Book, ride: RideStep): Paragraph[] {
  const heading = joinDetails([
    `${messages.transitMode[ride.mode]} ${[ride.line, ...ride.alternativeLines].join(' / ')}`,
    `${ride.from} → ${ride.to}`,
  ]);
  const facts = joinDetails([
    ride.isCircular ? messages.nextStop(ride.direction) : messages.towards(ride.direction),
    messages.stopCount(ride.stops),
    ride.hasSpecialFare && messages.specialFare,
  ]);
  return [
    [STYLES.strongCaption, heading],
    [STYLES.caption, facts],
  ];
}

export function drawDirections(book: Book, directions: Directions, left: number): void {
  const { writer, messages, formatter } = book;
  const summary = messages.hop[directions.kind]({
    duration: formatter.formatDuration(directions.durationMin),
    distance: formatter.formatDistance(directions.distanceKm),
  });
  const rides = directions.steps.filter(step => step.mode !== 'walk');
  // The summary, two lines for each ride and the destination's name stay on one page.
  writer.ensureSpace((2 * rides.length + 4) * STYLES.caption.lineHeight);
  drawStep(writer, left, COLORS.rule, [[STYLES.caption, summary]]);
  for (const ride of rides) {
    drawStep(writer, left, ride.colour, describeRide(book, ride));
  }
  writer.y += 6;
}
