import { hash } from 'node:crypto';

import {
  getCityIdOfPlace,
  getPlaceCategory,
  placeIdSchema,
  placeKindSchema,
  type Place,
} from '@duru/core/catalogue/place';
import { latitudeSchema, longitudeSchema, noteSchema, titleSchema } from '@duru/core/schemas';
import { foldText } from '@duru/core/text/normalize';
import { z } from 'zod';

import type { Catalogue } from '../catalogue/catalogue';
import { monthRangeCell, yearCell } from '../catalogue/cells';
import { toNameKey } from '../catalogue/city-lookup';
import {
  bookAheadCell,
  getAdmissionCurrency,
  hoursCell,
  importanceSchema,
  visitMinutesSchema,
} from '../catalogue/guide-rows';
import { ImportedPlacesRepository } from '../catalogue/imported-places.repository';
import { findDistanceProblem } from '../catalogue/place-distance';
import type { SpreadsheetFormat } from './read-spreadsheet';
import {
  amountCell,
  createCityCell,
  degreesCell,
  keywordCell,
  wholeNumberCell,
} from './spreadsheet-cells';
import { createSpreadsheetImporter } from './spreadsheet-importer';

const MAX_SLUG_LENGTH = 120;

const DEFAULT_DETAILS = {
  importance: 3,
  durationMin: 60,
  hours: null,
  openMonths: null,
  admission: null,
  priceYear: null,
  bookAhead: null,
  note: null,
  noteKo: null,
} satisfies Partial<Place>;

function createCellsSchema(catalogue: Catalogue) {
  return z.object({
    id: placeIdSchema.optional(),
    city: createCityCell(catalogue),
    kind: keywordCell.pipe(placeKindSchema),
    name: titleSchema,
    name_ko: titleSchema,
    lat: degreesCell.pipe(latitudeSchema),
    lon: degreesCell.pipe(longitudeSchema),
    importance: wholeNumberCell.pipe(importanceSchema).optional(),
    minutes: wholeNumberCell.pipe(visitMinutesSchema).optional(),
    hours: hoursCell.optional(),
    open_months: monthRangeCell.optional(),
    admission: amountCell.optional(),
    price_year: yearCell.optional(),
    book_ahead: keywordCell.pipe(bookAheadCell).optional(),
    note: noteSchema.optional(),
    note_ko: noteSchema.optional(),
    source: titleSchema.optional(),
  });
}
type PlaceCells = z.infer<ReturnType<typeof createCellsSchema>>;

/** Falls back to a hash for a name that is not in the Latin script. */
function createSlug(name: string): string {
  const slug =
    foldText(name)
      .match(/[\p{L}\p{N}]+/gu)
      ?.join('-') ?? '';
  return /^[a-z0-9-]+$/.test(slug) ? slug.slice(0, MAX_SLUG_LENGTH) : hash('sha1', name);
}

/** A row with a bundled place's id or name updates that place: empty cells keep its values. */
function toPlace(cells: PlaceCells, catalogue: Catalogue): Place {
  const { id, city, kind, name, lat, lon, admission: amount } = cells;
  const bundledPlace = catalogue
    .listPlaces(city.id)
    .find(place => (id ? place.id === id : toNameKey(place.name) === toNameKey(name)));
  const defaults = bundledPlace ?? DEFAULT_DETAILS;
  const currency = getAdmissionCurrency(city.currency);
  return {
    id: id ?? bundledPlace?.id ?? `${city.id}.${createSlug(name)}`,
    cityId: city.id,
    category: getPlaceCategory(kind),
    kind,
    name,
    nameKo: cells.name_ko,
    lat,
    lon,
    importance: cells.importance ?? defaults.importance,
    durationMin: cells.minutes ?? defaults.durationMin,
    hours: cells.hours ?? defaults.hours,
    openMonths: cells.open_months ?? defaults.openMonths,
    admission: amount === undefined ? defaults.admission : { amount, currency },
    priceYear: cells.price_year ?? (amount === undefined ? defaults.priceYear : null),
    bookAhead: cells.book_ahead ?? defaults.bookAhead,
    note: cells.note ?? defaults.note,
    noteKo: cells.note_ko ?? defaults.noteKo,
    source: cells.source ?? 'import',
  };
}

function createFormat(catalogue: Catalogue): SpreadsheetFormat<Place> {
  const cellsSchema = createCellsSchema(catalogue);
  return {
    columnNames: Object.keys(cellsSchema.shape),
    requiredColumnNames: ['city', 'kind', 'name', 'name_ko', 'lat', 'lon'],
    rowSchema: cellsSchema.transform((cells, context) => {
      const place = toPlace(cells, catalogue);
      const distanceProblem = findDistanceProblem(place, cells.city);
      if (distanceProblem) {
        context.addIssue(distanceProblem);
      }
      if (getCityIdOfPlace(place.id) !== place.cityId) {
        context.addIssue(`id ${place.id} must start with "${place.cityId}."`);
      }
      return place;
    }),
    getKey: place => place.id,
  };
}

export const placesImporter = createSpreadsheetImporter({
  createFormat,
  saveRows: (database, transaction, places) =>
    new ImportedPlacesRepository(database).upsertPlaces(transaction, places),
});
