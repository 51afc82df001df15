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
  /** Most important first, without imported places. */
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
  private readonly placesByCityId: Map<string, Place[]>;
  private readonly lodgingsByCityId: Map<string, Lodging[]>;
  private readonly ticketsByCityId: Map<string, Ticket[]>;
  /** Bundled and imported places together, for the cities that have an import. */
  private readonly mergedPlacesByCityId = new Map<string, Place[]>();

  constructor(readonly tables: CatalogueTables) {
    this.citiesById = new Map(tables.cities.map(city => [city.id, city]));
    this.operatorsById = new Map(tables.operators.map(operator => [operator.id, operator]));
    this.placesByCityId = groupBy(tables.places, place => place.cityId);
    this.lodgingsByCityId = groupBy(tables.lodgings, lodging => lodging.cityId);
    this.ticketsByCityId = groupBy(tables.tickets, ticket => ticket.cityId);
  }

  /** Replaces all imported places. One with a bundled place's id overrides that place. */
  setImportedPlaces(importedPlaces: readonly Place[]): void {
    this.mergedPlacesByCityId.clear();
    for (const [cityId, places] of groupBy(importedPlaces, place => place.cityId)) {
      const placesById = new Map(
        [...this.listPlaces(cityId), ...places].map(place => [place.id, place]),
      );
      this.mergedPlacesByCityId.set(cityId, [...placesById.values()].sort(compareByImportance));
    }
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
    return this.mergedPlacesByCityId.get(cityId) ?? this.placesByCityId.get(cityId) ?? [];
  }

  listLodgings(cityId: string): readonly Lodging[] {
    return this.lodgingsByCityId.get(cityId) ?? [];
  }

  listTickets(cityId: string): readonly Ticket[] {
    return this.ticketsByCityId.get(cityId) ?? [];
  }
}
