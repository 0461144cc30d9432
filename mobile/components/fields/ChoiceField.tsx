import { clsx } from 'clsx';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field, inputBox, type InputProps } from './Field';

export function ChoiceField({
  options,
  value,
  onChange,
  ...field
}: InputProps<string> & { options: readonly string[] }) {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className={clsx('flex-row flex-wrap gap-x-2', field.error && inputBox(field.error))}
      >
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            selected={option === value}
            onPress={() => onChange(option === value ? '' : option)}
          />
        ))}
      </View>
    </Field>
  );
}
