import type { Country } from '@duru/core/catalogue/country';
import { joinDetails } from '@duru/core/text/join-details';

import type { Book } from '../book';
import { drawParagraphs, drawRow, drawSubheading } from '../layout/rows';
import { STYLES } from '../layout/theme';

const LABEL_WIDTH = 80;
const COUNTRY_SPACE = 150;

function listFacts(
  { messages, selectText }: Book,
  country: Country,
): [label: string, value: string][] {
  const { facts } = messages;
  return [
    [facts.emergency, country.emergencyNumber],
    [facts.currency, country.currency],
    [facts.plugs, country.plugTypes.join(', ')],
    [facts.tapWater, country.tapWater ? facts.drinkable : facts.notDrinkable],
    [facts.tipping, selectText(country.tipping, country.tippingKo)],
    [facts.hello, joinDetails([country.hello, selectText(null, country.helloKo)])],
    [facts.thanks, joinDetails([country.thanks, selectText(null, country.thanksKo)])],
  ];
}

export function drawPracticalFacts(book: Book): void {
  const { writer, messages, formatter } = book;
  drawParagraphs(writer, [STYLES.lead, messages.consularHelp]);
  for (const country of book.countries) {
    const area = country.schengen ? messages.facts.schengen : messages.facts.notSchengen;
    drawSubheading(writer, joinDetails([book.getName(country), area]), COUNTRY_SPACE);
    writer.y += 4;
    for (const [label, value] of listFacts(book, country)) {
      drawRow(writer, [
        { paragraphs: [[{ ...STYLES.body, weight: 'Bold' }, label]] },
        { left: LABEL_WIDTH, paragraphs: [[STYLES.body, value]] },
      ]);
    }
  }
  writer.y += 14;
  drawParagraphs(writer, [
    STYLES.caption,
    messages.colophon(formatter.formatDateWithYear(book.generatedDate)),
  ]);
}
