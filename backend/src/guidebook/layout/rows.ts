import { sumBy } from '@duru/core/collections';

import type { PageWriter, TextAnchor } from './page-writer';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES, type TextStyle } from './theme';

/** A paragraph without text takes no space. */
export type Paragraph = [style: TextStyle, text: string | false | null | undefined];

interface Cell {
  /** The distances from the left and right margins. */
  left?: number;
  right?: number;
  anchor?: Exclude<TextAnchor, 'middle'>;
  paragraphs: Paragraph[];
}

/** A row up to this height moves to the next page whole; a taller one breaks between lines. */
const MAX_UNBROKEN_HEIGHT = 120;
const ROW_PADDING = 5;
const SUBHEADING_SPACE = 84;
const PIN_RADIUS = 7.5;

function layOutCell(writer: PageWriter, { left = 0, right = 0, anchor, paragraphs }: Cell) {
  const width = CONTENT_WIDTH - left - right;
  const lines = paragraphs.flatMap(([style, paragraph]) =>
    paragraph ? writer.wrapText(paragraph, style, width).map(text => ({ text, style })) : [],
  );
  const x = PAGE.margin + left + (anchor === 'end' ? width : 0);
  return { x, anchor, lines, height: sumBy(lines, line => line.style.lineHeight) };
}

/** Draws `cells` side by side at the cursor. `drawMark` gets the row's top and its height. */
export function drawRow(
  writer: PageWriter,
  cells: Cell[],
  drawMark?: (top: number, height: number) => void,
): void {
  // The tallest cell is drawn last, since only it may run on to the next page.
  const columns = cells
    .map(cell => layOutCell(writer, cell))
    .sort((first, second) => first.height - second.height);
  const height = columns.at(-1)?.height ?? 0;
  writer.ensureSpace(Math.min(height, MAX_UNBROKEN_HEIGHT));
  const top = writer.y;
  drawMark?.(top, height);
  for (const { x, anchor, lines } of columns) {
    writer.y = top;
    for (const { text, style } of lines) {
      writer.ensureSpace(style.lineHeight);
      writer.drawText(text, style, x, writer.y, anchor);
      writer.y += style.lineHeight;
    }
  }
}

export function drawParagraphs(writer: PageWriter, ...paragraphs: Paragraph[]): void {
  drawRow(writer, [{ paragraphs }]);
}

/** A numbered pin or else a ring, level with the first line of the row that starts at `top`. */
export function drawRowPin(
  writer: PageWriter,
  pinNumber: number | null,
  top: number,
  left = 0,
): void {
  const x = PAGE.margin + left + PIN_RADIUS;
  const y = top + STYLES.strong.lineHeight / 2;
  if (pinNumber) {
    writer.drawPin(String(pinNumber), x, y, PIN_RADIUS);
  } else {
    writer.document.circle(x, y, 3).lineWidth(1.5).stroke(COLORS.accent);
  }
}

/** A padded row with a rule under it. */
export function drawTableRow(writer: PageWriter, cells: Cell[], pinNumber?: number): void {
  writer.y += ROW_PADDING;
  drawRow(writer, cells, pinNumber ? top => drawRowPin(writer, pinNumber, top) : undefined);
  writer.y += ROW_PADDING;
  writer.drawRule();
}

/** `minSpace` keeps the subheading on one page with what follows it. */
export function drawSubheading(
  writer: PageWriter,
  text: string,
  minSpace = SUBHEADING_SPACE,
): void {
  writer.y += 14;
  writer.ensureSpace(minSpace);
  drawParagraphs(writer, [STYLES.subheading, text]);
  writer.y += 2;
  writer.drawRule(COLORS.ink, 0.8);
}
