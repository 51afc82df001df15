import { groupBy } from '@duru/core/collections';

import { listSpans } from '../../requests/places/find-names';
import type { Gazetteer } from '../../requests/places/gazetteer';
import { isHangul, isWordEnd, isWordStart } from '../../requests/places/word-boundaries';
import { countTypos, toPhoneticKey } from '../../requests/text/spelling';
import { FAMOUS_IMPORTANCE, type NameKey } from './name-keys';
import { isCommonWord } from './name-words';
import type { Subject } from './subject';

export interface SubjectMatch {
  subject: Subject;
  /** How many characters of the message its name covers. */
  length: number;
}

interface SubjectMention {
  start: number;
  end: number;
  matches: SubjectMatch[];
}

/** In letters or jamo. A shorter name must be spelt right, give or take similar jamo. */
const MIN_LENGTH_FOR_TYPO = { famousLatin: 5, famousHangul: 6, onRoute: 7, elsewhere: 9 };
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MAX_TYPO_WORD_COUNT = 3;
const MIN_DISTINCTIVE_SYLLABLES = 3;
/** A longer match wins if it covers this many more characters for each of its typos. */
const TYPO_PENALTY = 3;
const KOREAN_WORD_AFTER = /^(?:타워|공원|성당|박물관|미술관|근처|주변|추가|넣|빼|대신)/;
const KOREAN_WORD_BEFORE = /(?:일차|날|요일|내일|오늘)[에은는]?$/;
const MAX_CONTEXT_LENGTH = 3;
/** How much longer than a name its misspelling can be, with at most two typos. */
const LENGTH_DIFFERENCES = [-2, -1, 0, 1, 2];

/** Names by their exact key, and by the initial and the length of their phonetic key. */
function createNameIndex(subjects: Subject[]) {
  const entries = subjects.flatMap(subject => subject.keys.map(name => ({ subject, name })));
  const getShape = (phoneticKey: string, lengthDifference = 0) =>
    `${phoneticKey.charAt(0)}${phoneticKey.length + lengthDifference}`;
  const entriesByKey = groupBy(entries, ({ name }) => name.key);
  const entriesByShape = groupBy(entries, ({ name }) => getShape(name.phoneticKey));
  return {
    listExact: (key: string) => entriesByKey.get(key) ?? [],
    listSimilar: (phoneticKey: string) =>
      LENGTH_DIFFERENCES.map(
        difference => entriesByShape.get(getShape(phoneticKey, difference)) ?? [],
      ),
  };
}

type NameIndex = ReturnType<typeof createNameIndex>;

function isFamous({ place }: Subject): boolean {
  return (place?.importance ?? 0) >= FAMOUS_IMPORTANCE;
}

function getTypoAllowance(subject: Subject, { key, phoneticKey }: NameKey): number {
  const isLatin = !isHangul(key.charAt(0));
  if (!subject.isOnRoute) {
    return Number(phoneticKey.length >= MIN_LENGTH_FOR_TYPO.elsewhere);
  }
  if (isLatin && phoneticKey.length >= MIN_LENGTH_FOR_TWO_TYPOS) {
    return 2;
  }
  const famousLength = MIN_LENGTH_FOR_TYPO[isLatin ? 'famousLatin' : 'famousHangul'];
  return Number(
    phoneticKey.length >= (isFamous(subject) ? famousLength : MIN_LENGTH_FOR_TYPO.onRoute),
  );
}

/** Korean is often typed without spaces, so a long name that is spelt right needs no boundary. */
function listNameSpans(text: string, start: number, gazetteer: Gazetteer, index: NameIndex) {
  const isKorean = isHangul(text.charAt(start));
  const startsWord =
    isWordStart(text, start) ||
    (isKorean &&
      KOREAN_WORD_BEFORE.test(text.slice(Math.max(0, start - MAX_CONTEXT_LENGTH), start)));
  const spans = startsWord || isKorean ? listSpans(text, start) : [];
  const isCandidate = ({ key, wordCount }: (typeof spans)[number]) =>
    index.listExact(key).length > 0 ||
    (startsWord && wordCount <= MAX_TYPO_WORD_COUNT && !/\d/.test(key));
  return spans.filter(isCandidate).flatMap(({ key, end, wordCount }) => {
    const isWord = startsWord && (isWordEnd(text, end) || KOREAN_WORD_AFTER.test(text.slice(end)));
    const isLong = key.length >= MIN_DISTINCTIVE_SYLLABLES + wordCount - 1;
    if (!isWord && !(isKorean && isLong)) {
      return [];
    }
    const isCity = gazetteer.findExact(key)?.kind === 'city';
    const mayBeMisspelt =
      isWord && isLong && !text.slice(start, end).split(' ').every(isCommonWord) && !isCity;
    const phoneticKey = mayBeMisspelt ? toPhoneticKey(key) : null;
    return { key, wordCount, length: end - start, isCity, phoneticKey };
  });
}

type NameSpan = ReturnType<typeof listNameSpans>[number];

/** Null when `span` is not `name`, even allowing for typos. */
function countNameTypos(span: NameSpan, subject: Subject, name: NameKey): number | null {
  if (span.key === name.key) {
    // Paris is the city, and not short for another city's Café de Paris.
    return span.isCity && name.isPartial && !isFamous(subject) ? null : 0;
  }
  if (!span.phoneticKey || span.wordCount > name.wordCount) {
    return null;
  }
  const allowance = getTypoAllowance(subject, name);
  if (Math.abs(span.phoneticKey.length - name.phoneticKey.length) > allowance) {
    return null;
  }
  const typoCount = countTypos(span.phoneticKey, name.phoneticKey);
  return typoCount <= allowance ? typoCount : null;
}

/** Each subject's best match. A misspelt match counts only if no better one exists. */
function matchSubjects(spans: NameSpan[], index: NameIndex): SubjectMatch[] {
  const matches = new Map<Subject, SubjectMatch & { score: number }>();
  for (const span of spans) {
    const { length } = span;
    const groups = span.phoneticKey
      ? index.listSimilar(span.phoneticKey)
      : [index.listExact(span.key)];
    for (const entries of groups) {
      for (const { subject, name } of entries) {
        const typoCount = countNameTypos(span, subject, name);
        const score = length - TYPO_PENALTY * (typoCount ?? Infinity);
        if (typoCount !== null && score > (matches.get(subject)?.score ?? -Infinity)) {
          matches.set(subject, { subject, length, score });
        }
      }
    }
  }
  const bestScore = Math.max(...[...matches.values()].map(({ score }) => score));
  return [...matches.values()].filter(
    ({ length, score }) => score === length || score === bestScore,
  );
}

/** The places and items that the normalised `text` names, loosely or misspelt, from left to right. */
export function findSubjectMentions(
  text: string,
  subjects: Subject[],
  gazetteer: Gazetteer,
): SubjectMention[] {
  const index = createNameIndex(subjects);
  const mentions: SubjectMention[] = [];
  let start = 0;
  while (start < text.length) {
    const spans = listNameSpans(text, start, gazetteer, index);
    const matches = spans.length > 0 ? matchSubjects(spans, index) : [];
    const end = start + Math.max(1, ...matches.map(({ length }) => length));
    if (matches.length > 0) {
      mentions.push({ start, end, matches });
    }
    start = end;
  }
  return mentions;
}
