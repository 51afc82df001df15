import { getElement } from '../collections';
import { addDays } from '../time/dates';
import { listStays, type Stay } from '../trip/days';
import { isUnavailable, type Choices, type Estimate } from './estimate';
import type { FlightOption, Leg, LegOption, LodgingOption } from './options';

export function mergeChoices(choices: Choices, changes: Partial<Choices>): Choices {
  return {
    flightIndex: changes.flightIndex ?? choices.flightIndex,
    lodgingIndexes: { ...choices.lodgingIndexes, ...changes.lodgingIndexes },
    legKinds: { ...choices.legKinds, ...changes.legKinds },
  };
}

export function getChosenFlight({
  flights,
  choices,
}: Pick<Estimate, 'flights' | 'choices'>): FlightOption | undefined {
  return isUnavailable(flights) ? undefined : flights[choices.flightIndex];
}

export function listLodgingOptions(
  { lodgings }: Pick<Estimate, 'lodgings'>,
  stopId: string,
): LodgingOption[] {
  return isUnavailable(lodgings) ? [] : (lodgings[stopId] ?? []);
}

export function getChosenLodging(
  estimate: Pick<Estimate, 'lodgings' | 'choices'>,
  stopId: string,
): LodgingOption | undefined {
  return listLodgingOptions(estimate, stopId)[estimate.choices.lodgingIndexes[stopId] ?? 0];
}

export function getChosenLegOption(leg: Leg, { legKinds }: Choices): LegOption {
  return leg.options.find(({ kind }) => kind === legKinds[leg.id]) ?? getElement(leg.options, 0);
}

export interface LodgingStay extends Stay {
  nights: number;
}

/** The nights that need a room. A chosen night train replaces the first night of its stop. */
export function listLodgingStays({
  stops,
  startDate,
  legs,
  choices,
}: Pick<Estimate, 'stops' | 'startDate' | 'legs' | 'choices'>): LodgingStay[] {
  return listStays(stops, startDate).map(stay => {
    const leg = legs.find(({ id }) => id === stay.stop.id);
    return leg && getChosenLegOption(leg, choices).kind === 'night_train'
      ? { ...stay, checkInDate: addDays(stay.checkInDate, 1), nights: stay.stop.nights - 1 }
      : { ...stay, nights: stay.stop.nights };
  });
}
