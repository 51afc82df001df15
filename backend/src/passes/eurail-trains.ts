import type { LegSegment } from '@duru/core/estimate/options';

import type { Catalogue } from '../catalogue/catalogue';

export type EurailTrainFinder = (
  segment: LegSegment,
) => Pick<LegSegment, 'operatorName' | 'passReservationEur'> | undefined;

/** Where a train refuses the pass, as Italo does, finds a parallel one that accepts it. */
export function createEurailTrainFinder(catalogue: Catalogue): EurailTrainFinder {
  return ({ mode, passes, fromCityId, toCityId, isOvernight }) => {
    if (mode !== 'train' || passes.includes('eurail')) {
      return undefined;
    }
    const cityIds = [fromCityId, toCityId];
    const train = catalogue.tables.connections.find(
      connection =>
        cityIds.includes(connection.from) &&
        cityIds.includes(connection.to) &&
        connection.mode === 'train' &&
        connection.overnight === isOvernight &&
        connection.passes.includes('eurail'),
    );
    return (
      train && {
        operatorName: catalogue.findOperator(train.operator)?.name ?? train.operator,
        passReservationEur: train.passReservationEur,
      }
    );
  };
}
