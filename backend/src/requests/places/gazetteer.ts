import { groupBy } from '@duru/core/collections';

import { toNameKey } from '../../catalogue/city-lookup';
import { countTypos, toPhoneticKey } from '../text/spelling';
import { type Destination, type GeographyTables, listDestinations } from './destinations';
import { AMBIGUOUS_NAMES, NAME_LOOKALIKES, TRAVEL_WORD_NAMES } from './homonyms';

const MIN_LENGTH_FOR_ONE_TYPO = { latin: 5, hangul: 3 };
const MIN_LENGTH_FOR_TWO_TYPOS = { latin: 9, hangul: 5 };
/** Koreans space long foreign names freely, but `to go` is not Togo and `tour in` is not Turin. */
const MULTI_WORD_NAME = /[ -]|[가-힣]{4}|유럽/;
function getTypoLimit(word: string, name: string): number {
  const script = /[a-z]/.test(name) ? 'latin' : 'hangul';
  if (Math.min(word.length, name.length) >= MIN_LENGTH_FOR_TWO_TYPOS[script]) {
    return 2;
  }
  return Math.min(word.length, name.length) >= MIN_LENGTH_FOR_ONE_TYPO[script] ? 1 : 0;
}

/** Every name by which a request can refer to a destination. */
export class Gazetteer {
  private readonly destinationsByKey = new Map<string, Destination>();
  private readonly multiWordKeys = new Set<string>();
  private readonly typoTargetsByInitial;

  constructor(tables: GeographyTables) {
    const typoKeys = new Set<string>();
    for (const { names, typoTargets, ...destination } of listDestinations(tables).reverse()) {
      names.forEach(name => this.destinationsByKey.set(toNameKey(name), destination));
      names
        .filter(name => MULTI_WORD_NAME.test(name))
        .forEach(name => this.multiWordKeys.add(toNameKey(name)));
      typoTargets.forEach(name => typoKeys.add(toNameKey(name)));
    }
    const targets = [...typoKeys]
      .reverse()
      .filter(key => !AMBIGUOUS_NAMES.has(key) && !TRAVEL_WORD_NAMES.has(key))
      .map(key => ({ key, phoneticKey: toPhoneticKey(key) }));
    this.typoTargetsByInitial = groupBy(targets, target => target.phoneticKey.charAt(0));
  }

  findExact(key: string, wordCount = 1): Destination | undefined {
    return wordCount === 1 || this.multiWordKeys.has(key)
      ? this.destinationsByKey.get(key)
      : undefined;
  }

  /** The destination whose name is closest to `key`. A typo never changes the first letter. */
  findMisspelt(key: string, wordCount: number): Destination | undefined {
    // `박 스페인` and `부부 이탈리아` are one jamo from 북스페인 and 북부 이탈리아.
    const endsInName =
      this.findExact(key.slice(1)) !== undefined ||
      this.findExact(key.slice(2))?.kind === 'country';
    if (NAME_LOOKALIKES.has(key) || endsInName) {
      return undefined;
    }
    const phoneticKey = toPhoneticKey(key);
    let closest = { key: '', typoCount: Infinity };
    for (const target of this.typoTargetsByInitial.get(phoneticKey.charAt(0)) ?? []) {
      const limit = getTypoLimit(key, target.key);
      if (Math.abs(target.phoneticKey.length - phoneticKey.length) > limit) {
        continue;
      }
      const typoCount = countTypos(phoneticKey, target.phoneticKey);
      if (typoCount <= limit && typoCount < closest.typoCount) {
        closest = { key: target.key, typoCount };
      }
    }
    return this.findExact(closest.key, wordCount);
  }
}
