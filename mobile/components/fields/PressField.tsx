import { clsx } from 'clsx';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Field, inputBox, type FieldProps } from './Field';

interface Props extends FieldProps {
  text: string;
  placeholder: string;
  icon: IconName;
  onPress(): void;
  onClear?(): void;
}

/** Looks like an input, and opens a picker. */
export function PressField({ text, placeholder, icon, onPress, onClear, ...field }: Props) {
  function open() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <View className="justify-center">
        <Pressable
          role="button"
          aria-label={`${field.label}: ${text || placeholder}`}
          accessibilityHint={field.error}
          onPress={open}
          className={clsx(
            inputBox(field.error),
            'min-h-control flex-row items-center gap-3 py-2 active:opacity-60',
            onClear && 'pr-touch',
          )}
        >
          <Icon name={icon} color="secondary" />
          <Text color={text ? 'ink' : 'hint'} className="flex-1">
            {text || placeholder}
          </Text>
        </Pressable>
        {onClear && text !== '' && (
          <View className="absolute right-0.5">
            <IconButton
              icon="close"
              color="secondary"
              label={`Clear ${field.label}`}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
