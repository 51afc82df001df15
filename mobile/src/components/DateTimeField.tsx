import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '../i18n/use-locale';
import { usePlatform } from '../lib/services';
import { spacing } from '../theme/tokens';
import Field, { type FieldProps } from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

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
  onClear,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { formatDateWithYear } = useLocale();
  const { DateTimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label } = fieldProps;
  const placeholder = t(mode === 'date' ? 'chooseDate' : 'chooseTime');
  const text = (value && mode === 'date' ? formatDateWithYear(value) : value) ?? placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={styles.button}
        onPress={() => setIsPickerOpen(true)}>
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={18}
          color="secondary"
        />
        <Text variant="lead" color={value ? 'heading' : 'secondary'}>
          {text}
        </Text>
      </Touchable>
      {onClear && value !== null && (
        <IconButton icon="close" label={t('clearField', { label })} onPress={onClear} />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value ?? initialValue}
          minimumDate={minimumDate}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={newValue => {
            setIsPickerOpen(false);
            onChange(newValue);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
