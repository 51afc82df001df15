import type { City } from '@duru/core/catalogue/city';
import type { Country } from '@duru/core/catalogue/country';
import { getCityIdOfPlace, type Place } from '@duru/core/catalogue/place';
import type { Ticket } from '@duru/core/catalogue/ticket';
import { groupBy } from '@duru/core/collections';

import type { Lodging } from './guide-rows';
import type { Connection, CuratedRoute, Operator } from './travel-rows';

export interface CatalogueTables {
  countries: Country[];
  /** Most popular first. */
  cities: City[];
  /** Most important first. An import replaces the array, so don't keep a copy. */
  places: Place[];
  lodgings: Lodging[];
  tickets: Ticket[];
  operators: Operator[];
  connections: Connection[];
  routes: CuratedRoute[];
}

export function compareByImportance(first: Place, second: Place): number {
  return second.importance - first.importance;
}

/** The API answers it with 404. */
export class UnknownCityError extends Error {}

/** The bundled data, in memory and indexed. It knows nothing of Nest, HTTP or SQL. */
export class Catalogue {
  private readonly citiesById: Map<string, City>;
  private readonly operatorsById: Map<string, Operator>;
  private readonly bundledPlaces: readonly Place[];
  private placesByCityId: Map<string, Place[]>;
  private readonly lodgingsByCityId: Map<string, Lodging[]>;
  private readonly ticketsByCityId: Map<string, Ticket[]>;

  constructor(readonly tables: CatalogueTables) {
    this.citiesById = new Map(tables.cities.map(city => [city.id, city]));
    this.operatorsById = new Map(tables.operators.map(operator => [operator.id, operator]));
    this.bundledPlaces = tables.places;
    this.placesByCityId = groupBy(tables.places, place => place.cityId);
    this.lodgingsByCityId = groupBy(tables.lodgings, lodging => lodging.cityId);
    this.ticketsByCityId = groupBy(tables.tickets, ticket => ticket.cityId);
  }

  /** Replaces all imported places. One with a bundled place's id overrides that place. */
  setImportedPlaces(importedPlaces: readonly Place[]): void {
    const placesById = new Map(
      [...this.bundledPlaces, ...importedPlaces].map(place => [place.id, place]),
    );
    this.tables.places = [...placesById.values()].sort(compareByImportance);
    this.placesByCityId = groupBy(this.tables.places, place => place.cityId);
  }

  findCountry(code: string): Country | undefined {
    return this.tables.countries.find(country => country.code === code);
  }

  findCity(cityId: string): City | undefined {
    return this.citiesById.get(cityId);
  }

  getCity(cityId: string): City {
    const city = this.findCity(cityId);
    if (!city) {
      throw new UnknownCityError(`cityId ${cityId} is not in the catalogue`);
    }
    return city;
  }

  findOperator(operatorId: string): Operator | undefined {
    return this.operatorsById.get(operatorId);
  }

  findPlace(placeId: string): Place | undefined {
    return this.listPlaces(getCityIdOfPlace(placeId)).find(place => place.id === placeId);
  }

  listPlaces(cityId: string): readonly Place[] {
    return this.placesByCityId.get(cityId) ?? [];
  }

  listLodgings(cityId: string): readonly Lodging[] {
    return this.lodgingsByCityId.get(cityId) ?? [];
  }

  listTickets(cityId: string): readonly Ticket[] {
    return this.ticketsByCityId.get(cityId) ?? [];
  }
}
