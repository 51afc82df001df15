import { travelModeSchema } from '@duru/core/api/legs';
import type { LegOptionKind } from '@duru/core/estimate/options';

import type { IntercityRouter } from './intercity-router';
import { isNightTrain, type Journey } from './journey';

export interface JourneyOption extends Journey {
  kind: LegOptionKind;
}

/** An alternative may take this many times as long as the recommended journey. */
const MAX_DURATION_RATIOS = { train: 2.5, bus: 3.5, ferry: 3.5, flight: 1.1 } as const;
const MAX_DURATION_MIN = 15 * 60;
/** How many more connections than the recommended journey an alternative may have. */
const MAX_EXTRA_CONNECTIONS = { train: 2, bus: 0, ferry: 1, flight: 0 } as const;
/** The longest daytime travel to and from a night train. */
const MAX_FEEDER_MIN = 4 * 60;
const MAX_NIGHT_DURATION_RATIO = 2;

function isReasonableAlternative(journey: Journey, recommended: Journey): boolean {
  const { mode, durationMin, connections } = journey;
  return (
    durationMin <=
      Math.min(MAX_DURATION_MIN, recommended.durationMin * MAX_DURATION_RATIOS[mode]) &&
    connections.length <= recommended.connections.length + MAX_EXTRA_CONNECTIONS[mode]
  );
}

function isReasonableNightJourney(journey: Journey, daytimeJourney: Journey): boolean {
  const { connections, durationMin } = journey;
  const [sleeper, secondSleeper] = connections.filter(connection => connection.overnight);
  if (!sleeper || secondSleeper || !isNightTrain(sleeper)) {
    return false;
  }
  const isDetour = durationMin > daytimeJourney.durationMin * MAX_NIGHT_DURATION_RATIO;
  return connections.length === 1 || (!isDetour && durationMin - sleeper.minutes <= MAX_FEEDER_MIN);
}

/** The recommended journey, then one for each other sensible mode. Empty within one city. */
export function listJourneyOptions(
  router: IntercityRouter,
  { fromCityId, toCityId, month }: { fromCityId: string; toCityId: string; month: number },
): JourneyOption[] {
  const recommended = router.findJourney(fromCityId, toCityId, { month });
  if (!recommended) {
    return [];
  }
  const options: JourneyOption[] = [{ ...recommended, kind: recommended.mode }];
  for (const mode of travelModeSchema.options.filter(other => other !== recommended.mode)) {
    const journey = router.findJourney(fromCityId, toCityId, { month, profile: mode });
    if (journey?.mode === mode && isReasonableAlternative(journey, recommended)) {
      options.push({ ...journey, kind: mode });
    }
  }
  const nightJourney = router.findJourney(fromCityId, toCityId, { month, profile: 'night_train' });
  const daytimeJourney = options.find(({ kind }) => kind === 'train') ?? recommended;
  if (nightJourney && isReasonableNightJourney(nightJourney, daytimeJourney)) {
    options.push({ ...nightJourney, kind: 'night_train' });
  }
  return options;
}
