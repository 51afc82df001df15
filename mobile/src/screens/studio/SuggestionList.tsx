import type { PlanCounts, Suggestion } from '@duru/core/api/suggestions';
import type { City } from '@duru/core/catalogue/city';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { findCity } from '../../lib/cities';
import { spacing } from '../../theme/tokens';

const PLAN_KINDS = ['planData', 'curated'] as const;

interface SuggestionListProps {
  title: string;
  suggestions: readonly Suggestion[];
  basis: PlanCounts;
  onSelect: (city: City) => void;
}

function SuggestionList({ title, suggestions, basis, onSelect }: SuggestionListProps) {
  const { t } = useTranslation('studio');
  const { getName } = useLocale();
  if (suggestions.length === 0) {
    return null;
  }
  const plans = PLAN_KINDS.filter(kind => basis[kind] > 0)
    .map(kind => t(`plans.${kind}`, { count: basis[kind] }))
    .join(', ');

  const renderChip = ({ cityId, percent }: Suggestion) => {
    // A newer server may know cities that this version of the app does not.
    const city = findCity(cityId);
    if (!city) {
      return null;
    }
    const label = `${getName(city)} · ${percent > 0 ? `${percent}%` : t('nearby')}`;
    return (
      <Chip
        key={cityId}
        icon="add"
        label={label}
        aria-label={t('addSuggestion', { label })}
        onPress={() => onSelect(city)}
      />
    );
  };

  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Row gap="none" wraps style={styles.header}>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        {plans ? <Text variant="caption">{t('basis', { plans })}</Text> : null}
      </Row>
      <ChipScroller key={suggestions[0]?.cityId}>{suggestions.map(renderChip)}</ChipScroller>
    </Column>
  );
}

export default memo(SuggestionList);

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', columnGap: spacing.sm },
});
