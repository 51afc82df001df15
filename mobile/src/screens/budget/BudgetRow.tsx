import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import { useLocale } from '../../i18n/use-locale';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import { useAppNavigation } from '../../navigation/routes';
import type { EstimateSectionProps } from '../estimate/section-props';
import { formatRange } from './format-range';
import { useBudget } from './use-budget';

export default function BudgetRow({ trip, estimate }: EstimateSectionProps) {
  const { t } = useTranslation('budget');
  const locale = useLocale();
  const navigation = useAppNavigation();
  const { budget, isLoading, isIncomplete } = useBudget(trip, useValueAfterPaint(estimate));
  return (
    <ActionRow
      icon="wallet-outline"
      title={t('title')}
      subtitle={
        isLoading || isIncomplete
          ? t('scope')
          : t('summary', { range: formatRange(budget.total, locale) })
      }
      onPress={() => navigation.navigate('Budget', { tripId: trip.id })}
    />
  );
}
