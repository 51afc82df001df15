import { isEstimateOutOfDate } from '@duru/core/estimate/out-of-date';
import { computeEstimateTotal } from '@duru/core/estimate/total';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { spacing } from '../../theme/tokens';
import type { EstimateSectionProps } from './section-props';

/** Stays above the list, so that the effect of each choice is in view. */
export default function TotalHeader({ trip, estimate }: EstimateSectionProps) {
  const { t } = useTranslation('estimate');
  const { formatKrw } = useLocale();
  const { totalKrw, perPersonKrw } = computeEstimateTotal(estimate);
  const isOutOfDate = isEstimateOutOfDate(estimate, trip);
  return (
    <Row wraps style={styles.header}>
      <Text
        testID="estimate-total"
        variant="display"
        color={isOutOfDate ? 'secondary' : 'heading'}
        aria-live="polite">
        {formatKrw(totalKrw)}
      </Text>
      <Row wraps>
        {estimate.partial && <Badge tone="warning" label={t('partial')} />}
        {isOutOfDate && <Badge tone="warning" label={t('outOfDate.badge')} />}
        {estimate.travellers > 1 && !estimate.partial && !isOutOfDate && (
          <Text>{t('perPerson', { amount: formatKrw(perPersonKrw) })}</Text>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    rowGap: spacing.none,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
