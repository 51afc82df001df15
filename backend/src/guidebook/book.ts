import { getFormatter } from '@duru/core/format/formatter';
import { getLocalizedName } from '@duru/core/language';

import type { CityGuide, GuidebookInput } from './guidebook-input';
import { PageWriter } from './layout/page-writer';
import { MESSAGES } from './messages';

/** What every section draws with: the input, its language's texts and formats, and the pages. */
export function createBook(input: GuidebookInput) {
  const { language, guidesByCityId } = input;
  const getName = (record: { name: string; nameKo: string }) => getLocalizedName(record, language);
  function getGuide(cityId: string): CityGuide {
    const guide = guidesByCityId.get(cityId);
    if (!guide) {
      throw new RangeError(`guidesByCityId has no entry for cityId ${cityId}`);
    }
    return guide;
  }
  return {
    ...input,
    writer: new PageWriter(input.trip.title, language),
    messages: MESSAGES[language],
    formatter: getFormatter(language),
    getGuide,
    getName,
    getCityName: (cityId: string) => getName(getGuide(cityId).city),
    selectText: <Text>(english: Text, korean: Text) => (language === 'ko' ? korean : english),
  };
}

export type Book = ReturnType<typeof createBook>;
