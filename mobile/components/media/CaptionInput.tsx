import { MAX_NAME_LENGTH } from '@triplicate/domain/limits';
import { darkColors } from '@triplicate/domain/look/tokens';
import { TextInput } from 'react-native';
import { MAX_TEXT_SCALE } from '@/components/Text';

export function CaptionInput({
  caption = '',
  onChange,
}: {
  caption?: string;
  onChange(caption: string): void;
}) {
  return (
    <TextInput
      aria-label="Caption"
      placeholder="Add a caption"
      placeholderTextColor={darkColors.secondary}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      returnKeyType="done"
      maxLength={MAX_NAME_LENGTH}
      value={caption}
      onChangeText={onChange}
      className="min-h-control rounded-card border border-white/50 px-4 font-poppins text-[16px] text-white"
    />
  );
}
