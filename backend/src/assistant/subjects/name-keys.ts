import type { City } from '@duru/core/catalogue/city';
import type { Place } from '@duru/core/catalogue/place';
import { foldText } from '@duru/core/text/normalize';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import { LRUCache } from 'lru-cache';

import { isHangul } from '../../requests/places/word-boundaries';
import { splitList } from '../../requests/text/patterns';
import { toPhoneticKey } from '../../requests/text/spelling';
import { GENERIC_WORDS, isCommonWord } from './name-words';
import { NICKNAMES_BY_PLACE_ID } from './nicknames';

/** One way to name a subject. */
export interface NameKey {
  /** Without spaces and punctuation. */
  key: string;
  phoneticKey: string;
  wordCount: number;
  /** True for a run of words within a name, such as "sagrada". */
  isPartial: boolean;
}

export const FAMOUS_IMPORTANCE = 4;
const MIN_KEY_LENGTH = { latin: 4, hangul: 2 };
const MAX_RUN_WORD_COUNT = 3;
const MAX_TITLE_WORD_COUNT = 6;
/** Before 탑 or a particle, which a name such as 에펠탑 or 포로 로마노와 … is also written without. */
const ATTACHED_WORD = /(?<=[가-힣]{2})(?=탑$|[와과] )/;
const keysByPlaceId = new LRUCache<string, NameKey[]>({ max: 2000 });

function splitWords(name: string): string[] {
  return (
    foldText(name)
      .replace(ATTACHED_WORD, ' ')
      .match(/[a-z0-9가-힣]+/g) ?? []
  );
}

function isDistinctive(words: string[], cityWords: string[]): boolean {
  const key = words.join('');
  return (
    key.length >= MIN_KEY_LENGTH[isHangul(key.charAt(0)) ? 'hangul' : 'latin'] &&
    words.some(word => !isCommonWord(word) && !cityWords.includes(word) && !/^\d/.test(word))
  );
}

function listRuns(words: string[], cityWords: string[]): string[][] {
  return words
    .map((_, start) => words.slice(start, start + MAX_RUN_WORD_COUNT))
    .flatMap(longestRun => longestRun.map((_, index) => longestRun.slice(0, index + 1)))
    .filter(run => isDistinctive(run, cityWords));
}

function createKeys(wholeNames: string[][], partialNames: string[][]): NameKey[] {
  const keys = new Map<string, NameKey>();
  for (const words of [...partialNames, ...wholeNames]) {
    const key = words.join('');
    const isPartial = !wholeNames.includes(words);
    keys.set(key, { key, phoneticKey: toPhoneticKey(key), wordCount: words.length, isPartial });
  }
  return [...keys.values()].filter(({ key }) => key.length >= MIN_KEY_LENGTH.hangul);
}

function createPlaceKeys(place: Place, city: City): NameKey[] {
  const isFamous = place.importance >= FAMOUS_IMPORTANCE;
  // A city's aliases include its most famous sights, which must keep their own names.
  const cityAliases = isFamous ? [] : city.aliases;
  const cityWords = [city.name, city.nameKo, ...cityAliases].flatMap(splitWords);
  const names = [place.name, place.nameKo].map(splitWords);
  const shortNames = names
    .map(words => words.filter(word => !GENERIC_WORDS.has(word)))
    .filter(words => isDistinctive(words, cityWords));
  // Italians, and Koreans in Italy, call any cathedral the Duomo.
  const isDuomo = city.country === 'IT' && /cathedral|duomo/i.test(place.name);
  return createKeys(
    [
      ...names.filter(words => words.length > 1 || isDistinctive(words, cityWords)),
      ...shortNames,
      ...splitList(NICKNAMES_BY_PLACE_ID[place.id] ?? '').map(splitWords),
    ],
    [
      // Two syllables of a lesser-known name are too often an ordinary word.
      ...names
        .flatMap(words => listRuns(words, cityWords))
        .filter(run => isFamous || run.join('').length > MIN_KEY_LENGTH.hangul),
      ...(isDuomo ? [['duomo'], ['두오모']] : []),
    ],
  );
}

export function listPlaceKeys(place: Place, city: City): NameKey[] {
  const keys = keysByPlaceId.get(place.id) ?? createPlaceKeys(place, city);
  keysByPlaceId.set(place.id, keys);
  return keys;
}

export function listItemKeys({ title, titleKo }: ScheduleItem, cities: City[]): NameKey[] {
  const cityWords = splitWords(cities.map(({ name, nameKo }) => `${name} ${nameKo}`).join(' '));
  const names = (titleKo ? [title, titleKo] : [title]).map(splitWords);
  return createKeys(
    names,
    names.flatMap(words => listRuns(words.slice(0, MAX_TITLE_WORD_COUNT), cityWords)),
  );
}
