import { isEstimateOutOfDate } from '@duru/core/estimate/out-of-date';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import { useLocale } from '../../i18n/use-locale';
import CheaperWaysSheet from './CheaperWaysSheet';
import { useCheaperWays } from './estimate-queries';
import type { EstimateSectionProps } from './section-props';

export default function CheaperWaysRow({ trip, estimate }: EstimateSectionProps) {
  const { t } = useTranslation('estimate');
  const { formatKrw } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const bestWay = useCheaperWays(estimate).data?.ways[0];
  return (
    <>
      {!isEstimateOutOfDate(estimate, trip) && (
        <ActionRow
          icon="trending-down"
          title={t('ways.title')}
          subtitle={
            bestWay ? t('ways.best', { amount: formatKrw(bestWay.savingKrw) }) : t('ways.subtitle')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <CheaperWaysSheet trip={trip} estimate={estimate} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
