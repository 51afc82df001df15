import { splitList } from './patterns';
import { correctKeywords } from './spelling';

const KEYWORDS = splitList(`honeymoon, backpacking, backpack, family, friends, parents, people,
  adults, nights, night, weeks, fortnight, budget, christmas, summer, winter, autumn, january,
  february, april, august, september, october, november, december, eastern, western, northern,
  southern, central`);
/** Real words that are one typo away from a keyword. */
const KEYWORD_LOOKALIKES = new Set(
  splitList(
    'easter, friend, parent, patents, adult, weeds, winner, winker, simmer, nighty, fiends',
  ),
);

export function correctRequestKeywords(text: string): string {
  return correctKeywords(text, KEYWORDS, KEYWORD_LOOKALIKES);
}
