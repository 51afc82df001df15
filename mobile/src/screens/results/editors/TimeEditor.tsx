import { getSeason, seasonSchema } from '@duru/core/time/dates';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../../i18n/use-locale';
import type { EditorProps } from '../sections';
import ChoiceChips from '../../../components/ChoiceChips';

const MONTHS = Array.from({ length: 12 }, (_month, index) => index + 1);

export default function TimeEditor({ conditions, onChange }: EditorProps) {
  const { t } = useTranslation(['results', 'common']);
  const { formatMonth } = useLocale();
  return (
    <>
      <ChoiceChips
        values={[null, ...seasonSchema.options]}
        selectedValue={conditions.month === null ? conditions.season : undefined}
        getLabel={season => (season ? t(`common:season.${season}`) : t('noPreference'))}
        onSelect={season => onChange({ season, month: null, startDate: null })}
      />
      <ChoiceChips
        values={MONTHS}
        selectedValue={conditions.month ?? undefined}
        getLabel={formatMonth}
        onSelect={month => onChange({ month, season: getSeason(month), startDate: null })}
      />
    </>
  );
}
