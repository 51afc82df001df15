import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { Catalogue } from '../src/catalogue/catalogue';
import { RatesRepository } from '../src/rates/rates.repository';
import { RatesService } from '../src/rates/rates.service';
import { setUpTestServer } from './support/test-server';

const directory = mkdtempSync(path.join(tmpdir(), 'duru-rates-'));
const RATES_FILE = path.join(directory, 'rates');
const server = setUpTestServer({ environment: { RATES_FILE, LOG_LEVEL: 'error' } });

afterAll(() => rmSync(directory, { recursive: true }));

function writeCsv(krwPerEur: number) {
  writeFileSync(RATES_FILE, `Date, CHF, KRW, \n05 February 2027, 0.9375, ${krwPerEur}, \n`);
}

// Rates are cached by day, so each test uses its own days.
async function getRatesAt(instant: string) {
  server.now = new Date(instant);
  return (await (await server.createUser()).get('/v1/rates')).body;
}

it('reads the CSV format', async () => {
  writeCsv(1500);

  expect(await getRatesAt('2027-02-08T00:00:00Z')).toMatchObject({
    date: '2027-02-05',
    rates: { EUR: 1500, CHF: 1600 },
  });
});

it('reads the XML format', async () => {
  writeFileSync(
    RATES_FILE,
    `<gesmes:Envelope><Cube><Cube time='2027-02-26'><Cube currency='KRW' rate='1520'/></Cube></Cube></gesmes:Envelope>`,
  );

  expect(await getRatesAt('2027-03-01T00:00:00Z')).toMatchObject({
    date: '2027-02-26',
    rates: { EUR: 1520 },
  });
});

it('reads the file again at midnight KST, and not before', async () => {
  writeCsv(1500);
  await getRatesAt('2027-04-01T00:00:00Z');
  writeCsv(1550);

  const before = await getRatesAt('2027-04-01T14:59:00Z');
  const after = await getRatesAt('2027-04-01T15:00:00Z');

  expect([before.rates.EUR, after.rates.EUR]).toEqual([1500, 1550]);
});

it('gives a second server the rates that the first cached', async () => {
  writeCsv(1500);
  await getRatesAt('2027-05-01T00:00:00Z');
  writeCsv(1550);
  const clock = { getNow: () => server.now };

  const { rates } = await new RatesService(new RatesRepository(server.database), clock, {
    RATES_FILE,
  }).getRates();

  expect(rates.EUR).toBe(1500);
});

it('keeps the previous rates when the file is malformed', async () => {
  writeCsv(1480);
  await getRatesAt('2027-06-01T00:00:00Z');
  writeFileSync(RATES_FILE, '<html>Not found</html>');

  expect((await getRatesAt('2027-06-02T00:00:00Z')).rates.EUR).toBe(1480);
});

it('converts every currency of the catalogue, also those that the file lacks', async () => {
  writeCsv(1500);
  const { countries, connections } = server.app.get(Catalogue).tables;

  const { rates } = await getRatesAt('2027-07-01T00:00:00Z');

  expect([...countries, ...connections].filter(({ currency }) => !rates[currency])).toEqual([]);
});
