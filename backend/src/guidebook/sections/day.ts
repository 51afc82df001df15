import { getElement } from '@duru/core/collections';
import { createDayContent } from '@duru/core/map/day-content';
import { joinDetails } from '@duru/core/text/join-details';
import { parseClockTime } from '@duru/core/time/clock-time';
import { buildDayRows, type DayRow } from '@duru/core/trip/day-rows';
import type { TripDay } from '@duru/core/trip/days';
import { listHopQueries } from '@duru/core/trip/hop-queries';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';

import { findDirections } from '../../transit/router';
import type { Book } from '../book';
import { createBackdrop, drawMap } from '../layout/draw-map';
import { drawParagraphs, drawRow, drawRowPin, drawTableRow } from '../layout/rows';
import { STYLES } from '../layout/theme';
import type { Section } from './contents';
import { describeEntry, describeItem } from './day-entries';
import { drawDirections } from './directions';

const MAP_HEIGHT = 190;
/** Room for the heading, the map if there is one, and the first few rows. */
const MIN_DAY_SPACE = { withMap: 400, withoutMap: 130 };
const PIN_LEFT = 34;
const TEXT_LEFT = 57;
const NOTE_LINE_COUNT = 2;
const NOTE_LINE_HEIGHT = 20;

function addDirections({ guidesByCityId }: Book, rows: DayRow[], tripDay: TripDay): DayRow[] {
  const directions = listHopQueries(rows, tripDay).map(({ cityId, from, to, time }) =>
    findDirections(
      guidesByCityId.get(cityId)?.network ?? null,
      from,
      to,
      time ? parseClockTime(time) : undefined,
    ),
  );
  let hopIndex = 0;
  return rows.map(row =>
    row.hop ? { ...row, hop: { ...row.hop, directions: getElement(directions, hopIndex++) } } : row,
  );
}

function drawDayMap(
  { writer, language, guidesByCityId }: Book,
  rows: DayRow[],
  { stop }: TripDay,
): void {
  const { cityId, ...content } = createDayContent(rows, stop.cityId, language);
  const guide = guidesByCityId.get(cityId);
  drawMap(writer, {
    ...content,
    backdrop: guide && createBackdrop(guide),
    language,
    height: MAP_HEIGHT,
  });
  writer.y += 12;
}

function drawEntryRow(book: Book, { entry, pinNumber }: DayRow, tripDay: TripDay): void {
  const { writer } = book;
  drawRow(
    writer,
    [
      { paragraphs: [[STYLES.strong, 'time' in entry && entry.time]] },
      { left: TEXT_LEFT, paragraphs: describeEntry(book, entry, tripDay) },
    ],
    top => drawRowPin(writer, pinNumber, top, PIN_LEFT),
  );
  writer.y += 6;
}

/** Leaves ruled lines to write on. */
function drawFreeDay({ writer, messages }: Book): void {
  writer.ensureSpace(STYLES.caption.lineHeight + NOTE_LINE_COUNT * NOTE_LINE_HEIGHT);
  drawParagraphs(writer, [STYLES.caption, messages.freeDay]);
  for (let index = 0; index < NOTE_LINE_COUNT; index++) {
    writer.y += NOTE_LINE_HEIGHT;
    writer.drawRule();
  }
}

export function createDaySection(book: Book, tripDay: TripDay): Section {
  const { day, date, segments } = tripDay;
  const rows = addDirections(book, buildDayRows(book.trip, tripDay), tripDay);
  const hasMap = rows.some(row => row.pinNumber);
  const cityNames = segments.map(({ stop }) => book.getCityName(stop.cityId));
  return {
    title: book.messages.day(day),
    subtitle: joinDetails([
      date && book.formatter.formatDateWithWeekday(date),
      cityNames.join(' → '),
    ]),
    minSpace: hasMap ? MIN_DAY_SPACE.withMap : MIN_DAY_SPACE.withoutMap,
    draw() {
      if (hasMap) {
        drawDayMap(book, rows, tripDay);
      }
      for (const row of rows) {
        if (row.hop?.directions) {
          drawDirections(book, row.hop.directions, TEXT_LEFT);
        }
        drawEntryRow(book, row, tripDay);
      }
      if (!rows.some(({ entry }) => entry.kind === 'item')) {
        drawFreeDay(book);
      }
    },
  };
}

export function drawUnscheduled(book: Book, items: ScheduleItem[]): void {
  for (const item of items) {
    drawTableRow(book.writer, [{ paragraphs: describeItem(book, item, null) }]);
  }
}
