import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { loadCatalogue } from '../../src/catalogue/load-catalogue';
import { resolveBackendPath } from '../../src/paths';
import { createTemporaryDirectory } from './temporary-directory';

const POINT_IN_PARIS = { lat: 48.86, lon: 2.34, source: 'model' };

const DEFAULT_ROWS = {
  cities: {
    ...POINT_IN_PARIS,
    id: 'paris',
    name: 'Paris',
    name_ko: '파리',
    time_zone: 'Europe/Paris',
    tier: 1,
    popularity: 100,
    min_nights: 2,
    usual_nights: 3,
    max_nights: 5,
    month_fit: '222222222222',
    honeymoon_fit: 3,
    family_fit: 3,
    backpack_fit: 3,
    friends_fit: 3,
    room_eur: 180,
    price_season: 'city',
    price_year: 2026,
    summary: 'The capital.',
    summary_ko: '수도.',
  },
  places: {
    ...POINT_IN_PARIS,
    id: 'paris.louvre',
    city_id: 'paris',
    kind: 'museum',
    name: 'Louvre',
    name_ko: '루브르',
    importance: 5,
    minutes: 180,
  },
  lodgings: {
    ...POINT_IN_PARIS,
    city_id: 'paris',
    name: 'Ritz',
    kind: 'hotel',
    price_level: 'luxury',
  },
  operators: { id: 'sncf', name: 'SNCF', booking_window_days: 120 },
  connections: {
    from: 'paris',
    to: 'lyon',
    mode: 'train',
    operator: 'sncf',
    minutes: 120,
    advance_fare: 45,
    walk_up_fare: 100,
    currency: 'EUR',
    months: '',
    price_year: 2026,
    source: 'model',
  },
  routes: {
    title: 'Paris and Lyon',
    title_ko: '파리와 리옹',
    season: 'spring',
    trip_type: 'family',
    stops: 'paris:3>lyon:2',
  },
};

export const LYON = { id: 'lyon', name: 'Lyon', lat: 45.76, lon: 4.83 };

/** Loads a two-city catalogue. `overrides` lists a table's rows, each as changes to its default row. */
export function loadTestCatalogue(overrides: Record<string, object[]> = {}) {
  const directory = createTemporaryDirectory();
  copyFileSync(resolveBackendPath('data', 'countries.csv'), path.join(directory, 'countries.csv'));
  for (const tableName of [...Object.keys(DEFAULT_ROWS), 'tickets', 'transit']) {
    mkdirSync(path.join(directory, tableName));
  }
  const changesByTable: typeof overrides = { cities: [{}, LYON], ...overrides };
  for (const [tableName, defaultRow] of Object.entries(DEFAULT_ROWS)) {
    const rows = (changesByTable[tableName] ?? [{}]).map(changes => ({
      ...defaultRow,
      ...changes,
    }));
    writeFileSync(path.join(directory, tableName, 'FR.csv'), stringify(rows, { header: true }));
  }
  return loadCatalogue(directory);
}
