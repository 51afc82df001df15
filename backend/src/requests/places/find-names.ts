import { toGlobal } from '../text/patterns';
import { CONSUMED_MARK } from '../text/scanner';
import { expandAbbreviation } from './abbreviations';
import type { Destination } from './destinations';
import type { Gazetteer } from './gazetteer';
import { FALSE_NAME } from './homonyms';
import { isHangul, isNameJoint, isWordEnd, isWordStart } from './word-boundaries';

interface Span {
  /** The text of the span, without spaces and punctuation. */
  key: string;
  wordCount: number;
  start: number;
  end: number;
}

export interface NameMatch extends Span {
  destination: Destination;
}

const MAX_KEY_LENGTH = 30;
const MAX_TYPO_WORD_COUNT = 2;
/** A Hangul name this long is not part of an ordinary word by chance. */
const MIN_DISTINCTIVE_SYLLABLES = 3;
/** Shorter names must not be split out of a word: `parisrome` is two names and `barbados` is not. */
const MIN_JOINED_LENGTH = { latin: 4, hangul: 2 };

/** The spans from `start` that could be a name, longest first. */
export function listSpans(text: string, start: number): Span[] {
  const spans: Span[] = [];
  let key = '';
  let wordCount = 1;
  for (let index = start; index < text.length && key.length < MAX_KEY_LENGTH; index++) {
    const character = text.charAt(index);
    if (/[a-z0-9가-힣]/.test(character)) {
      key += character;
      spans.push({ key, wordCount, start, end: index + 1 });
    } else if (key === '' || !" -.'&".includes(character)) {
      break;
    } else if (character === ' ') {
      wordCount++;
    }
  }
  return spans.reverse();
}

/** Vienna is the only one-syllable name that is common enough, as in `프라하빈부다페스트`. */
function canJoin({ key }: Span): boolean {
  return (
    key === '빈' || key.length >= MIN_JOINED_LENGTH[isHangul(key.charAt(0)) ? 'hangul' : 'latin']
  );
}

function isFollowedByName(text: string, span: Span, gazetteer: Gazetteer): boolean {
  return [0, 1, 2]
    .filter(gapLength => isNameJoint(text.slice(span.end, span.end + gapLength)))
    .flatMap(gapLength => listSpans(text, span.end + gapLength))
    .some(next => canJoin(span) && canJoin(next) && gazetteer.findExact(next.key, next.wordCount));
}

function matchExactName(
  text: string,
  spans: Span[],
  isAtBoundary: boolean,
  gazetteer: Gazetteer,
): NameMatch[] {
  for (const span of spans) {
    const destination = gazetteer.findExact(span.key, span.wordCount);
    if (!destination) {
      continue;
    }
    const isHangulWord = isHangul(span.key.charAt(0)) && span.wordCount === 1;
    const isDistinctive =
      isHangulWord &&
      (span.key.length >= MIN_DISTINCTIVE_SYLLABLES ||
        ['country', 'europe'].includes(destination.kind));
    const canEnd =
      isWordEnd(text, span.end) ||
      (isHangulWord && destination.isTopCity && span.key.length > 1) ||
      isFollowedByName(text, span, gazetteer);
    if (isDistinctive || (isAtBoundary && canEnd)) {
      return [{ ...span, destination }];
    }
  }
  return [];
}

/** An abbreviation gives one match for each of its countries. */
function matchInexactName(text: string, spans: Span[], gazetteer: Gazetteer): NameMatch[] {
  const words = spans
    .filter(span => span.wordCount <= MAX_TYPO_WORD_COUNT && isWordEnd(text, span.end))
    .filter(span => !/\d/.test(span.key));
  for (const span of words.filter(word => word.wordCount === 1)) {
    const countries = expandAbbreviation(span.key).flatMap(name => gazetteer.findExact(name) ?? []);
    if (countries.length > 0) {
      return countries.map(destination => ({ ...span, destination }));
    }
  }
  // Shortest first, so that a typo's allowance is not spent on a particle or the next word.
  for (const span of words.toReversed()) {
    const destination = gazetteer.findMisspelt(span.key, span.wordCount);
    if (destination) {
      return [{ ...span, destination }];
    }
  }
  return [];
}

/** Every place name in the normalised `request`, from left to right, homonyms included. */
export function findNames(request: string, gazetteer: Gazetteer): NameMatch[] {
  const text = request.replace(toGlobal(FALSE_NAME), phrase => CONSUMED_MARK.repeat(phrase.length));
  const matches: NameMatch[] = [];
  let index = 0;
  while (index < text.length) {
    const previous = matches.at(-1);
    const isAtBoundary =
      isWordStart(text, index) || (!!previous && isNameJoint(text.slice(previous.end, index)));
    const spans = isAtBoundary || isHangul(text.charAt(index)) ? listSpans(text, index) : [];
    let found = matchExactName(text, spans, isAtBoundary, gazetteer);
    if (found.length === 0 && isAtBoundary) {
      found = matchInexactName(text, spans, gazetteer);
    }
    matches.push(...found);
    index = found[0]?.end ?? index + 1;
  }
  return matches;
}
