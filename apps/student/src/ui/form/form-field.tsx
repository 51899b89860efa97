import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../text-field';
import { REFUSED } from './use-submission';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
  /** What to say when the value breaks the field's schema. */
  rule: string;
}

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, rule, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { error } = fieldState;
  return (
    <TextField
      submitBehavior="submit"
      blurOnSubmit={false}
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (error.type === REFUSED ? error.message : rule)}
    />
  );
}
