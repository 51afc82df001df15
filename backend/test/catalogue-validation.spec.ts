import { describe, expect, test } from 'vitest';

import {
  findDistantEntries,
  findDuplicatePlaces,
  findImpossibleSpeeds,
  findRepeatedNamePatterns,
  findUnreachableCities,
} from './support/catalogue-checks';
import { loadTestCatalogue, LYON } from './support/test-catalogue';

describe('loading stops with the file, row and cause', () => {
  test.each([
    ['lodgings/FR.csv, row 2: city_id: unknown city pariss', { lodgings: [{ city_id: 'pariss' }] }],
    ['connections/FR.csv, row 2: to: unknown city nice', { connections: [{ to: 'nice' }] }],
    [
      'connections/FR.csv, row 2: operator: unknown operator db',
      { connections: [{ operator: 'db' }] },
    ],
    ['routes/FR.csv, row 2: stops: unknown city nice', { routes: [{ stops: 'paris:3>nice:2' }] }],
    ['places/FR.csv, row 2: id must start with city_id', { places: [{ id: 'lyon.louvre' }] }],
    ['cities/FR.csv, row 4: duplicate of lyon', { cities: [{}, LYON, LYON] }],
    ['places/FR.csv, row 3: duplicate of paris.louvre', { places: [{}, { name: 'Orsay' }] }],
    ['lodgings/FR.csv, row 3: duplicate of Ritz in paris', { lodgings: [{}, {}] }],
    ['operators/FR.csv, row 3: duplicate of sncf', { operators: [{}, {}] }],
    ['routes/FR.csv, row 3: duplicate of Paris and Lyon', { routes: [{}, {}] }],
    [
      'connections/FR.csv, row 3: duplicate of lyon/paris by sncf train',
      { connections: [{}, { from: 'lyon', to: 'paris' }] },
    ],
    ['places/FR.csv, row 2: name_ko: Invalid input', { places: [{ name_ko: '' }] }],
    ['cities/FR.csv, row 2: name_ko: must contain Hangul', { cities: [{ name_ko: 'Paris' }] }],
    ['places/FR.csv, row 2: hours: must look like', { places: [{ hours: '9 to 5' }] }],
  ])('%s', (expectedMessage, overrides) => {
    expect(() => loadTestCatalogue(overrides)).toThrow(expectedMessage);
  });
});

describe('the data checks', () => {
  function loadTownsWithMarkets(source: string) {
    const cityIds = ['paris', 'lyon', 'nice', 'lille', 'dijon', 'reims'];
    return loadTestCatalogue({
      cities: cityIds.map(id => ({ id, name: id })),
      places: cityIds.map(id => ({
        id: `${id}.market`,
        city_id: id,
        name: `${id} Market`,
        source,
      })),
    });
  }

  test('catch a place far from its city', () => {
    const catalogue = loadTestCatalogue({ places: [{ lat: 49.4, importance: 3 }] });
    expect(findDistantEntries(catalogue)).toEqual([expect.stringContaining('60 km from paris')]);
  });

  test('allow a famous excursion further out', () => {
    const catalogue = loadTestCatalogue({ places: [{ lat: 49.4, importance: 5 }] });
    expect(findDistantEntries(catalogue)).toEqual([]);
  });

  test('catch a lodging far from its city', () => {
    const catalogue = loadTestCatalogue({ lodgings: [{ lat: 49.4 }] });
    expect(findDistantEntries(catalogue)).toEqual([expect.stringContaining('Ritz')]);
  });

  test('catch one place under two ids', () => {
    const catalogue = loadTestCatalogue({ places: [{}, { id: 'paris.the-louvre' }] });
    expect(findDuplicatePlaces(catalogue)).toEqual(['paris.the-louvre repeats paris.louvre']);
  });

  test('catch an impossible speed', () => {
    const catalogue = loadTestCatalogue({ connections: [{}, { mode: 'bus' }] });
    expect(findImpossibleSpeeds(catalogue)).toEqual(['paris to lyon by bus: 196 km/h']);
  });

  test('catch a city with no connection', () => {
    const catalogue = loadTestCatalogue({ cities: [{}, LYON, { id: 'nice' }] });
    expect(findUnreachableCities(catalogue)).toEqual(['nice']);
  });

  test('catch a city that is reachable only in summer', () => {
    const catalogue = loadTestCatalogue({ connections: [{ months: '6-8' }] });
    expect(findUnreachableCities(catalogue)).toEqual(['lyon']);
  });

  test('catch an unchecked name pattern repeated across cities', () => {
    expect(findRepeatedNamePatterns(loadTownsWithMarkets('model'))).toEqual([
      expect.stringContaining('<city>market'),
    ]);
  });

  test('allow a repeated name pattern that a source confirms', () => {
    expect(findRepeatedNamePatterns(loadTownsWithMarkets('osm'))).toEqual([]);
  });
});
