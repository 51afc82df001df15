import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { loadCatalogue } from '../src/catalogue/load-catalogue';
import type { Importer } from '../src/import/importer';
import { placesImporter } from '../src/import/places-importer';
import { plansImporter } from '../src/import/plans-importer';
import { SchedulingService } from '../src/scheduling/scheduling.service';
import { createTemporaryDirectory } from './support/temporary-directory';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
const catalogue = loadCatalogue();

/** Returns the lines that the importer printed. */
async function runImport(importer: Importer, content: string | Buffer): Promise<string[]> {
  const directory = createTemporaryDirectory();
  const resolvePath = (fileName: string) => path.join(directory, fileName);
  writeFileSync(resolvePath('input.csv'), content);
  const lines: string[] = [];
  const printLine = (line: string) => void lines.push(line);
  await importer.run({ catalogue, database: server.database, resolvePath, printLine }, 'input.csv');
  return lines;
}

beforeEach(async () => {
  await server.database.query('TRUNCATE plans, imported_places');
});

describe('importing plans', () => {
  const CLEAN_CSV = 'id,stops,season,trip_type\n1,paris:3>zurich:2,spring,family\n';
  const listPlans = () =>
    server.database.query('SELECT city_ids, nights, season, trip_type FROM plans');

  test.each([
    ['a clean file', CLEAN_CSV],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['blank rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')],
    ['a title row', `Plans of 2026\n${CLEAN_CSV}`],
    ['header case', CLEAN_CSV.replace('stops', 'STOPS').replace('trip_type', 'Trip Type')],
    ['English city names', CLEAN_CSV.replace('paris:3>zurich:2', 'Paris: 3 > Zürich: 2')],
    ['Korean city names', CLEAN_CSV.replace('paris:3>zurich:2', '파리:3>취리히:2')],
    ['a month for the season', CLEAN_CSV.replace('season', 'month').replace('spring', '4')],
  ])('reads %s', async (_name, content) => {
    await runImport(plansImporter, content);
    expect(await listPlans()).toEqual([
      { city_ids: ['paris', 'zurich'], nights: [3, 2], season: 'spring', trip_type: 'family' },
    ]);
  });

  test.each([
    ['row 3: stops "Atlantis:2": unknown city Atlantis', `${CLEAN_CSV}2,Atlantis:2,,`],
    ['row 4: stops "rome": must look like', `${CLEAN_CSV}\n2,rome,,`],
    ['row 3: stops "rome:15": Too big', `${CLEAN_CSV}2,rome:15,,`],
    ['row 3: stops is empty', `${CLEAN_CSV}2,,,`],
    ['row 3: same id as row 2', `${CLEAN_CSV}1,rome:2,,`],
    ['row 3: 5 cells, but 4 columns', `${CLEAN_CSV}2,rome:2,,,family`],
    ['the file has no rows below the header', 'id,stops\n'],
    ['the header lacks required columns: stops', 'id,route\n1,rome:2'],
    ['the header has column stops twice', 'stops,Stops\nrome:2,paris:2'],
    ['the file is not UTF-8', Buffer.from('stops\nZürich:2', 'latin1')],
    ['the file is not UTF-8', Buffer.from(CLEAN_CSV, 'utf16le')],
  ])('imports nothing and reports: %s', async (expectedMessage, content) => {
    await expect(runImport(plansImporter, content)).rejects.toThrow(
      `input.csv: ${expectedMessage}`,
    );
    expect(await listPlans()).toEqual([]);
  });

  test('replaces the plan with the same id', async () => {
    await runImport(plansImporter, CLEAN_CSV);
    await runImport(plansImporter, 'id,stops\n1,rome:4');
    expect(await listPlans()).toMatchObject([{ city_ids: ['rome'] }]);
  });

  test('stores identical rows without ids once each, however often the file is imported', async () => {
    await runImport(plansImporter, 'stops\nrome:4\nrome:4');
    await runImport(plansImporter, 'stops\nrome:4\nrome:4');
    expect(await listPlans()).toHaveLength(2);
  });

  test('prints progress for each batch', async () => {
    expect(await runImport(plansImporter, `stops\n${'rome:4\n'.repeat(1001)}`)).toEqual([
      'Validating rows',
      'Wrote 1000 of 1001 rows',
      'Wrote 1001 of 1001 rows',
      'Imported: 1001 new or changed, 0 unchanged',
    ]);
  });

  test('rolls back earlier batches when the database rejects one', async ({ onTestFinished }) => {
    await server.database.query(
      'ALTER TABLE plans ADD CONSTRAINT short_stay CHECK (nights[1] < 9)',
    );
    onTestFinished(async () => {
      await server.database.query('ALTER TABLE plans DROP CONSTRAINT short_stay');
    });
    const content = `stops\n${'rome:4\n'.repeat(1000)}rome:9`;
    await expect(runImport(plansImporter, content)).rejects.toThrow('short_stay');
    expect(await listPlans()).toEqual([]);
  });

  test('names the columns that it ignores', async () => {
    const lines = await runImport(plansImporter, 'stops,seasn\nrome:4,spring');
    expect(lines).toContain('Ignoring unknown columns: seasn');
  });
});

describe('importing places', () => {
  const HEADER = 'city,kind,name,name_ko,lat,lon,admission\n';
  const CLEAN_CSV = `${HEADER}파리,museum,Musée de Cluny,클뤼니 박물관,48.8505,2.344,12.5\n`;
  const PLACE_ID = 'paris.musee-de-cluny';

  async function listPlaces() {
    const rows = await server.database.query('SELECT place FROM imported_places');
    return rows.map(row => row.place);
  }

  function pollGuideIds(user) {
    const fetchIds = async () => {
      const { body } = await user.get('/v1/cities/paris/places');
      return body.places.map(place => place.id);
    };
    return expect.poll(fetchIds, { timeout: 30_000, interval: 200 });
  }

  test.each([
    ['a clean file', CLEAN_CSV],
    ['exponents', CLEAN_CSV.replace('12.5', '1.25E+01')],
    ['full-width digits', CLEAN_CSV.replace('12.5', '１２．５')],
    ['decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ])('reads %s', async (_name, content) => {
    await runImport(placesImporter, content);
    expect(await listPlaces()).toMatchObject([
      { id: PLACE_ID, category: 'see', lon: 2.344, admission: { amount: 12.5, currency: 'EUR' } },
    ]);
  });

  test.each([
    ['row 2: lat and lon are 111 km from paris', CLEAN_CSV.replace('48.8505', '49.855')],
    ['row 2: admission "1.500": must have no symbol', CLEAN_CSV.replace('12.5', '1.500')],
    ['row 2: kind "hotel": Invalid option', CLEAN_CSV.replace('museum', 'hotel')],
    ['row 2: name_ko is empty', CLEAN_CSV.replace('클뤼니 박물관', '')],
  ])('reports: %s', async (expectedMessage, content) => {
    await expect(runImport(placesImporter, content)).rejects.toThrow(expectedMessage);
  });

  test('changes nothing when repeated', async () => {
    await runImport(placesImporter, CLEAN_CSV);
    const lines = await runImport(placesImporter, CLEAN_CSV);
    expect(lines.at(-1)).toBe('Imported: 0 new or changed, 1 unchanged');
  });

  test('gives distinct ids to names in Hangul', async () => {
    const rows = ['한식당 1', '분식집 1'].map(
      name => `paris,restaurant,${name},${name},48.85,2.34,`,
    );
    await runImport(placesImporter, HEADER + rows.join('\n'));
    expect(await listPlaces()).toHaveLength(2);
  });

  test('updates a bundled place of the same name and keeps its other details', async () => {
    await runImport(placesImporter, `${HEADER}Paris,museum,Louvre Museum,루브르,48.861,2.336,40`);
    const { id, hours } = catalogue.findPlace('paris.louvre-museum');
    expect(await listPlaces()).toMatchObject([{ id, hours, admission: { amount: 40 } }]);
  });

  test('lets a running server schedule the place', async () => {
    const user = await server.createUser();
    await user.buyPack('ai');
    const trip = await user.createTrip({ stops: [{ cityId: 'paris', nights: 2 }] });
    await runImport(placesImporter, CLEAN_CSV);
    await pollGuideIds(user).toContain(PLACE_ID);

    const { schedule } = await server.app
      .get(SchedulingService)
      .proposeSchedule(trip, { preferences: { includePlaceIds: [PLACE_ID] } });
    expect(schedule.map(item => item.placeId)).toContain(PLACE_ID);
  });

  test('removes a deleted place from a running server', async () => {
    const user = await server.createUser();
    await runImport(placesImporter, CLEAN_CSV);
    await pollGuideIds(user).toContain(PLACE_ID);

    await server.database.query('DELETE FROM imported_places');
    await pollGuideIds(user).not.toContain(PLACE_ID);
  });
});
