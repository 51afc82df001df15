import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import TextField, { type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown, in the user's language, when the schema refuses the value. */
  invalidMessage: string;
}

/** A `TextField` bound to a react-hook-form field. */
export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...props}
    />
  );
}
