import { findMatchingVariation } from '@duru/core/estimate/out-of-date';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { getEstimateParams, useVaryEstimate } from './estimate-queries';
import type { EstimateSectionProps } from './section-props';

interface OutOfDateNoticeProps extends EstimateSectionProps {
  onRequestNew: () => void;
}

export default function OutOfDateNotice({ trip, estimate, onRequestNew }: OutOfDateNoticeProps) {
  const { t } = useTranslation('estimate');
  const { mutate, isPending } = useVaryEstimate();
  const variation = findMatchingVariation(estimate, trip);
  return (
    <Notice tone="warning" icon="time-outline" message={t('outOfDate.message')}>
      {variation ? (
        <Button
          isCompact
          label={t('outOfDate.updateFree')}
          isLoading={isPending}
          onPress={() => mutate({ params: getEstimateParams(estimate), body: variation })}
        />
      ) : (
        <Button isCompact label={t('outOfDate.requestNew')} onPress={onRequestNew} />
      )}
    </Notice>
  );
}
