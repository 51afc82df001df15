import { LIMITS } from '@duru/core/limits';
import { DEFAULT_TRAVELLERS } from '@duru/core/trip/new-trip';
import { tripTypeSchema } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import Stepper from '../../../components/Stepper';
import type { EditorProps } from '../sections';
import ChoiceChips from '../../../components/ChoiceChips';

export default function PartyEditor({ conditions, onChange }: EditorProps) {
  const { t } = useTranslation(['results', 'common']);
  const travellers = conditions.travellers ?? DEFAULT_TRAVELLERS;
  return (
    <>
      <ChoiceChips
        values={tripTypeSchema.options}
        selectedValue={conditions.tripType ?? undefined}
        getLabel={tripType => t(`common:tripType.${tripType}`)}
        onSelect={tripType => onChange({ tripType })}
      />
      <Stepper
        label={t('travellers')}
        value={travellers}
        valueText={t('common:travellers', { count: travellers })}
        min={1}
        max={LIMITS.travellers}
        onChange={count => onChange({ travellers: Math.min(count, LIMITS.travellers) })}
      />
    </>
  );
}
