import { matchesSearch } from '@triplicate/domain/values/search';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { TextField, type TextFieldProps } from './TextField';

const MOST_OFFERED = 12;

/** Free text, with likely answers a tap away. Typing narrows them. */
export function SuggestingField({
  suggestions,
  ...field
}: TextFieldProps & { suggestions: string[] }) {
  const others = suggestions.filter((suggestion) => suggestion !== field.value.trim());
  const matching = others.filter((suggestion) => matchesSearch(field.value, suggestion));
  const offered = (matching.length > 0 ? matching : others).slice(0, MOST_OFFERED);

  return (
    <View className="gap-1">
      <TextField {...field} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2"
      >
        {offered.map((suggestion) => (
          <Chip
            key={suggestion}
            role="button"
            label={suggestion}
            selected={false}
            onPress={() => field.onChange(suggestion)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
