import { distance } from 'fastest-levenshtein';

/** Jamo that Korean spellings of foreign names use interchangeably, the canonical one first. */
const SIMILAR_JAMO = ['ᄏᄁ', 'ᄐᄄ', 'ᄑᄈ', 'ᄉᄊ', 'ᄌᄍ', 'ᅦᅢᅨ', 'ᅩᅥ', 'ᅮᅳᅱᅲ', 'ᅬᅰᅫ'];
const CANONICAL_JAMO = new Map(
  SIMILAR_JAMO.flatMap(group => [...group].map(jamo => [jamo, group.charAt(0)])),
);
const VARIANT_JAMO = new RegExp(`[${SIMILAR_JAMO.map(group => group.slice(1)).join('')}]`, 'g');

/** Decomposes Hangul into jamo and merges similar ones. Other characters are kept. */
export function toPhoneticKey(word: string): string {
  return word.normalize('NFD').replace(VARIANT_JAMO, jamo => CANONICAL_JAMO.get(jamo) ?? jamo);
}

/** The edit distance, where swapping the first two letters that differ counts as one edit. */
export function countTypos(word: string, expected: string): number {
  const index = [...word].findIndex((letter, position) => letter !== expected[position]);
  if (index < 0) {
    return expected.length - word.length;
  }
  const swapped =
    word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
  return Math.min(distance(word, expected), distance(swapped, expected) + 1);
}

/** Corrects each word that is one typo from a keyword, unless it is among `lookalikes`. */
export function correctKeywords(
  text: string,
  keywords: readonly string[],
  lookalikes: ReadonlySet<string>,
): string {
  return text.replace(/[a-z]{5,}/g, word => {
    if (keywords.includes(word) || lookalikes.has(word)) {
      return word;
    }
    return (
      keywords.find(keyword => keyword[0] === word[0] && countTypos(word, keyword) === 1) ?? word
    );
  });
}
