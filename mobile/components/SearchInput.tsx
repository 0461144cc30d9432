import { TextInput, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { Icon } from './Icon';
import { MAX_TEXT_SCALE } from './Text';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: Props) {
  const colors = useColors();

  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        clearButtonMode="while-editing"
        className="min-h-touch rounded-card border border-outline bg-card py-2 pl-11 pr-4 font-poppins text-[16px] text-ink"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search-outline" color="hint" />
      </View>
    </View>
  );
}
