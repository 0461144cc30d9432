import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { Field, inputBox, type InputProps } from './Field';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function CheckboxField({ value: ticked, onChange, ...field }: InputProps<boolean>) {
  return (
    <Field {...field}>
      <Pressable
        role="checkbox"
        aria-label={field.label}
        aria-checked={ticked}
        onPress={() => onChange(!ticked)}
        className={clsx(
          inputBox(field.error),
          'min-h-control flex-row items-center gap-3 active:opacity-60',
        )}
      >
        <Icon
          name={ticked ? 'checkbox' : 'square-outline'}
          size={24}
          color={ticked ? 'accent' : 'secondary'}
        />
        <Text color={ticked ? 'ink' : 'secondary'}>Yes</Text>
      </Pressable>
    </Field>
  );
}
