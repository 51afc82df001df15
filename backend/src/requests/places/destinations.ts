import { AREAS } from '@duru/core/requests/areas';
import { REGIONS } from '@duru/core/requests/regions';

import type { CatalogueTables } from '../../catalogue/catalogue';
import { splitList } from '../text/patterns';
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

export type GeographyTables = Pick<CatalogueTables, 'cities' | 'countries'>;

interface NamedDestination extends Destination {
  names: string[];
  /** The subset of `names` that is well known enough to be recognised when misspelt. */
  typoTargets: string[];
}

/** Their names are read as cities. */
const CITY_STATES = ['MC', 'SM'];
const MAX_TYPO_TIER = 2;

/** `Intl` codes for unions and placeholders, and for territories named like ordinary words. */
const IGNORED_REGION_CODES = splitList('EU, EZ, UN, QO, XA, XB, ZZ, RE, JE, IM');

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
export function listDestinations({ cities, countries }: GeographyTables): NamedDestination[] {
  return [
    nameDestination({ kind: 'europe' }, [EUROPE_WORDINGS], ['europe']),
    ...countries
      .filter(({ code }) => !CITY_STATES.includes(code))
      .map(({ code, name, nameKo, aliases }) => {
        const names = [name, nameKo, ...aliases.filter(alias => !isAreaName(alias))];
        return nameDestination(
          { kind: 'country', id: code, countries: [code] },
          [...names, COUNTRY_WORDINGS[code]],
          names,
        );
      }),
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

export function isWithin(inner: Destination, outer: Destination): boolean {
  switch (outer.kind) {
    case 'europe':
      return inner.countries.length > 0;
    case 'region':
    case 'country':
      return (
        inner.kind !== outer.kind &&
        inner.kind !== 'region' &&
        inner.countries.some(code => outer.countries.includes(code))
      );
    case 'area':
      return inner.kind === 'city' && outer.cityIds.includes(inner.id);
    default:
      return false;
  }
}
