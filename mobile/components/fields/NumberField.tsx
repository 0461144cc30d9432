import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

// The iOS number pads have no minus key.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Holds the number as typed. A decimal schema from `domain` reads it. */
export function NumberField({ signed, ...props }: TextFieldProps & { signed?: boolean }) {
  return (
    <TextField
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      maxLength={16}
      selectTextOnFocus
      {...props}
    />
  );
}
