import path from 'node:path';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import type { Ticket } from '@duru/core/catalogue/ticket';
import { groupBy } from '@duru/core/collections';
import { getFormatter } from '@duru/core/format/formatter';
import type { z } from 'zod';

import { resolveBackendPath } from '../paths';
import { Catalogue, compareByImportance, type CatalogueTables } from './catalogue';
import { createReferenceCell } from './cells';
import { countryRow, createCityRow } from './geography-rows';
import { createLodgingRow, createPlaceRow, createTicketRow } from './guide-rows';
import { LazyTable } from './lazy-table';
import { createDuplicateCheck, readTable, readTables } from './read-table';
import {
  createConnectionRow,
  createCuratedRouteRow,
  getConnectionKey,
  operatorRow,
} from './travel-rows';

const PASS_INFO_TICKET_COUNT = 3;

const getId = (row: { id: string }) => row.id;
const getNameInCity = (row: { cityId: string; name: string }) => `${row.name} in ${row.cityId}`;

function summarizeTickets(tickets: Ticket[]): string {
  const { formatMoney } = getFormatter('en');
  return tickets
    .slice(0, PASS_INFO_TICKET_COUNT)
    .map(({ name, price, currency }) => `${name} ${formatMoney({ amount: price, currency })}`)
    .join('; ');
}

function readOptionalTable<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
  getKey: (row: Row) => string,
): Row[] {
  return existsSync(filePath) ? readTable(filePath, rowSchema, createDuplicateCheck(getKey)) : [];
}

/** A row starts with its place id, `<cityId>.<slug>`, so the files need no parsing for this. */
function scanGuideCityIds(directory: string): string[] {
  return readdirSync(directory).flatMap(
    fileName =>
      readFileSync(path.join(directory, fileName), 'latin1').match(/^[a-z0-9-]+(?=\.)/gm) ?? [],
  );
}

/** @throws Error naming the file, row and cause of an invalid row; for places and lodgings, on first use. */
export function loadCatalogue(dataDirectory = resolveBackendPath('data')): Catalogue {
  const resolvePath = (name: string) => path.join(dataDirectory, name);

  const countries = readTable(
    resolvePath('countries.csv'),
    countryRow,
    createDuplicateCheck(country => country.code),
  );
  const getCountry = (code: string) => {
    const country = countries.find(candidate => candidate.code === code);
    if (!country) {
      throw new Error(`${code}.csv: country ${code} is not in countries.csv`);
    }
    return country;
  };
  const cityRows = readTables(
    resolvePath('cities'),
    (code: string) => createCityRow(getCountry(code)),
    getId,
  );
  const operators = readTables(resolvePath('operators'), () => operatorRow, getId);
  const cityIdCell = createReferenceCell(
    'city',
    cityRows.map(city => city.id),
  );
  const operatorIdCell = createReferenceCell(
    'operator',
    operators.map(operator => operator.id),
  );

  // Compiling a schema costs more than parsing a small file, so files share schemas.
  const lodgingRow = createLodgingRow(cityIdCell);
  const connectionRow = createConnectionRow(cityIdCell, operatorIdCell);
  const routeRow = createCuratedRouteRow(cityIdCell);

  const places = new LazyTable(code => {
    const rowSchema = createPlaceRow(cityIdCell, getCountry(code).currency);
    return readOptionalTable(resolvePath(`places/${code}.csv`), rowSchema, getId).sort(
      compareByImportance,
    );
  });
  const lodgings = new LazyTable(code =>
    readOptionalTable(resolvePath(`lodgings/${code}.csv`), lodgingRow, getNameInCity),
  );
  const tickets = readTables(
    resolvePath('tickets'),
    (code: string) => createTicketRow(cityIdCell, getCountry(code).currency),
    getNameInCity,
  );

  const guideCityIds = new Set(scanGuideCityIds(resolvePath('places')));
  const transitCityIds = new Set(readdirSync(resolvePath('transit')));
  const ticketsByCityId = groupBy(tickets, ticket => ticket.cityId);
  const cities = cityRows.map(city => ({
    ...city,
    hasGuide: guideCityIds.has(city.id),
    hasTransit: transitCityIds.has(city.id),
    passInfo: summarizeTickets(ticketsByCityId.get(city.id) ?? []) || null,
  }));

  const tables: CatalogueTables = {
    countries,
    cities: cities.sort((first, second) => second.popularity - first.popularity),
    get places() {
      return cities.flatMap(city => catalogue.listPlaces(city.id)).sort(compareByImportance);
    },
    get lodgings() {
      return cities.flatMap(city => catalogue.listLodgings(city.id));
    },
    tickets,
    operators,
    connections: readTables(resolvePath('connections'), () => connectionRow, getConnectionKey),
    routes: readTables(
      resolvePath('routes'),
      () => routeRow,
      route => route.title,
    ),
  };
  const catalogue: Catalogue = new Catalogue(tables, places, lodgings);
  return catalogue;
}
