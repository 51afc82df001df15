import { travelModeSchema } from '@duru/core/api/legs';
import { passCoverageSchema } from '@duru/core/estimate/options';
import { LIMITS } from '@duru/core/limits';
import { currencySchema, httpsUrlSchema, slugSchema } from '@duru/core/schemas';
import { seasonSchema } from '@duru/core/time/dates';
import { nightsSchema } from '@duru/core/trip/stop';
import { tripTypeSchema } from '@duru/core/trip/trip';
import { z } from 'zod';

import {
  createListCell,
  createOptionalCell,
  flagCell,
  integerCell,
  koreanCell,
  monthRangeCell,
  numberCell,
  textCell,
  yearCell,
} from './cells';

export const operatorRow = z.object({
  id: slugSchema,
  name: textCell,
  url: createOptionalCell(httpsUrlSchema),
  /** Zero when tickets are bought on the day. */
  bookingWindowDays: integerCell,
});
export type Operator = z.infer<typeof operatorRow>;

export function createConnectionRow(cityIdCell: z.ZodString, operatorIdCell: z.ZodString) {
  return z.object({
    from: cityIdCell,
    to: cityIdCell,
    mode: travelModeSchema,
    operator: operatorIdCell,
    minutes: integerCell.positive(),
    /** Changes at junctions that are not catalogue cities. `minutes` includes them. */
    changes: integerCell.default(0),
    advanceFare: numberCell,
    walkUpFare: numberCell,
    currency: currencySchema,
    passes: createListCell(passCoverageSchema),
    passReservationEur: numberCell.default(0),
    overnight: flagCell,
    months: createOptionalCell(monthRangeCell),
    /** The recommended journey between `from` and `to`, even if another path costs less. */
    preferred: flagCell,
    priceYear: yearCell,
    source: textCell,
  });
}
/** A service with no change in a catalogue city. It runs in both directions. */
export type Connection = z.infer<ReturnType<typeof createConnectionRow>>;

/** The same for both directions of a service. */
export function getConnectionKey({ from, to, mode, operator, overnight }: Connection): string {
  return `${[from, to].sort().join('/')} by ${operator} ${overnight ? 'night ' : ''}${mode}`;
}

function parseStops(text: string) {
  return text.split('>').map(stop => {
    const [cityId = '', nights] = stop.split(':');
    return { cityId, nights: Number(nights) };
  });
}

export function createCuratedRouteRow(cityIdCell: z.ZodString) {
  return z.object({
    title: textCell,
    titleKo: koreanCell,
    season: seasonSchema,
    tripType: tripTypeSchema,
    stops: textCell
      .transform(parseStops)
      .pipe(
        z.array(z.object({ cityId: cityIdCell, nights: nightsSchema })).max(LIMITS.stopsPerTrip),
      ),
  });
}
export type CuratedRoute = z.infer<ReturnType<typeof createCuratedRouteRow>>;
