import type { Budget } from '@duru/core/budget/budget';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import RangeChart from './RangeChart';

const CHARTS = ['byKind', 'byCity'] as const;

interface BudgetChartsProps {
  budget: Budget;
}

export default function BudgetCharts({ budget }: BudgetChartsProps) {
  const { t } = useTranslation('budget');
  const { getCityName } = useLocale();
  const [chart, setChart] = useState<(typeof CHARTS)[number]>('byKind');
  const kindBars = budget.byKind
    .filter(({ range, unknownCityIds }) => range.highKrw > 0 || unknownCityIds.length > 0)
    .map(({ kind, range, unknownCityIds }) => {
      const cities = unknownCityIds.map(getCityName).join(', ');
      const note = cities && t(kind === 'admissions' ? 'unscheduled' : 'unknown', { cities });
      return { label: t(`kind.${kind}`), range, note };
    });
  const cityBars = budget.byCity.map(({ cityId, range }) => ({
    label: getCityName(cityId),
    range,
  }));
  return (
    <>
      <SegmentedControl
        values={CHARTS}
        selectedValue={chart}
        getLabel={value => t(value)}
        onChange={setChart}
      />
      <RangeChart bars={chart === 'byKind' ? kindBars : cityBars} />
      {chart === 'byCity' && <Text variant="caption">{t('byCityNote')}</Text>}
    </>
  );
}
