import assert from 'node:assert';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Ticket } from '@duru/core/catalogue/ticket';
import { groupBy } from '@duru/core/collections';
import { getFormatter } from '@duru/core/format/formatter';
import { z } from 'zod';

import { resolveBackendPath } from '../paths';
import { Catalogue, compareByImportance } from './catalogue';
import { createReferenceCell } from './cells';
import { countryRow, createCityRow } from './geography-rows';
import { createLodgingRow, createPlaceRow, createTicketRow } from './guide-rows';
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

/** @throws Error naming the file, row and cause of an invalid row. */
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

  const currenciesByCityId = new Map(cityRows.map(city => [city.id, city.currency]));
  const getCurrency = (cityId: string) => {
    const currency = currenciesByCityId.get(cityId);
    assert(currency, `cityIdCell accepted the unknown city ${cityId}`);
    return currency;
  };

  // Compiling a schema costs more than parsing a small file, so files share schemas.
  const placeRow = z.compile(createPlaceRow(cityIdCell, getCurrency));
  const ticketRow = z.compile(createTicketRow(cityIdCell, getCurrency));
  const lodgingRow = z.compile(createLodgingRow(cityIdCell));
  const connectionRow = z.compile(createConnectionRow(cityIdCell, operatorIdCell));
  const routeRow = z.compile(createCuratedRouteRow(cityIdCell));

  const places = readTables(resolvePath('places'), () => placeRow, getId);
  const tickets = readTables(resolvePath('tickets'), () => ticketRow, getNameInCity);

  const guideCityIds = new Set(places.map(place => place.cityId));
  const transitCityIds = new Set(readdirSync(resolvePath('transit')));
  const ticketsByCityId = groupBy(tickets, ticket => ticket.cityId);
  const cities = cityRows.map(city => ({
    hasGuide: guideCityIds.has(city.id),
    hasTransit: transitCityIds.has(city.id),
    passInfo: summarizeTickets(ticketsByCityId.get(city.id) ?? []) || null,
    ...city,
  }));

  return new Catalogue({
    countries,
    cities: cities.sort((first, second) => second.popularity - first.popularity),
    places: places.sort(compareByImportance),
    lodgings: readTables(resolvePath('lodgings'), () => lodgingRow, getNameInCity),
    tickets,
    operators,
    connections: readTables(resolvePath('connections'), () => connectionRow, getConnectionKey),
    routes: readTables(
      resolvePath('routes'),
      () => routeRow,
      route => route.title,
    ),
  });
}
