import { transitModeSchema } from '@duru/core/api/transit';
import { getElement } from '@duru/core/collections';
import { clockTimeSchema } from '@duru/core/schemas';
import { MINUTES_PER_DAY, parseClockTime } from '@duru/core/time/clock-time';
import { z } from 'zod';

import {
  createOptionalCell,
  createReferenceCell,
  flagCell,
  latitudeCell,
  longitudeCell,
  numberCell,
  textCell,
} from '../catalogue/cells';
import { readTable } from '../catalogue/read-table';
import { resolveBackendPath } from '../paths';
import type { Pattern, TransitNetwork } from './network';
import { estimateOffsetsMin } from './travel-times';

const stationRow = z.object({
  name: textCell,
  lat: latitudeCell,
  lon: longitudeCell,
  landmass: textCell.optional(),
});

function createLineRow(stationNames: string[]) {
  const stationCell = createReferenceCell('station', stationNames).transform(name =>
    stationNames.indexOf(name),
  );
  return z.object({
    line: textCell,
    mode: transitModeSchema,
    colour: textCell.regex(/^#[0-9A-F]{6}$/i),
    headwayMin: numberCell.positive(),
    firstDeparture: clockTimeSchema.transform(parseClockTime),
    lastDeparture: clockTimeSchema.transform(parseClockTime),
    runMinutes: createOptionalCell(numberCell.positive()),
    oneWay: flagCell,
    specialFare: flagCell,
    stations: textCell.transform(text => text.split('>')).pipe(z.array(stationCell).min(2)),
  });
}

/** @throws Error naming the file, row and cause of the first invalid row. */
export function readBundledNetwork(cityId: string): TransitNetwork {
  const resolvePath = (fileName: string) => resolveBackendPath('data', 'transit', cityId, fileName);
  const stations = readTable(resolvePath('stations.csv'), stationRow);
  const rows = readTable(resolvePath('lines.csv'), createLineRow(stations.map(({ name }) => name)));

  const patterns = rows.flatMap(row => {
    const sequences = row.oneWay ? [row.stations] : [row.stations, row.stations.toReversed()];
    const endsAfterMidnight = row.lastDeparture <= row.firstDeparture;
    return sequences.map((stationIndexes): Pattern => ({
      line: row.line,
      mode: row.mode,
      colour: row.colour,
      headwayMin: row.headwayMin,
      firstDepartureMin: row.firstDeparture,
      lastDepartureMin: row.lastDeparture + (endsAfterMidnight ? MINUTES_PER_DAY : 0),
      hasSpecialFare: row.specialFare,
      stationIndexes,
      offsetsMin: estimateOffsetsMin(
        row.mode,
        stationIndexes.map(index => getElement(stations, index)),
        row.runMinutes,
      ),
    }));
  });
  return { stations, patterns };
}
