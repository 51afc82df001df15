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

/** Seconds joined by `>`, with an empty value for a hop whose time is unknown. */
const hopSecondsCell = textCell
  .transform(text => text.split('>').map(seconds => (seconds ? Number(seconds) : null)))
  .pipe(z.array(z.number().positive().nullable()))
  .default([]);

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
    hopSeconds: hopSecondsCell,
  });
}

type LineRow = z.infer<ReturnType<typeof createLineRow>>;

function checkHopCount({ hopSeconds, stations }: LineRow): string | undefined {
  const hopCount = stations.length - 1;
  return hopSeconds.length > 0 && hopSeconds.length !== hopCount
    ? `hop_seconds has ${hopSeconds.length} values for ${hopCount} hops`
    : undefined;
}

/** @throws Error naming the file, row and cause of the first invalid row. */
export function readBundledNetwork(cityId: string): TransitNetwork {
  const resolvePath = (fileName: string) => resolveBackendPath('data', 'transit', cityId, fileName);
  const stations = readTable(resolvePath('stations.csv'), stationRow);
  const lineRow = createLineRow(stations.map(({ name }) => name));
  const rows = readTable(resolvePath('lines.csv'), lineRow, checkHopCount);

  const patterns = rows.flatMap(row => {
    const reverse = {
      stations: row.stations.toReversed(),
      hopSeconds: row.hopSeconds.toReversed(),
    };
    const directions = row.oneWay ? [row] : [row, reverse];
    const endsAfterMidnight = row.lastDeparture <= row.firstDeparture;
    return directions.map(({ stations: stationIndexes, hopSeconds }): Pattern => ({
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
        { runMin: row.runMinutes, hopsMin: hopSeconds.map(seconds => seconds && seconds / 60) },
      ),
    }));
  });
  return { stations, patterns };
}
