import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps<Input extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, Omit<InputBoxProps, 'ref' | 'value' | 'onChangeText'> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A labelled text input that is bound to a `useSchemaForm` field. */
export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox
        {...inputProps}
        ref={ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        value={value ?? ''}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
      />
    </Field>
  );
}
