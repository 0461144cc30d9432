import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

/** The props that tie a field to one value of a form. Only its caller renders when that value changes. */
export function useFormInput<Typed extends FieldValues, Name extends FieldPath<Typed>, Parsed>(
  control: Control<Typed, unknown, Parsed>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });

  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
