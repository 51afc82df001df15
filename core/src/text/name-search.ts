import { disassemble, getChoseong } from 'es-hangul';

import { foldText } from './normalize';

const SEPARATORS = /[\s'’.,·()&/-]/g;
const ONLY_CONSONANTS = /^[ㄱ-ㅎ]+$/;

/** Splits syllables into letters, so that 팔, typed on the way to 파리, already matches it. */
function toSpelling(text: string): string {
  return disassemble(foldText(text).replace(SEPARATORS, ''));
}

function toInitials(text: string): string {
  return getChoseong(text).replace(SEPARATORS, '');
}

function buildIndex<T>(records: readonly T[], getNames: (record: T) => readonly string[]) {
  return records.map(record => {
    const names = getNames(record);
    return { record, spellings: names.map(toSpelling), initials: names.map(toInitials) };
  });
}

/**
 * Returns a search over names in English or Korean, or by initial consonants (ㅍㄹ finds 파리).
 * Whole names rank first, then prefixes, then substrings; ties keep the order of `records`.
 * An empty query matches every record. The index is built by the first search.
 */
export function createNameSearch<T>(
  records: readonly T[],
  getNames: (record: T) => readonly string[],
): (query: string) => readonly T[] {
  let index: ReturnType<typeof buildIndex<T>> | undefined;
  return query => {
    const pattern = toSpelling(query);
    if (pattern === '') {
      return records;
    }
    index ??= buildIndex(records, getNames);
    const field = ONLY_CONSONANTS.test(pattern) ? 'initials' : 'spellings';
    const computeScore = (keys: string[]) =>
      Number(keys.includes(pattern)) + Number(keys.some(key => key.startsWith(pattern)));
    return index
      .filter(entry => entry[field].some(key => key.includes(pattern)))
      .map(entry => ({ record: entry.record, score: computeScore(entry[field]) }))
      .sort((first, second) => second.score - first.score)
      .map(match => match.record);
  };
}
