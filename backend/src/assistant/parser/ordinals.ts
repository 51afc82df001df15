import { regex, splitList } from '../../requests/text/patterns';

// The Korean stems also count hours, as in 두 시.
const ORDINAL_PATTERNS =
  splitList(`first|첫|한, second|둘|두, third|셋|세, fourth|넷|네, fifth|다섯,
  sixth|여섯, seventh|일곱, eighth|여덟, ninth|아홉, tenth|열, eleventh|열 ?한, twelfth|열 ?[둘두]`);

export const ORDINAL_WORD = new RegExp(ORDINAL_PATTERNS.toReversed().join('|'));
export const ORDINAL = regex`${ORDINAL_WORD}|\d+(?: (?:st|nd|rd|th)\b|(?= ?번?째))|last|final|마지막`;

/** Reads digits or an `ORDINAL_WORD`. Any other word is 0. */
export function parseCount(word: string): number {
  return (
    Number.parseInt(word, 10) ||
    ORDINAL_PATTERNS.findIndex(pattern => new RegExp(`^(?:${pattern})$`).test(word)) + 1
  );
}

/** Converts an `ORDINAL` to an index for `Array.at`: "first" is 0 and "last" is -1. */
export function parseOrdinalIndex(word = ''): number {
  return parseCount(word) - 1;
}
