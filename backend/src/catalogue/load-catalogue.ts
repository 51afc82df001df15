import path from 'node:path';
import { readdirSync } from 'node:fs';

import type { Ticket } from '@duru/core/catalogue/ticket';
import { groupBy } from '@duru/core/collections';
import { getFormatter } from '@duru/core/format/formatter';

import { resolveBackendPath } from '../paths';
import { Catalogue } from './catalogue';
import { createReferenceCell } from './cells';
import { countryRow, createCityRow } from './geography-rows';
import { createLodgingRow, createPlaceRow, createTicketRow } from './guide-rows';
import { readTable, readTables } from './read-table';
import { createConnectionRow, createCuratedRouteRow, operatorRow } from './travel-rows';

const PASS_INFO_TICKET_COUNT = 3;

function summarizeTickets(tickets: Ticket[]): string {
  const { formatMoney } = getFormatter('en');
  return tickets
    .slice(0, PASS_INFO_TICKET_COUNT)
    .map(({ name, price, currency }) => `${name} ${formatMoney({ amount: price, currency })}`)
    .join('; ');
}

/** @throws Error naming the file, row and cause of the first invalid row. */
export function loadCatalogue(dataDirectory = resolveBackendPath('data')): Catalogue {
  const resolvePath = (name: string) => path.join(dataDirectory, name);

  const countries = readTable(resolvePath('countries.csv'), countryRow);
  const getCountry = (code: string) => {
    const country = countries.find(candidate => candidate.code === code);
    if (!country) {
      throw new Error(`${code}.csv: country ${code} is not in countries.csv`);
    }
    return country;
  };
  const cityRows = readTables(resolvePath('cities'), code => createCityRow(getCountry(code)));
  const operators = readTables(resolvePath('operators'), () => operatorRow);
  const cityIdCell = createReferenceCell(
    'city',
    cityRows.map(city => city.id),
  );
  const operatorIdCell = createReferenceCell(
    'operator',
    operators.map(operator => operator.id),
  );

  const places = readTables(resolvePath('places'), code =>
    createPlaceRow(cityIdCell, getCountry(code).currency),
  );
  const tickets = readTables(resolvePath('tickets'), code =>
    createTicketRow(cityIdCell, getCountry(code).currency),
  );

  const guideCityIds = new Set(places.map(place => place.cityId));
  const transitCityIds = new Set(readdirSync(resolvePath('transit')));
  const ticketsByCityId = groupBy(tickets, ticket => ticket.cityId);
  const cities = cityRows.map(city => ({
    ...city,
    hasGuide: guideCityIds.has(city.id),
    hasTransit: transitCityIds.has(city.id),
    passInfo: summarizeTickets(ticketsByCityId.get(city.id) ?? []) || null,
  }));

  return new Catalogue({
    countries,
    cities: cities.sort((first, second) => second.popularity - first.popularity),
    places: places.sort((first, second) => second.importance - first.importance),
    tickets,
    operators,
    lodgings: readTables(resolvePath('lodgings'), () => createLodgingRow(cityIdCell)),
    connections: readTables(resolvePath('connections'), () =>
      createConnectionRow(cityIdCell, operatorIdCell),
    ),
    routes: readTables(resolvePath('routes'), () => createCuratedRouteRow(cityIdCell)),
  });
}
