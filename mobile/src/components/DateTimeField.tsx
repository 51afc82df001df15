import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../i18n/use-locale';
import { usePlatform } from '../lib/services';
import type { FieldProps } from './Field';
import PickerField from './PickerField';

interface DateTimeFieldProps extends Omit<FieldProps, 'children'> {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, according to `mode`. */
  value: string | null;
  /** Where the picker opens while `value` is null. */
  initialValue: string;
  minimumDate?: string;
  onChange: (value: string) => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

export default function DateTimeField({
  mode,
  value,
  initialValue,
  minimumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { formatDateWithYear } = useLocale();
  const { DateTimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <PickerField
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      valueText={value && mode === 'date' ? formatDateWithYear(value) : value}
      placeholder={t(mode === 'date' ? 'chooseDate' : 'chooseTime')}
      onPress={() => setIsPickerOpen(true)}
      {...fieldProps}>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          label={fieldProps.label}
          value={value ?? initialValue}
          minimumDate={minimumDate}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={newValue => {
            setIsPickerOpen(false);
            onChange(newValue);
          }}
        />
      )}
    </PickerField>
  );
}
