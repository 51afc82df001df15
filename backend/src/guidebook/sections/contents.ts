import { joinDetails } from '@duru/core/text/join-details';

import type { Book } from '../book';
import type { PageWriter } from '../layout/page-writer';
import { drawParagraphs, drawRow } from '../layout/rows';
import { CONTENT_WIDTH, PAGE, STYLES } from '../layout/theme';

export interface Section {
  title: string;
  subtitle?: string;
  /** Makes it a subsection, which stays on the current page when this much height is left. */
  minSpace?: number;
  draw: () => void;
}

type SectionHeading = Omit<Section, 'draw'>;

const PAGE_NUMBER_WIDTH = 30;

function isChapter(section: SectionHeading): boolean {
  return section.minSpace === undefined;
}

function getEntryText(section: SectionHeading): string {
  return joinDetails([section.title, !isChapter(section) && section.subtitle]);
}

function drawHeading(writer: PageWriter, section: SectionHeading, destination: string): void {
  writer.footerText = getEntryText(section);
  if (section.minSpace === undefined) {
    writer.addPage();
  } else {
    writer.y += 24;
    writer.ensureSpace(section.minSpace);
  }
  writer.document.addNamedDestination(destination, 'XYZ', 0, writer.y - PAGE.top, 0);
  drawParagraphs(
    writer,
    [isChapter(section) ? STYLES.title : STYLES.heading, section.title],
    [STYLES.label, section.subtitle],
  );
  writer.y += 8;
}

/** Returns a function that fills in the entry's page number, which is known only later. */
function drawEntry(writer: PageWriter, section: Section, destination: string) {
  const style = isChapter(section) ? STYLES.strong : STYLES.body;
  if (isChapter(section)) {
    writer.y += 5;
    writer.ensureSpace(3 * style.lineHeight);
    writer.drawRule();
    writer.y += 5;
  }
  const text = getEntryText(section);
  let entryTop = 0;
  drawRow(
    writer,
    [{ left: isChapter(section) ? 0 : 12, right: PAGE_NUMBER_WIDTH, paragraphs: [[style, text]] }],
    (top, height) => {
      entryTop = top;
      writer.document.goTo(PAGE.margin, top, CONTENT_WIDTH, height, destination);
    },
  );
  const entryPageIndex = writer.pageNumber - 1;
  return (pageNumber: number) => {
    writer.document.switchToPage(entryPageIndex);
    writer.drawText(String(pageNumber), style, PAGE.margin + CONTENT_WIDTH, entryTop, 'end');
    writer.document.switchToPage(pageNumber - 1);
  };
}

/** Draws the linked contents, and then each section with its heading and outline item. */
export function drawWithContents({ writer, messages }: Book, sections: Section[]): void {
  drawHeading(writer, { title: messages.contents }, 'contents');
  const entries = sections.map((section, index) => {
    const destination = `section-${index}`;
    return { section, destination, fillPageNumber: drawEntry(writer, section, destination) };
  });

  const { outline } = writer.document;
  let chapterOutline = outline;
  for (const { section, destination, fillPageNumber } of entries) {
    drawHeading(writer, section, destination);
    fillPageNumber(writer.pageNumber);
    if (isChapter(section)) {
      chapterOutline = outline.addItem(section.title);
    } else {
      chapterOutline.addItem(getEntryText(section));
    }
    section.draw();
  }
}
