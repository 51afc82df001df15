import { LIMITS } from '@duru/core/limits';
import { useTranslation } from 'react-i18next';

import Stepper from '../../../components/Stepper';
import Text from '../../../components/Text';
import { useLocale } from '../../../i18n/use-locale';
import type { EditorProps } from '../sections';
import ChoiceChips from '../../../components/ChoiceChips';

const STEP_KRW = 500_000;
const COMMON_BUDGETS_KRW = [null, 3_000_000, 5_000_000, 7_000_000, 10_000_000, 15_000_000];

export default function BudgetEditor({ conditions: { budgetKrw }, onChange }: EditorProps) {
  const { t } = useTranslation('results');
  const { formatKrw } = useLocale();
  return (
    <>
      <Text>{t('budgetHint')}</Text>
      {budgetKrw !== null && (
        <Stepper
          label={t('section.budget')}
          value={Math.round(budgetKrw / STEP_KRW)}
          valueText={formatKrw(budgetKrw)}
          min={1}
          max={LIMITS.priceKrw / STEP_KRW}
          onChange={stepCount => onChange({ budgetKrw: stepCount * STEP_KRW })}
        />
      )}
      <ChoiceChips
        values={COMMON_BUDGETS_KRW}
        selectedValue={budgetKrw}
        getLabel={amountKrw => (amountKrw === null ? t('noPreference') : formatKrw(amountKrw))}
        onSelect={amountKrw => onChange({ budgetKrw: amountKrw })}
      />
    </>
  );
}
