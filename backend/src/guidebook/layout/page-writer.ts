import { buffer } from 'node:stream/consumers';

import type { Language } from '@duru/core/language';
import PDFDocument from 'pdfkit';

import { getFontPath, toDrawableText } from './fonts';
import { COLORS, FONT_WEIGHTS, PAGE, STYLES, type TextStyle } from './theme';
import { wrapText } from './wrap-text';

export const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
export type TextAnchor = keyof typeof ANCHOR_FRACTIONS;

const FOOTER_Y = PAGE.bottom + 12;
const RIGHT_EDGE = PAGE.width - PAGE.margin;

/** A pdfkit document with a vertical cursor, page breaks and footers. */
export class PageWriter {
  readonly document: PDFKit.PDFDocument;
  y: number = PAGE.top;
  /** The cover is page 1, so printed numbers match a viewer's. */
  pageNumber = 1;
  footerText = '';

  constructor(title: string, language: Language) {
    this.document = new PDFDocument({
      size: [PAGE.width, PAGE.height],
      margin: 0,
      bufferPages: true,
      pdfVersion: '1.7',
      lang: language,
      displayTitle: true,
      info: { Title: title, Creator: 'Duru' },
    });
    for (const weight of FONT_WEIGHTS) {
      this.document.registerFont(weight, getFontPath(weight));
    }
  }

  addPage(): void {
    this.document.addPage();
    this.pageNumber++;
    this.y = PAGE.top;
    this.drawText(this.footerText, STYLES.caption, PAGE.margin, FOOTER_Y);
    this.drawText(String(this.pageNumber), STYLES.strongCaption, RIGHT_EDGE, FOOTER_Y, 'end');
  }

  ensureSpace(height: number): void {
    if (this.y + height > PAGE.bottom) {
      this.addPage();
    }
  }

  measureText(text: string, { weight, size }: TextStyle): number {
    return this.document.font(weight).fontSize(size).widthOfString(text);
  }

  wrapText(text: string, style: TextStyle, width: number): string[] {
    return wrapText(toDrawableText(text), width, piece => this.measureText(piece, style));
  }

  /** Draws one line of drawable text, whose line box starts at `top`. The cursor stays put. */
  drawText(
    text: string,
    style: TextStyle,
    x: number,
    top: number,
    anchor: TextAnchor = 'start',
  ): void {
    const left = x - this.measureText(text, style) * ANCHOR_FRACTIONS[anchor];
    this.document
      .fillColor(style.color)
      .text(text, left, top + style.lineHeight / 2, { lineBreak: false, baseline: 'middle' });
  }

  /** A disc centred on `x` and `y`, with `badge` inside it. */
  drawPin(badge: string, x: number, y: number, radius: number, color: string = COLORS.ink): void {
    this.document
      .circle(x, y, radius)
      .lineWidth(radius / 7)
      .fillAndStroke(color, COLORS.paper);
    const size = radius * (badge.length > 2 ? 0.8 : 1.1);
    const style = { ...STYLES.strong, size, lineHeight: 0, color: COLORS.paper };
    this.drawText(badge, style, x, y, 'middle');
  }

  drawRule(color: string = COLORS.rule, thickness = 0.5): void {
    this.document
      .moveTo(PAGE.margin, this.y)
      .lineTo(RIGHT_EDGE, this.y)
      .lineWidth(thickness)
      .stroke(color);
  }

  finishDocument(): Promise<Uint8Array> {
    this.document.end();
    return buffer(this.document);
  }
}
