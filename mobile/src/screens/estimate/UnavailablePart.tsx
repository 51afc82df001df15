import type { Estimate } from '@duru/core/estimate/estimate';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { getEstimateParams, useRetryEstimate } from './estimate-queries';

interface UnavailablePartProps {
  estimate: Estimate;
}

export default function UnavailablePart({ estimate }: UnavailablePartProps) {
  const { t } = useTranslation('estimate');
  const { mutate, isPending, isSuccess: hasRetried } = useRetryEstimate();
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={t(hasRetried ? 'unavailable.stillMissing' : 'unavailable.missing')}>
      <Button
        isCompact
        icon="refresh"
        label={t('unavailable.retry')}
        isLoading={isPending}
        onPress={() => mutate({ params: getEstimateParams(estimate) })}
      />
    </Notice>
  );
}
