import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { euroRateSchema, type EuroRate } from './euro-rates';

const xmlDaySchema = z.object({
  time: z.string(),
  Cube: z.array(z.object({ currency: z.string(), rate: z.string() })),
});
const xmlSchema = z.object({
  Envelope: z.object({ Cube: z.tuple([z.object({ Cube: z.tuple([xmlDaySchema], z.unknown()) })]) }),
});

async function parseXml(text: string): Promise<unknown[]> {
  const { XMLParser } = await import('fast-xml-parser');
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => tagName === 'Cube',
  });
  const [day] = xmlSchema.parse(parser.parse(text)).Envelope.Cube[0].Cube;
  return day.Cube.map(({ currency, rate }) => ({ currency, perEur: rate, date: day.time }));
}

function parseCsv(text: string): unknown[] {
  const [[, ...currencies] = [], [dateText, ...values] = []] = parse(text, { trim: true, to: 2 });
  // The daily file writes `06 February 2026`, and the history file `2026-02-06`.
  const date = new Date(`${dateText} UTC`).toISOString().slice(0, 10);
  return currencies
    .map((currency, index) => ({ currency, perEur: values[index], date }))
    .filter(({ currency, perEur }) => currency !== '' && perEur !== 'N/A');
}

/** Reads the first day, which is the newest, of a file in the ECB's XML or CSV format. */
export async function readEcbFile(filePath: string): Promise<EuroRate[]> {
  const text = (await readFile(filePath, 'utf8')).trim();
  const records = text.startsWith('<') ? await parseXml(text) : parseCsv(text);
  return z
    .array(euroRateSchema)
    .refine(rates => rates.some(rate => rate.currency === 'KRW'), 'must include a KRW rate')
    .parse(records);
}
