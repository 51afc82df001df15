import { findNames } from '../../requests/places/find-names';
import type { Gazetteer } from '../../requests/places/gazetteer';
import { rejectHomonyms } from '../../requests/places/mentions';
import { normalizeRequest } from '../../requests/text/normalize-request';
import { replaceNumberWords } from '../../requests/text/number-words';
import { regex, splitList } from '../../requests/text/patterns';
import { correctKeywords } from '../../requests/text/spelling';
import { findSubjectMentions } from '../subjects/find-subjects';
import { isCommonWord } from '../subjects/name-words';
import type { Subject } from '../subjects/subject';
import { ORDINAL, parseOrdinalIndex } from './ordinals';
import { tagDayNames, tagDayNumbers } from './tag-days';
import { tagTimes } from './tag-times';
import { TaggedText } from './tagged-text';

const KEYWORDS = splitList(`remove, delete, cancel, replace, switch, instead, schedule, itinerary,
  replan, lighter, relaxed, fuller, indoors, indoor, children, walking, earlier, restaurant,
  restaurants, shopping, nearby, around, night, nights, eurail, ticket, tickets, reserve, opening,
  hours, directions, tomorrow, monday, tuesday, wednesday, thursday, friday, saturday, sunday,
  morning, afternoon, evening, dinner, coffee, budget, friendly, another, second, start`);

/** Real words that are one typo away from a keyword. */
const KEYWORD_LOOKALIKES = new Set(
  splitList(`remote, waking, waling, house, smart, stars, starts, stare, replay, diner, scheduled,
    reserved, removed, direction, relaxes, moaning, stopping, shipping, nearly, related, filler, ticked`),
);

const SPELLING_VARIANTS: [RegExp, string][] = [
  [/\bt+om+or+ow\b/g, 'tomorrow'],
  [/\b(?:paln|pln|plna|plann)\b/g, 'plan'],
  [/\b(?:ad|addd)\b/g, 'add'],
  [/\b(?:mvoe|moev|mov)\b/g, 'move'],
  [/\b(?:neer|naer)\b/g, 'near'],
  [/\b(?:opne|oepn)\b/g, 'open'],
  [/뺴|뻬(?=[줘주고자])/g, '빼'],
  [/너어|넣오|너(?= ?줘)/g, '넣어'],
  [/[옴욺]겨/g, '옮겨'],
  [/바[까꺼꽈](?= ?[줘주조])/g, '바꿔'],
];

/** Chat shorthand in bare consonants, which normalisation would drop. */
const SHORTHAND: [RegExp, string][] = [
  [/ㄱㅅ/g, '감사'],
  [/ㄴㄴ/g, '노노'],
  [/ㅇㅇ|ㅇㅋ/g, '응'],
  [/ㅊㅊ/g, '추천'],
  [/ㄱㄱ/g, '가자'],
  [/ㅎㅇ/g, '하이'],
];

/** After these verbs, a name that is also a word, such as Nice or Split, is the city. */
const CITY_VERB_BEFORE = /\b(?:add|remove|drop|plan|replan|extend|shorten|with|after|before) $/;
const CITY_END_AFTER = /^(?:$| ?[^a-z ]| (?:for|to|after|before|and|by|from|too|please|instead)\b)/;

interface Vocabulary {
  gazetteer: Gazetteer;
  subjects: Subject[];
  /** The places of the last list shown. */
  listedSubjects: Subject[];
  /** A date without a year is the first such date from this one on. */
  minDate: string;
}

function replaceVariants(text: string, variants: [RegExp, string][]): string {
  return variants.reduce((result, [variant, word]) => result.replace(variant, word), text);
}

function tagCities(message: TaggedText, gazetteer: Gazetteer): void {
  const { text } = message;
  const names = findNames(text, gazetteer);
  const mentionStarts = new Set(rejectHomonyms(text, names).map(({ start }) => start));
  message.tagSpans(
    names
      .filter(({ destination }) => destination.kind === 'city')
      // A common word with a particle, such as 오늘로, is not a misspelt city.
      .filter(({ key }) => gazetteer.findExact(key) ?? ![key, key.slice(0, -1)].some(isCommonWord))
      .filter(
        ({ start, end }) =>
          mentionStarts.has(start) ||
          (CITY_VERB_BEFORE.test(text.slice(0, start)) && CITY_END_AFTER.test(text.slice(end))),
      )
      .map(name => ({ ...name, entity: { symbol: 'C', cityId: name.destination.id } })),
  );
}

function tagListPositions(message: TaggedText, listedSubjects: Subject[]): void {
  message.tagMatches(
    regex`(?<![a-z가-힣])(${ORDINAL}|\d(?=번))(?: (?:1|place|option)\b| ?번째?(?! ?[날째])(?: ?(?:거|곳|집|데))?| (?:거|곳))`,
    ([ordinal]) => {
      const subject = listedSubjects.at(parseOrdinalIndex(ordinal));
      return subject ? [{ symbol: 'P', matches: [{ subject, length: 0 }] }] : [];
    },
  );
}

/** Finds the places, cities, days and times of a message. */
export function tagMessage(text: string, vocabulary: Vocabulary): TaggedText {
  const message = new TaggedText(
    normalizeRequest(replaceVariants(text, SHORTHAND).replaceAll('\n', '; ')),
  );
  // Places come first, because their names contain city names, numbers and weekdays.
  message.tagSpans(
    findSubjectMentions(message.text, vocabulary.subjects, vocabulary.gazetteer).map(
      ({ matches, ...span }) => ({
        ...span,
        entity: { symbol: 'P', matches },
      }),
    ),
  );
  message.text = replaceVariants(
    correctKeywords(message.text, KEYWORDS, KEYWORD_LOOKALIKES),
    SPELLING_VARIANTS,
  );
  tagCities(message, vocabulary.gazetteer);
  message.text = replaceNumberWords(message.text);
  tagListPositions(message, vocabulary.listedSubjects);
  tagDayNumbers(message);
  tagTimes(message);
  tagDayNames(message, vocabulary.minDate);
  return message;
}
