import { CONSUMED_MARK } from '../text/scanner';
import { isWithin, type Destination } from './destinations';
import { findExcludedMentions } from './exclusions';
import type { Gazetteer } from './gazetteer';
import { findMentions, type Mention } from './mentions';
import { findRouteEnds } from './route-ends';

/** Stands in the remaining text for each distinct place that can have its own nights. */
export const STAY_MARK = '@';

/** With these words, a place inside a region is one part of the trip and not all of it. */
const PARTIAL_CUE =
  /포함|꼭|필수|위주|중심|\b(?:incl[a-z]*|must|especially|definitely|and the|with)\b/;

/** All that stands between a place and its country in an address. */
const ADDRESS_SEPARATOR = /^[\s,(:-]*(?:in|의)?\s*$/;

/** The traveller only changes planes in such a place, or is there before the trip starts. */
const LAYOVER_BEFORE = /\b(?:layover|connection|chang(?:e|ing) planes) (?:in|at) $/;
const LAYOVER_AFTER =
  /^(?:[은는]|에서)? ?(?:경유만|환승|layover|(?:어학 ?연수|교환 ?학생) ?(?:끝|마치|후))/;

function rejectLayovers(mentions: Mention[]): Mention[] {
  const stays = mentions.filter(
    ({ before, after }) => !LAYOVER_BEFORE.test(before) && !LAYOVER_AFTER.test(after),
  );
  return stays.length > 0 ? stays : mentions;
}

function listUnique<T>(values: readonly T[]): T[] {
  return [...new Set(values)];
}

function listIds(destinations: readonly Destination[], kind: Destination['kind']): string[] {
  return listUnique(
    destinations.filter(destination => destination.kind === kind).map(({ id }) => id),
  );
}

/** `북유럽 노르웨이` and `Swiss Alps` mean the country, not the rest of its region. */
function isNarrowed(
  region: Destination,
  included: readonly Mention[],
  endCityIds: (string | null)[],
) {
  const inner = included.filter(
    ({ destination }) =>
      destination !== region &&
      isWithin(destination, region) &&
      !endCityIds.includes(destination.id),
  );
  return inner.length > 0 && !inner.some(({ before, after }) => PARTIAL_CUE.test(before + after));
}

/** `프랑스 파리` and `Paris, France` only say where the city is. */
function isAddressPart(country: Mention, index: number, mentions: readonly Mention[]): boolean {
  const isAddressOf = (inner: Mention | undefined, separator: string) =>
    inner !== undefined &&
    isWithin(inner.destination, country.destination) &&
    ADDRESS_SEPARATOR.test(separator) &&
    !PARTIAL_CUE.test(inner.after);
  return (
    isAddressOf(mentions[index - 1], country.before) ||
    isAddressOf(mentions[index + 1], country.after)
  );
}

function listNamedCountries(included: readonly Mention[]): string[] {
  return included
    .filter(
      (mention, index) =>
        mention.destination.kind === 'country' && !isAddressPart(mention, index, included),
    )
    .flatMap(({ destination }) => destination.countries);
}

/** `이탈리아 남부 빼고` asks for the rest of Italy, unless a wider destination is named. */
function listRemainderCountries(
  excluded: readonly Mention[],
  destinations: readonly Destination[],
) {
  return excluded
    .filter(({ key, destination }) => destination.kind === 'area' && /[남북]부$/.test(key))
    .filter(({ destination }) => !destinations.some(other => isWithin(destination, other)))
    .flatMap(({ destination }) => destination.countries);
}

function maskMentions(text: string, mentions: readonly Mention[], included: readonly Mention[]) {
  const isStay = (mention: Mention) =>
    mention === included.find(({ destination }) => destination === mention.destination) &&
    !included.some(other => isWithin(other.destination, mention.destination));
  const parts = mentions.map(
    mention => ` ${isStay(mention) ? STAY_MARK : CONSUMED_MARK} ${mention.after}`,
  );
  return (mentions[0]?.before ?? text) + parts.join('');
}

/** Reads the place conditions in the normalised `text`, and returns the text without the names. */
export function extractPlaces(text: string, gazetteer: Gazetteer) {
  const mentions = findMentions(text, gazetteer);
  const excludedMentions = findExcludedMentions(mentions);
  const excluded = excludedMentions.map(mention => mention.destination);
  const remaining = rejectLayovers(
    mentions.filter(({ destination }) => !excluded.includes(destination)),
  );
  const included = remaining.filter(({ destination }) => destination.kind !== 'uncovered');
  const destinations = included.map(mention => mention.destination);
  const routeEnds = findRouteEnds(included);
  const isWhole = (region: Destination) => !isNarrowed(region, included, Object.values(routeEnds));

  const regions = destinations.filter(({ kind }) => kind === 'region');
  const remainderCountries = listRemainderCountries(excludedMentions, destinations);
  const requiredCountries = destinations
    .filter(({ kind }) => kind !== 'region')
    .flatMap(({ countries }) => countries)
    .concat(remainderCountries);
  const excludeCountries = excluded
    .filter(({ cityIds }) => cityIds.length === 0)
    .flatMap(({ countries }) => countries)
    .filter(code => !requiredCountries.includes(code));
  const optionalCountries = regions
    .filter(isWhole)
    .flatMap(({ countries }) => countries)
    .filter(code => !requiredCountries.includes(code) && !excludeCountries.includes(code));

  return {
    conditions: {
      countries: listUnique([...requiredCountries, ...optionalCountries]),
      optionalCountries: listUnique(optionalCountries),
      namedCountries: listUnique([...listNamedCountries(included), ...remainderCountries]),
      cities: listIds(destinations, 'city'),
      areas: listIds(destinations, 'area'),
      excludeCountries: listUnique(excludeCountries),
      excludeCities: listUnique(excluded.flatMap(({ cityIds }) => cityIds)).filter(
        id => !destinations.some(destination => destination.id === id),
      ),
      region: regions[0]?.id ?? null,
      spansEurope: destinations.some(place => place.kind === 'europe' && isWhole(place)),
      ...routeEnds,
    },
    namesEurope: included.length > 0,
    uncoveredMentions: remaining.filter(mention => !included.includes(mention)),
    remainingText: maskMentions(text, mentions, included).replace(/ +/g, ' ').trim(),
  };
}
