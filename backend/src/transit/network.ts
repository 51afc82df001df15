import type { Station, TransitMap, TransitMode } from '@duru/core/api/transit';

export interface NetworkStation extends Station {
  /** Names an island or shore that cannot be reached on foot from the rest of the city. */
  landmass?: string;
}

/** One sequence of stations that a line serves, in one direction. */
export interface Pattern {
  line: string;
  mode: TransitMode;
  colour: string;
  headwayMin: number;
  /** Minutes after midnight at the first station. The last departure may exceed 24 hours. */
  firstDepartureMin: number;
  lastDepartureMin: number;
  hasSpecialFare: boolean;
  /** A circular line repeats its first station last. */
  stationIndexes: number[];
  /** The ride time from the first station to each station. */
  offsetsMin: number[];
}

/** Plain JSON, so it can be stored in PostgreSQL or posted to a worker thread. */
export interface TransitNetwork {
  stations: NetworkStation[];
  patterns: Pattern[];
}

export function isCircular({ stationIndexes }: Pattern): boolean {
  return stationIndexes[0] === stationIndexes.at(-1);
}

/** Lists each branch once, whichever directions it runs in. */
export function toTransitMap({ stations, patterns }: TransitNetwork): TransitMap {
  const branches = new Map<string, TransitMap['lines'][number]>();
  for (const { line, mode, colour, stationIndexes } of patterns) {
    if (!branches.has(`${line}:${stationIndexes.toReversed().join()}`)) {
      branches.set(`${line}:${stationIndexes.join()}`, {
        name: line,
        mode,
        colour,
        stationIndexes,
      });
    }
  }
  return {
    stations: stations.map(({ name, lat, lon }) => ({ name, lat, lon })),
    lines: [...branches.values()],
  };
}
