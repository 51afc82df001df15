import { LIMITS } from '@duru/core/limits';
import { useTranslation } from 'react-i18next';

import Stepper from '../../../components/Stepper';
import type { EditorProps } from '../sections';
import ChoiceChips from '../../../components/ChoiceChips';

const COMMON_NIGHTS = [null, 5, 7, 10, 14, 21, 30, 45, LIMITS.nightsPerTrip];

export default function LengthEditor({ conditions: { nights }, onChange }: EditorProps) {
  const { t } = useTranslation(['results', 'common']);
  return (
    <>
      {nights !== null && (
        <Stepper
          label={t('section.length')}
          value={nights}
          valueText={t('nightsAndDays', {
            nights: t('common:nights', { count: nights }),
            days: t('common:days', { count: nights + 1 }),
          })}
          min={1}
          max={LIMITS.nightsPerTrip}
          onChange={count => onChange({ nights: Math.min(count, LIMITS.nightsPerTrip) })}
        />
      )}
      <ChoiceChips
        values={COMMON_NIGHTS}
        selectedValue={nights}
        getLabel={count => (count === null ? t('noPreference') : t('common:nights', { count }))}
        onSelect={count => onChange({ nights: count })}
      />
    </>
  );
}
