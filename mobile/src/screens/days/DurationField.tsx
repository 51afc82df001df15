import { MINUTES_PER_DAY } from '@duru/core/time/clock-time';
import { useTranslation } from 'react-i18next';

import Column from '../../components/Column';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

const STEP_MIN = 15;

interface DurationFieldProps {
  durationMin: number | null;
  onChange: (durationMin: number | null) => void;
}

export default function DurationField({ durationMin, onChange }: DurationFieldProps) {
  const { t } = useTranslation('days');
  const { formatDuration } = useLocale();
  return (
    <Column gap="xs">
      <Text variant="strong">{t('form.duration')}</Text>
      <Stepper
        label={t('form.duration')}
        value={Math.ceil((durationMin ?? 0) / STEP_MIN)}
        valueText={durationMin ? formatDuration(durationMin) : t('form.noDuration')}
        min={0}
        max={MINUTES_PER_DAY / STEP_MIN}
        onChange={stepCount => onChange(stepCount > 0 ? stepCount * STEP_MIN : null)}
      />
    </Column>
  );
}
