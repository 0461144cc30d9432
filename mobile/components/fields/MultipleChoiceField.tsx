import { clsx } from 'clsx';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field, inputBox, type InputProps } from './Field';

interface Props extends InputProps<string[]> {
  options: string[];
}

export function MultipleChoiceField({ options, value: chosen, onChange, ...field }: Props) {
  function toggle(option: string) {
    onChange(
      chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option],
    );
  }

  return (
    <Field {...field}>
      <View
        role="group"
        aria-label={field.label}
        className={clsx('flex-row flex-wrap gap-x-2', field.error && inputBox(field.error))}
      >
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={option}
            icon={chosen.includes(option) ? 'checkmark' : 'add'}
            selected={chosen.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </Field>
  );
}
