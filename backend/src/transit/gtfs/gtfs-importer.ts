import { computeDistanceKm } from '@duru/core/geo/distance';

import type { Importer } from '../../import/importer';
import { TransitRepository } from '../transit.repository';
import { readGtfsNetwork } from './gtfs-network';

const CITY_RADIUS_KM = 35;

export const gtfsImporter: Importer = {
  argumentNames: ['CITY', 'FEED'],

  async run({ catalogue, database, resolvePath, printLine }, cityId, feedPath) {
    const city = catalogue.getCity(cityId);
    const network = await readGtfsNetwork(resolvePath(feedPath), printLine);
    await new TransitRepository(database).saveNetwork(cityId, network);

    const { stations, patterns } = network;
    const lineCount = new Set(patterns.map(({ mode, line }) => `${mode} ${line}`)).size;
    printLine(`Imported ${lineCount} lines and ${stations.length} stations for ${cityId}`);
    if (stations.every(station => computeDistanceKm(city, station) > CITY_RADIUS_KM)) {
      printLine(`Warning: no station is within ${CITY_RADIUS_KM} km of ${city.name}`);
    }
  },
};
