import { compareWithLimit } from '@duru/core/budget/krw-range';
import { isEstimateOutOfDate } from '@duru/core/estimate/out-of-date';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import ScreenList from '../../components/ScreenList';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { spacing } from '../../theme/tokens';
import type { EstimateSectionProps } from '../estimate/section-props';
import BudgetCharts from './BudgetCharts';
import { formatRange } from './format-range';
import PartySection from './PartySection';
import PurchaseRow from './PurchaseRow';
import { useBudget } from './use-budget';

const DAILY_COST_KINDS = ['food', 'admissions', 'transit', 'touristTax'] as const;

export default function BudgetView({ trip, estimate }: EstimateSectionProps) {
  const { t } = useTranslation('budget');
  const locale = useLocale();
  const { budget, isLoading, isIncomplete } = useBudget(trip, estimate);
  const isOutOfDate = isEstimateOutOfDate(estimate, trip);
  if (isLoading) {
    return <LoadingState />;
  }
  return (
    <ScreenList
      data={budget.purchases}
      renderItem={({ item }) => <PurchaseRow trip={trip} purchase={item} disabled={isOutOfDate} />}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <Column gap="xs">
            <Text variant="label">{t('scope')}</Text>
            <Text variant="title" testID="budget-total">
              {formatRange(budget.total, locale)}
            </Text>
            {estimate.travellers > 1 && (
              <Text>{t('perPerson', { range: formatRange(budget.perPerson, locale) })}</Text>
            )}
            {trip.budgetKrw ? (
              <Text color={budget.total.highKrw > trip.budgetKrw ? 'warning' : 'success'}>
                {t(`limit.${compareWithLimit(budget.total, trip.budgetKrw)}`, {
                  budget: locale.formatKrw(trip.budgetKrw),
                })}
              </Text>
            ) : null}
          </Column>
          {isOutOfDate && <Notice tone="warning" message={t('outOfDate')} />}
          {(isIncomplete || estimate.partial) && (
            <Notice tone="warning" message={t('incomplete')} />
          )}
          <BudgetCharts budget={budget} />
          <PartySection trip={trip} />
          <Section title={t('paid.title')} />
        </Column>
      }
      ListFooterComponent={
        <Section title={t('method.title')}>
          {DAILY_COST_KINDS.map(kind => (
            <Column key={kind} gap="none">
              <Text variant="strong">{t(`kind.${kind}`)}</Text>
              <Text>{t(`method.${kind}`)}</Text>
            </Column>
          ))}
          <Text variant="caption">
            {t('method.footnote', { date: locale.formatDateWithYear(estimate.ratesDate) })}
          </Text>
        </Section>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
