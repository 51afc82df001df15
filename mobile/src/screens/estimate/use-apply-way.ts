import { diffStops } from '@duru/core/edits/diff';
import type { CheaperWay, Variation } from '@duru/core/estimate/cheaper-ways';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../store/toast-store';
import { useConfirmedEdits } from '../route/use-confirmed-edits';
import { getEstimateParams, useChooseOptions, useVaryEstimate } from './estimate-queries';
import type { EstimateSectionProps } from './section-props';

/** Applies a cheaper way to the estimate, and first to the trip if its dates, stops or beds change. */
export function useApplyWay({ trip, estimate }: EstimateSectionProps, onSettled: () => void) {
  const { t } = useTranslation('estimate');
  const { mutate, isPending } = useVaryEstimate();
  const chooseOptions = useChooseOptions(estimate);
  const { requestEdits, confirmationSheet } = useConfirmedEdits(trip);

  function applyVariation(body: Variation) {
    mutate(
      { params: getEstimateParams(estimate), body },
      { onSuccess: () => showToast({ message: t('ways.applied') }), onSettled },
    );
  }

  function applyWay(way: CheaperWay) {
    switch (way.type) {
      case 'date': {
        const draft = { type: 'setStartDate', startDate: way.startDate } as const;
        return requestEdits([draft], () => applyVariation(way));
      }
      case 'direction':
        return requestEdits(diffStops(trip.stops, [...trip.stops].reverse()), () =>
          applyVariation(way),
        );
      case 'airports':
        return applyVariation({
          type: 'airports',
          arrivalCode: way.arrival.code,
          departureCode: way.departure.code,
        });
      case 'dormBeds':
        return requestEdits([{ type: 'updateTrip', changes: { usesDormBeds: true } }], onSettled);
      case 'leg':
        chooseOptions({ legKinds: { [way.legId]: way.kind } });
        return onSettled();
    }
  }

  return { applyWay, isPending, confirmationSheet };
}
