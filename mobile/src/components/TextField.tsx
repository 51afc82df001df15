import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, spacing } from '../theme/tokens';
import Field, { type FieldProps } from './Field';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style'>, Omit<FieldProps, 'children'> {
  /** Shown inside the box, after the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export default function TextField({ label, hint, error, trailing, ...props }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        // iOS scrolls a form to a multiline input only if that input does not scroll by itself.
        scrollEnabled={!props.multiline}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.heading,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
