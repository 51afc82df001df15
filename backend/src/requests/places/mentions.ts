import { MONTH_NAME } from '../dates/month-names';
import { regex } from '../text/patterns';
import { isWithin, type Destination } from './destinations';
import { findNames, type NameMatch } from './find-names';
import type { Gazetteer } from './gazetteer';
import { AMBIGUOUS_NAMES, TRAVEL_WORD_NAMES } from './homonyms';
import { SHARED_LANDMARKS } from './landmarks';

export interface Mention extends NameMatch {
  /** The text since the previous mention. */
  before: string;
  /** The text up to the next mention. */
  after: string;
}

const LIST_GAP = /^(?:[ ,/&+·→~-]|\b(?:and|or|then|to)\b|이?랑|하고|이?나|[와과])*$/;
const LOCATIVE_BEFORE =
  /\b(?:in|into|to|from|via|visit|visiting|around|near|out of|skip|except|(?:arriv|depart|start|end|finish)(?:e|ing)?) $/;
const LOCATIVE_AFTER = /^ ?(?:\d+ ?(?:박|nights?\b)|에서|(?:인|아웃)(?![가-힣]))/;
const ENGLISH_NAME_BEFORE = regex`(?:^|[^a-z ]|${LOCATIVE_BEFORE}
  |\b(?:and|or|then|plus|no|not|without|including|also|only|just|see|nights?|days?|weeks?|solo
    |honeymoon|trip|summer|spring|autumn|winter|${MONTH_NAME})) ?$`;
const ENGLISH_NAME_AFTER = regex`^ ?(?:$|[^a-z ]
  |(?:and|or|then|plus|to|for|in|out|with|on|over|during|from|by|at|this|next|only|please|but|as
    |would|is|too|first|last|before|after|around|about|just|old town
    |early|mid|late|solo|alone|honeymoon|carnival|one|two|three|four|five|six|seven|ten|a week
    |${MONTH_NAME})\b)`;
const COMPASS_WORD = /[남북]부|(?<=\bthe )(?:south|north)\b(?! of)/g;

function addContext(text: string, matches: readonly NameMatch[]): Mention[] {
  return matches.map((match, index) => ({
    ...match,
    before: text.slice(matches[index - 1]?.end ?? 0, match.start),
    after: text.slice(match.end, matches[index + 1]?.start),
  }));
}

/** The mentions directly before and after `mentions[index]` in a list, each with its separator. */
function listNeighbours(mentions: readonly Mention[], index: number) {
  const previous = mentions[index - 1];
  const next = mentions[index + 1];
  return [
    ...(previous ? [{ ...previous.destination, gap: previous.after }] : []),
    ...(next ? [{ ...next.destination, gap: next.before }] : []),
  ].filter(({ gap }) => LIST_GAP.test(gap));
}

function isUsedAsName(mention: Mention, index: number, mentions: readonly Mention[]): boolean {
  const { key, before, after, destination } = mention;
  if (!AMBIGUOUS_NAMES.has(key) && !TRAVEL_WORD_NAMES.has(key)) {
    return true;
  }
  const isEnglish = /[a-z]/.test(key);
  if (isEnglish && !(ENGLISH_NAME_BEFORE.test(before) && ENGLISH_NAME_AFTER.test(after))) {
    return false;
  }
  const sharesCountry = (other: Destination) => other.countries[0] === destination.countries[0];
  const neighbours = listNeighbours(mentions, index);
  const others = mentions.filter(other => other !== mention).map(other => other.destination);
  if (TRAVEL_WORD_NAMES.has(key)) {
    const cities = neighbours.filter(other => other.kind === 'city' && sharesCountry(other));
    return (
      LOCATIVE_BEFORE.test(before) || cities.length > 1 || cities.some(({ gap }) => gap.trim())
    );
  }
  if (LOCATIVE_BEFORE.test(before) || LOCATIVE_AFTER.test(after) || others.some(sharesCountry)) {
    return true;
  }
  if (key.length === 1) {
    return false;
  }
  return (
    others.length === 0 ||
    neighbours.some(({ kind, gap }) => kind === destination.kind || gap.trim() !== '')
  );
}

/** A landmark stands for its city, unless the city is named too. */
function resolveLandmarks(matches: NameMatch[]): NameMatch[] {
  const cities = matches.map(match => match.destination).filter(({ kind }) => kind === 'city');
  return matches.flatMap(match => {
    const { key, destination } = match;
    if (destination.kind !== 'landmark') {
      return match;
    }
    const isElsewhere =
      SHARED_LANDMARKS.has(key) &&
      (cities.length > 0 ||
        matches.some(
          other =>
            other.destination.kind === 'country' && !isWithin(destination, other.destination),
        ));
    if (isElsewhere || cities.some(({ id }) => id === destination.id)) {
      return [];
    }
    const city: Destination = { ...destination, kind: 'city' };
    cities.push(city);
    return { ...match, destination: city };
  });
}

/** The 남부 of `이탈리아 12일 남부 위주` is an area of the country named last. */
function findCompassAreas(text: string, names: NameMatch[], gazetteer: Gazetteer): NameMatch[] {
  return [...text.matchAll(COMPASS_WORD)].flatMap(({ 0: key, index: start }) => {
    const country = names.findLast(
      name => name.destination.kind === 'country' && name.end <= start,
    );
    if (!country || names.some(name => name.start <= start && start < name.end)) {
      return [];
    }
    const destination =
      gazetteer.findExact(country.key + key) ?? gazetteer.findExact(key + country.key);
    return destination?.kind === 'area'
      ? { key, wordCount: 1, start, end: start + key.length, destination }
      : [];
  });
}

/** Leaves out the homonyms among `names` that `text` uses as ordinary words. */
export function rejectHomonyms(text: string, names: readonly NameMatch[]): NameMatch[] {
  return addContext(text, names).filter(isUsedAsName);
}

/** The destinations that the normalised `text` names, from left to right. */
export function findMentions(text: string, gazetteer: Gazetteer): Mention[] {
  const names = resolveLandmarks(rejectHomonyms(text, findNames(text, gazetteer)));
  const matches = [...names, ...findCompassAreas(text, names, gazetteer)];
  return addContext(
    text,
    matches.sort((first, second) => first.start - second.start),
  );
}
