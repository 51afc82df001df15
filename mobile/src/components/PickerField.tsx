import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import Field, { type FieldProps } from './Field';
import Icon, { type IconName } from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string | null;
  placeholder?: string;
  onPress: () => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

/** A form field whose value is chosen in a picker. `children` is that picker, while it is open. */
export default function PickerField({
  icon,
  valueText,
  placeholder,
  onPress,
  onClear,
  children,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { label } = fieldProps;
  const text = valueText ?? placeholder;

  // Otherwise the keyboard returns when the picker closes, and the form scrolls back to its input.
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable aria-label={`${label}: ${text}`} style={styles.button} onPress={openPicker}>
        <Icon name={icon} size={18} color="secondary" />
        <Text variant="lead" color={valueText ? 'heading' : 'secondary'}>
          {text}
        </Text>
      </Touchable>
      {onClear && valueText !== null && (
        <IconButton icon="close" label={t('clearField', { label })} onPress={onClear} />
      )}
      {children}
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
