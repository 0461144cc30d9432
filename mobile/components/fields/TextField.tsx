import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@triplicate/domain/limits';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_TEXT_SCALE } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { Field, inputBox, type InputProps } from './Field';

export type TextFieldProps = InputProps<string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    /** An icon button inside the input's right edge. */
    accessory?: ReactNode;
  };

export function maxLengthOf({
  maxLength,
  multiline,
}: Pick<TextInputProps, 'maxLength' | 'multiline'>): number {
  return maxLength ?? (multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH);
}

export function TextField({
  label,
  required,
  error,
  onChange,
  accessory,
  ...input
}: TextFieldProps) {
  const colors = useColors();

  return (
    <Field label={label} required={required} error={error}>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          onChangeText={onChange}
          maxLength={maxLengthOf(input)}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.hint}
          cursorColor={colors.accent}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            inputBox(error),
            'py-3 font-poppins text-[16px] text-ink',
            input.multiline ? 'min-h-area' : 'min-h-control',
            error ? 'focus:border-danger' : 'focus:border-accent',
            accessory && 'pr-touch',
          )}
          {...input}
        />
        {accessory ? <View className="absolute bottom-0.5 right-0.5">{accessory}</View> : null}
      </View>
    </Field>
  );
}
