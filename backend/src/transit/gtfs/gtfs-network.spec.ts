import path from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

import { editFeedFile, FEED_FILES, writeFeed } from '../../../test/support/gtfs-feed';
import { readGtfsNetwork } from './gtfs-network';

const readNetwork = overrides => readGtfsNetwork(writeFeed(overrides), vi.fn());
const readZip = bytes =>
  readGtfsNetwork(path.join(writeFeed({ 'feed.zip': bytes }), 'feed.zip'), vi.fn());

test('summarises frequencies and times past 24:00 as one pattern', async () => {
  expect((await readNetwork()).patterns).toEqual([
    {
      line: 'T1',
      mode: 'tram',
      colour: '#AA0000',
      headwayMin: 10,
      firstDepartureMin: 360,
      lastDepartureMin: 1450,
      hasSpecialFare: false,
      stationIndexes: [0, 1, 2],
      offsetsMin: [0, 7, 16],
    },
  ]);
});

test.each(['', 'gtfs/'])('reads a zip whose files are under "%s"', async prefix => {
  const entries = Object.entries(FEED_FILES).map(([name, text]) => [prefix + name, strToU8(text)]);
  expect(await readZip(zipSync(Object.fromEntries(entries)))).toEqual(await readNetwork());
});

const [stopTimesHeader, ...stopTimeRows] = FEED_FILES['stop_times.txt'].trim().split('\n');

test.each([
  ['a byte order mark', { 'stops.txt': `\ufeff${FEED_FILES['stops.txt']}` }],
  ['CRLF and blank lines', editFeedFile('stop_times.txt', '\n', '\r\n\r\n')],
  [
    'unsorted stop times',
    { 'stop_times.txt': [stopTimesHeader, ...stopTimeRows.toReversed()].join('\n') },
  ],
  ['an upper-case column name', editFeedFile('stops.txt', 'stop_id', 'STOP_ID')],
  ['an extended route type', editFeedFile('routes.txt', ',0,', ',900,')],
  [
    'calendar_dates.txt in place of calendar.txt',
    {
      'calendar.txt': null,
      'calendar_dates.txt': 'service_id,date,exception_type\nweekday,20270105,1',
    },
  ],
  [
    'a platform of a parent station',
    editFeedFile('stops.txt', 'centre,Centre,', 'centre,Platform 1,48.0801,7.36,hub\nhub,Centre,'),
  ],
])('reads the same network from a feed with %s', async (_description, overrides) => {
  expect(await readNetwork(overrides)).toEqual(await readNetwork());
});

test('interpolates an untimed stop', async () => {
  const { patterns } = await readNetwork(
    editFeedFile('stop_times.txt', /[\d:]+,[\d:]+,centre/g, ',,centre'),
  );
  expect(patterns[0].offsetsMin).toEqual([0, 8, 16]);
});

test('leaves out trips that run only at weekends', async () => {
  const { patterns } = await readNetwork(editFeedFile('trips.txt', 'weekday,late', 'weekend,late'));
  expect(patterns[0].lastDepartureMin).toBe(1440);
});

test('reports progress for each file', async () => {
  const reportProgress = vi.fn();
  await readGtfsNetwork(writeFeed(), reportProgress);
  expect(reportProgress).toHaveBeenCalledWith('stop_times.txt: 6 rows');
});

test.each([
  ['stops.txt is missing', { 'stops.txt': null }],
  ['trips.txt, row 2: column trip_id is missing', editFeedFile('trips.txt', 'trip_id', 'id')],
  ['stops.txt, row 3: stop_lat "148.08"', editFeedFile('stops.txt', '48.08', '148.08')],
  ['stop_times.txt, row 4: unknown stop_id west', editFeedFile('stop_times.txt', 'north', 'west')],
  ['arrival_time "soon": must be H:MM:SS', editFeedFile('stop_times.txt', '6:07:00', 'soon')],
  ['time decreases in trip_id early', editFeedFile('stop_times.txt', '6:16:00', '5:16:00')],
  ['routes.txt: Quote Not Closed', editFeedFile('routes.txt', 'T1', '"T1')],
  ['no trip of the service day', { 'stop_times.txt': stopTimesHeader }],
  ['no trip in trips.txt runs on any date', editFeedFile('trips.txt', 'weekday', 'never')],
])('rejects a broken feed with "%s"', async (expectedMessage, overrides) => {
  await expect(readNetwork(overrides)).rejects.toThrow(expectedMessage);
});

test('rejects a file that is not a zip', async () => {
  await expect(readZip('plain text')).rejects.toThrow('is not a readable zip file');
});
