import { groupBy } from '@duru/core/collections';
import { AREAS } from '@duru/core/requests/areas';
import { REGIONS } from '@duru/core/requests/regions';
import { foldText } from '@duru/core/text/normalize';

import type { CatalogueTables } from '../../catalogue/catalogue';
import { splitList } from '../text/patterns';
import { countTypos, toPhoneticKey } from '../text/spelling';
import { AMBIGUOUS_NAMES, NAME_LOOKALIKES, TRAVEL_WORD_NAMES } from './homonyms';
import { CITY_LANDMARKS } from './landmarks';
import {
  AREA_WORDINGS,
  CITY_WORDINGS,
  COUNTRY_WORDINGS,
  EUROPE_WORDINGS,
  REGION_WORDINGS,
  UNCOVERED_PLACES,
} from './place-names';

export interface Destination {
  kind: 'europe' | 'region' | 'country' | 'area' | 'city' | 'landmark' | 'uncovered';
  /** A region's name, a country's code, or the id of an area or a city. */
  id: string;
  countries: readonly string[];
  cityIds: readonly string[];
  isTopCity?: boolean;
}

type GeographyTables = Pick<CatalogueTables, 'cities' | 'countries'>;

interface NamedDestination extends Destination {
  names: string[];
  /** The subset of `names` that is well known enough to be recognised when misspelt. */
  typoTargets: string[];
}

/** Their names are read as cities. */
const CITY_STATES = ['MC', 'SM'];
const MAX_TYPO_TIER = 2;
const MIN_LENGTH_FOR_ONE_TYPO = { latin: 5, hangul: 3 };
const MIN_LENGTH_FOR_TWO_TYPOS = { latin: 9, hangul: 5 };
/** Koreans space long foreign names freely, but `to go` is not Togo and `tour in` is not Turin. */
const MULTI_WORD_NAME = /[ -]|[가-힣]{4}|유럽/;
/** `Intl` codes for unions and placeholders, and for territories named like ordinary words. */
const IGNORED_REGION_CODES = splitList('EU, EZ, UN, QO, XA, XB, ZZ, RE, JE, IM');

/** Names compare equal whatever their spacing and punctuation. */
export function toNameKey(name: string): string {
  return foldText(name).replace(/[^a-z0-9가-힣]/g, '');
}

function listWorldCountryNames(): string[] {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters
    .flatMap(first => letters.map(second => first + second))
    .filter(code => !IGNORED_REGION_CODES.includes(code));
  return ['en', 'ko'].flatMap(language => {
    const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return codes.flatMap(code => names.of(code) ?? []);
  });
}

function nameDestination(
  destination: Pick<Destination, 'kind'> & Partial<Destination>,
  wordings: (string | undefined)[],
  typoTargets?: string[],
): NamedDestination {
  const names = wordings.flatMap(wording => (wording ? splitList(wording) : []));
  return {
    id: '',
    countries: [],
    cityIds: [],
    ...destination,
    names,
    typoTargets: typoTargets ?? names.filter(name => !name.includes(' ')),
  };
}

/** Where two destinations share a name, the earlier one has it. */
function listDestinations({ cities, countries }: GeographyTables): NamedDestination[] {
  return [
    nameDestination({ kind: 'europe' }, [EUROPE_WORDINGS], ['europe']),
    ...countries
      .filter(({ code }) => !CITY_STATES.includes(code))
      .map(({ code, name, nameKo, aliases }) =>
        nameDestination(
          { kind: 'country', id: code, countries: [code] },
          [name, nameKo, COUNTRY_WORDINGS[code], ...aliases.filter(alias => !isAreaName(alias))],
          [name, nameKo, ...aliases.filter(alias => !isAreaName(alias))],
        ),
      ),
    ...REGIONS.map(({ name, nameKo, countries: codes }) =>
      nameDestination({ kind: 'region', id: name, countries: codes }, [
        name,
        // A name that lists countries is read as those countries.
        nameKo.includes('·') ? undefined : nameKo,
        REGION_WORDINGS[name],
      ]),
    ),
    ...AREAS.map(({ id, name, nameKo, country, cityIds }) =>
      nameDestination({ kind: 'area', id, countries: [country], cityIds }, [
        name,
        nameKo,
        AREA_WORDINGS[id],
      ]),
    ),
    ...cities.map(({ id, name, nameKo, aliases, country, tier }) =>
      nameDestination(
        { kind: 'city', id, countries: [country], cityIds: [id], isTopCity: tier === 1 },
        [name, nameKo, ...aliases, CITY_WORDINGS[id]],
        tier <= MAX_TYPO_TIER ? [name, nameKo] : [],
      ),
    ),
    ...cities.map(({ id, country }) =>
      nameDestination({ kind: 'landmark', id, countries: [country], cityIds: [id] }, [
        CITY_LANDMARKS[id],
      ]),
    ),
    nameDestination({ kind: 'uncovered' }, [UNCOVERED_PLACES, ...listWorldCountryNames()], []),
  ];
}

function isAreaName(name: string): boolean {
  return AREAS.some(area => area.name === name || area.nameKo === name);
}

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
    // `박 스페인` is one jamo from 북스페인, but it ends in a correct name.
    if (NAME_LOOKALIKES.has(key) || this.findExact(key.slice(1))) {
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
